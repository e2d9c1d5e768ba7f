import { addDays } from "@faunaday/shared/rules/time";

import { WORKDAY } from "./support/api";
import { getButton, openApp } from "./support/app";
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

  await expect(page).toHaveURL(new RegExp(addDays(WORKDAY, 7)));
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
