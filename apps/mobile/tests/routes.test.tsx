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
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === "string" && type !== "Text",
  ).flatMap(({ children }) => children.flatMap(listRenderedStrings));
}

/** The strings that node contributes to its nearest host ancestor. */
function listRenderedStrings(node) {
  if (typeof node === "string") return [node];
  return typeof node.type === "string" ? [] : node.children.flatMap(listRenderedStrings);
}

const consoleError = jest.spyOn(console, "error");

beforeEach(() => consoleError.mockClear());

test.each(listRouteUrls())("$url renders its own screen", async ({ url, isSignedIn }) => {
  await renderApp(url, { records: BUSINESS_RECORDS, isSignedIn });

  expect(screen).toHavePathname(url.split("?")[0]);
  expect(FALLBACK_TITLES.filter((title) => screen.queryByText(title))).toEqual([]);
  expect(screen.getAllByRole("button")).not.toHaveLength(0);
  expect(listStringsOutsideText()).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

test("an unknown URL shows the not-found screen", async () => {
  await renderApp("/no-such-route");

  expect(screen.getByText(t("common.notFound.title"))).toBeVisible();
});
