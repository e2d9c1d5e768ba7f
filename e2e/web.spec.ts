import { WORKDAY } from "./support/api";
import { getButton, getText, goOffline, openApp, openTab } from "./support/app";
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

test("a click outside a sheet closes it", async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, "Sync: Synced").click();
  await expect(getText(page, "Everything is synced")).toBeInViewport();

  await page.mouse.click(100, 100);

  await expect(page.getByRole("dialog")).toBeHidden();
});

test.describe("on a wide viewport", () => {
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

  test("Escape closes the detail pane", async ({ page, owner }) => {
    await openApp(page, owner, `/clients?clientId=${(await owner.createClient()).id}`);
    await expect(getButton(page, "Edit client")).toBeVisible();

    await page.keyboard.press("Escape");

    await expect(getButton(page, "Edit client")).toBeHidden();
  });

  test("the side rail navigates from a detail screen to another tab", async ({ page, owner }) => {
    await openApp(page, owner, `/animals/${(await owner.createAnimal()).id}`);

    await openTab(page, "Settings");

    await expect(getButton(page, "Sign out")).toBeVisible();
  });
});
