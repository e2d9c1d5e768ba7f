import { expect, type Locator, type Page } from "@playwright/test";

import { PASSWORD, type ApiUser } from "./api";

// Screens lower in the stack stay in the document, so these helpers match visible elements only.
export const getText = (scope: Page | Locator, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
export const getField = (scope: Page | Locator, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const getButton = (scope: Page | Locator, name) =>
  scope.getByRole("button", { name, exact: true });

export async function submitSignIn(page: Page, email, password = PASSWORD) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

/** Changes the route without reloading the app, as the browser's Back and Forward do. */
export function replaceRoute(page: Page, path) {
  return page.evaluate((url) => {
    history.replaceState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, `/app${path}`);
}

/** Signs in, waits for the first sync, then opens path. */
export async function openApp(page: Page, user: ApiUser, path = "/") {
  await page.goto("/app/sign-in");
  await submitSignIn(page, user.email);
  await expect(getButton(page, "Sync: Synced")).toBeVisible();
  if (path !== "/") await replaceRoute(page, path);
}

export async function selectMenuAction(page: Page, name) {
  await getButton(page, "More actions").click();
  await getButton(page, name).click();
}

export function openTab(page: Page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function goOffline(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(page, "Offline – changes will sync")).toBeVisible();
}

/** Relaunches the app while the API stays unreachable. */
export async function restartOffline(page: Page) {
  await page.context().route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.context().setOffline(false);
  await page.reload();
  await goOffline(page);
}

export async function goOnline(page: Page) {
  // A route handler that is still awaiting its response would otherwise fail the test.
  await page.context().unrouteAll({ behavior: "ignoreErrors" });
  await page.context().setOffline(false);
  await expect(getText(page, "Offline – changes will sync")).toBeHidden();
}

/** Returns the function that reads how many presses the page has received since this call. */
export async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
