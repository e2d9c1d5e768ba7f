import { readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";
import { Ajv2020 } from "ajv/dist/2020";

import { launchUpgradedDevice } from "./release";

const { components } = JSON.parse(readFileSync("server/openapi.json", "utf8"));

let device;

test.beforeEach(async () => {
  device = await launchUpgradedDevice();
});

test.afterEach(() => device.sessions.session.stopSync());

test("an updated app needs no first sync", () => {
  expect(device.workspace.feed.state.getState().position.isFirstSyncComplete).toBe(true);
});

test("an updated app shows the stored and the queued booking with their client", () => {
  const { cache } = device.workspace;
  const [{ id: clientId }] = cache.listRecords("clients");

  expect(cache.listRecords("appointments")).toMatchObject([{ clientId }, { clientId }]);
});

test("every stored record matches the current schema", () => {
  const { cache } = device.workspace;
  const validateChanges = new Ajv2020({ strict: false, validateFormats: false }).compile({
    properties: components.schemas.Changes.properties,
    components,
  });

  for (const { collection, record } of cache.listAllEntries()) {
    if (record.syncVersion === 0) continue;
    validateChanges({ [collection]: [cache.getServerRecord(collection, record.id)] });

    expect(validateChanges.errors).toBeNull();
  }
});
