import { WORKDAY } from "./support/api";
import { getButton, getField, getText, goOffline, openApp, openTab } from "./support/app";
import { expect, test } from "./support/fixtures";

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("the web app starts without a connection", async ({ page, owner }) => {
    await openApp(page, owner);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goOffline(page);

    await page.reload();

    await expect(getText(page, "Team today")).toBeVisible();
  });
});

test("the browser's Back returns to the previous screen", async ({ page, owner }) => {
  await owner.createClient();
  await openApp(page, owner);
  await openTab(page, "Clients");
  await getButton(page, /^Hannah/).click();
  await expect(getButton(page, "Edit client")).toBeVisible();

  await page.goBack();

  await expect(page.getByRole("heading", { name: "Clients" })).toBeVisible();
});

test("input left by the browser's Back is there when the form reopens", async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, "New client").click();
  await getField(page, "First name").fill("Hannah");

  await page.goBack();
  await getButton(page, "New client").click();

  await expect(getField(page, "First name")).toHaveValue("Hannah");
});

test("Enter saves a form", async ({ page, owner }) => {
  await openApp(page, owner, "/clients/new");
  await getField(page, "First name").fill("Hannah");

  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "Hannah" })).toBeVisible();
});

test("Tab moves to the next field", async ({ page, owner }) => {
  await openApp(page, owner, "/clients/new");
  await getField(page, "First name").focus();

  await page.keyboard.press("Tab");

  await expect(getField(page, "Last name")).toBeFocused();
});

test("Escape closes a sheet", async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, "Sync: Synced").click();
  await expect(getText(page, "Everything is synced")).toBeInViewport();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
});

test.describe("on a wide window", () => {
  test.use({ viewport: { width: 1194, height: 844 } });

  test("an appointment opens beside the calendar, and a reload keeps it there", async ({
    page,
    owner,
  }) => {
    await owner.createAppointment();
    await openApp(page, owner, `/calendar?date=${WORKDAY}`);
    await getButton(page, /^Biscuit, 10:00/).click();
    await expect(page).toHaveURL(/appointmentId=/);

    await page.reload();

    await expect(getButton(page, "Mark done")).toBeInViewport();
    await expect(getButton(page, /^Biscuit, 10:00/)).toBeInViewport();
  });

  test("the side rail leads from a detail screen to another tab", async ({ page, owner }) => {
    await openApp(page, owner, `/animals/${(await owner.createAnimal()).id}`);

    await openTab(page, "Settings");

    await expect(getButton(page, "Sign out")).toBeVisible();
  });
});
