import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openTab,
  replaceRoute,
  submitSignIn,
} from "./support/app";
import { expect, test } from "./support/fixtures";

async function selectInSwitcher(page, name) {
  await openTab(page, "Home");
  await getButton(page, /Switch business$/).click();
  await getButton(page.getByRole("dialog"), new RegExp(`^${name}`)).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test.beforeEach(async ({ page, owner }) => {
  await owner.createClient({ firstName: "Hannah" });
  await owner.sendRequest("POST", "/locations", { name: "Mill Lane", timezone: "Europe/Rome" });
  await owner.createOrganisation({ name: "Meadow Kennels" });
  await owner.createClient({ firstName: "Kenji" });

  await page.goto("/app/sign-in");
  await submitSignIn(page, owner.email);
  // A location is listed once its organisation has synced to the device.
  await expect(getButton(page, "Meadow Kennels Harbour Street")).toBeVisible();
  await getButton(page, "Suds & Snips").click();
  await expect(getButton(page, "Sync: Synced")).toBeVisible();
});

test("switching organisation replaces the client list", async ({ page }) => {
  await openTab(page, "Clients");
  await expect(getText(page, "Hannah Clarke")).toBeVisible();

  await selectInSwitcher(page, "Meadow Kennels");
  await openTab(page, "Clients");

  await expect(getText(page, "Kenji Clarke")).toBeVisible();
  await expect(page.getByText("Hannah")).toHaveCount(0);
});

test("switching works offline", async ({ page }) => {
  await goOffline(page);

  await selectInSwitcher(page, "Meadow Kennels");
  await openTab(page, "Clients");

  await expect(getText(page, "Kenji Clarke")).toBeVisible();
});

test("the switcher selects the location that was last used in the organisation", async ({
  page,
}) => {
  await selectInSwitcher(page, "Mill Lane");
  await selectInSwitcher(page, "Meadow Kennels");
  await selectInSwitcher(page, "Suds & Snips");

  await getButton(page, /Switch business$/).click();

  await expect(getButton(page, "Mill Lane Active")).toBeVisible();
});

test("the switcher stays open when the side rail appears", async ({ page }) => {
  await getButton(page, /Switch business$/).click();

  await page.setViewportSize({ width: 1194, height: 844 });

  await expect(page.getByRole("navigation")).toBeVisible();
  await expect(page.getByRole("dialog", { name: "Switch business" })).toBeVisible();
});

test("a rejection in another organisation marks the badge and the switcher", async ({ page }) => {
  await goOffline(page);
  await replaceRoute(page, "/clients/new");
  await getField(page, "First name").fill("Anna");
  await getButton(page, "Save").click();
  await expect(getText(page, "Client saved")).toBeVisible();
  await replaceRoute(page, "/");
  await selectInSwitcher(page, "Meadow Kennels");
  await page.route("**/clients", (route) =>
    route.fulfill({ status: 403, json: { code: "permission_denied", message: "" } }),
  );

  await goOnline(page);

  await expect(getButton(page, "Sync: Needs attention")).toBeVisible();
  await getButton(page, /Switch business$/).click();
  await expect(getButton(page, "Suds & Snips Needs attention")).toBeVisible();
});
