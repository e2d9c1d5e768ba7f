import { addDays } from "@faunaday/shared/time/time";

import { PASSWORD, WORKDAY } from "./support/api";
import { getButton, getField, getText, openApp, selectMenuAction } from "./support/app";
import { expect, test } from "./support/fixtures";

const MAX_TAB_COUNT = 60;

async function tabToControl(control) {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
}

test("the keyboard moves the calendar to the next week", async ({ page, owner }) => {
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await tabToControl(getButton(page, "Next week"));

  await page.keyboard.press("Enter");

  const dayOfMonth = Number(addDays(WORKDAY, 7).slice(8));
  await expect(
    page.getByRole("radio", { name: new RegExp(`^Tuesday,? ${dayOfMonth} `) }),
  ).toBeChecked();
});

test("Space selects a day", async ({ page, owner }) => {
  const thursday = page.getByRole("radio", { name: /^Thursday/ });
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await tabToControl(thursday);

  await page.keyboard.press("Space");

  await expect(thursday).toBeChecked();
});

test("the keyboard opens an appointment from the day view", async ({ page, owner }) => {
  await owner.createAppointment();
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await tabToControl(getButton(page, /^Biscuit, 10:00–11:00/));

  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "Appointment" })).toBeVisible();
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

test("Enter in the email field signs in", async ({ page, owner }) => {
  await page.goto("/app/sign-in");
  await getField(page, "Password").fill(PASSWORD);
  await getField(page, "Email").fill(owner.email);

  await page.keyboard.press("Enter");

  await expect(getButton(page, "Sync: Synced")).toBeVisible();
});

test("Escape in an edited form prompts before discarding", async ({ page, owner }) => {
  await openApp(page, owner, "/clients/new");
  await getField(page, "First name").fill("Hannah");

  await page.keyboard.press("Escape");

  await expect(getText(page, "Discard your changes?")).toBeVisible();
});

test("Escape in a form's sheet leaves the form open", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/locations/new");
  await getButton(page, /^Time zone/).click();
  await expect(page.getByRole("searchbox")).toBeInViewport();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getField(page, "Location name")).toBeVisible();
});

test("focus returns to a menu's button after its action's dialog closes", async ({
  page,
  owner,
}) => {
  await openApp(page, owner, `/clients/${(await owner.createClient()).id}`);
  await selectMenuAction(page, "Delete client");
  await expect(page.getByRole("dialog", { name: "Delete Hannah Clarke?" })).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(getButton(page, "More actions")).toBeFocused();
});
