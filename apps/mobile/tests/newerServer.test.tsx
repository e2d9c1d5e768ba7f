import { APP_VERSION } from "@faunaday/shared/http/appVersion";
import { t } from "@faunaday/shared/i18n/translate";
import { buildAnimal, buildClient } from "@faunaday/shared/testing/records";
import { AxiosError } from "axios";
import { mapValues } from "es-toolkit";
import { screen } from "expo-router/testing-library";

import openApiDocument from "../../../server/openapi.json";
import appConfig from "../app.config";
import { BUSINESS_RECORDS } from "./support/businessRecords";
import { fillField, pressControl, renderApp } from "./support/renderApp";
import { listRouteUrls } from "./support/routeUrls";

const UNKNOWN_VALUE = "ferret";
const { schemas } = openApiDocument.components;
/** With an unknown role or status, the signed-in member would have access to nothing. */
const isOwnMembership = (record) => record.userId === "user-1";

const resolveSchema = (schema) => schemas[schema?.$ref?.split("/").at(-1)] ?? schema ?? {};

/** Replaces every enum value that the OpenAPI document declares, and adds one to each list. */
function replaceEnumValues(value, schemaOrReference, keptFieldName) {
  const schema = resolveSchema(schemaOrReference);
  if (schema.enum) return UNKNOWN_VALUE;
  if (resolveSchema(schema.items).enum) return [...value, UNKNOWN_VALUE];
  if (schema.items)
    return value.map((item) => replaceEnumValues(item, schema.items, keptFieldName));
  if (!schema.properties || isOwnMembership(value)) return value;
  return mapValues(value, (item, name) =>
    name === keptFieldName ? item : replaceEnumValues(item, schema.properties[name], keptFieldName),
  );
}

// Most lists filter by status, so they show a record's other values only if its status is known.
describe.each([
  ["every value", undefined],
  ["every value but the status", "status"],
])("with %s unknown", (_title, keptFieldName) => {
  const records = replaceEnumValues(BUSINESS_RECORDS, schemas.Changes, keptFieldName);

  test.each(listRouteUrls().filter(({ isSignedIn }) => isSignedIn))(
    "$url renders",
    async ({ url }) => {
      await renderApp(url, { records });

      expect(screen.queryByText(t("common.recovery.title"))).toBeNull();
      expect(screen.queryByText(new RegExp(`\\.${UNKNOWN_VALUE}`))).toBeNull();
    },
  );
});

test("editing an animal of an unknown species keeps its species", async () => {
  const records = { clients: [buildClient()], animals: [buildAnimal({ species: UNKNOWN_VALUE })] };
  const { listQueuedRequests } = await renderApp("/animals/animal-1/edit", { records });

  await fillField("Name", "Noodle");
  await pressControl(/^Save/);

  expect(listQueuedRequests()[0].body).toEqual({ name: "Noodle", baseValues: {} });
});

describe("a server that needs a newer app", () => {
  const response = { status: 426, data: { code: "app_update_required", message: "Too old" } };
  const serviceOverrides = {
    httpAdapter: (config) => Promise.reject(new AxiosError("", "", config, undefined, response)),
    openAppUpdate: jest.fn(),
  };

  test("makes Home offer the update", async () => {
    await renderApp("/", { serviceOverrides });

    await pressControl("Update now");

    expect(serviceOverrides.openAppUpdate).toHaveBeenCalled();
  });

  test("leaves a change in the queue", async () => {
    const { workspace } = await renderApp("/clients/new", { serviceOverrides });

    await fillField("First name", "Hannah");
    await pressControl(/^Save/);

    expect(workspace.queue.mutations.map(({ rejection }) => rejection)).toEqual([undefined]);
  });
});

test("APP_VERSION equals the app configuration's version", () => {
  expect(APP_VERSION).toBe(appConfig.version);
});
