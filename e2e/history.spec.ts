import { addDays } from "@faunaday/shared/time/time";

import { buildInstant } from "./support/api";
import { getButton, getText, goOffline, openApp, restartOffline } from "./support/app";
import { expect, test } from "./support/fixtures";

/** More past appointments than the first sync includes under playwright.config.ts. */
const VISIT_COUNT = 30;

async function openAnimalRecord(page) {
  await getButton(page, "Search").click();
  await getButton(page, /^Biscuit/).click();
}

test.beforeEach(async ({ page, owner }) => {
  const animal = await owner.createAnimal();
  for (let index = 0; index < VISIT_COUNT; index += 1) {
    const start = buildInstant(addDays("2020-01-07", index * 7), "10:00");
    await owner.createAppointment({ animalId: animal.id, start });
  }
  const { changes } = await owner.sendRequest("GET", "/sync/changes");
  expect(changes.appointments.length).toBeLessThan(VISIT_COUNT);
  await openApp(page, owner);
});

test("history fetched online stays cached across an offline restart", async ({ page }) => {
  await openAnimalRecord(page);
  await expect(getButton(page, `History: See all ${VISIT_COUNT}`)).toBeVisible();

  await restartOffline(page);

  await expect(getButton(page, `History: See all ${VISIT_COUNT}`)).toBeVisible();
  await expect(getText(page, "Older history needs a connection.")).toBeHidden();
});

test("a record first opened offline reports that older history requires a connection", async ({
  page,
}) => {
  await goOffline(page);

  await openAnimalRecord(page);

  await expect(getText(page, "Older history needs a connection.")).toBeVisible();
});

test("history that failed to load can be fetched again", async ({ page }) => {
  await page.route("**/history*", (route) => route.fulfill({ status: 500 }), { times: 1 });
  await openAnimalRecord(page);

  await getButton(page, "Try again").first().click();

  await expect(getButton(page, `History: See all ${VISIT_COUNT}`)).toBeVisible();
});
