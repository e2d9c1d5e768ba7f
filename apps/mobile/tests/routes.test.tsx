import { t } from "@faunaday/shared/i18n/translate";
import { screen } from "expo-router/testing-library";

import { BUSINESS_RECORDS } from "./support/businessRecords";
import { renderApp } from "./support/renderApp";
import { listRouteUrls } from "./support/routeUrls";

const FALLBACK_TITLES = [
  t("common.notFound.title"),
  t("common.noAccess.title"),
  t("common.recovery.title"),
];

/** A browser renders these strings. React Native reports each one as an error. */
function listStringsOutsideText(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

const consoleError = jest.spyOn(console, "error");

beforeEach(() => consoleError.mockClear());

test.each(listRouteUrls())("$url renders its own screen", async ({ url, isSignedIn }) => {
  await renderApp(url, { records: BUSINESS_RECORDS, isSignedIn });

  expect(screen).toHavePathname(url.split("?")[0]);
  expect(FALLBACK_TITLES.filter((title) => screen.queryByText(title))).toEqual([]);
  expect(screen.getAllByRole("button")).not.toHaveLength(0);
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

test("an unknown URL shows the not-found screen", async () => {
  await renderApp("/no-such-route");

  expect(screen.getByText(t("common.notFound.title"))).toBeVisible();
});
