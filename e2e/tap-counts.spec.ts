import { addDays } from "@faunaday/shared/time/time";

import { buildInstant, getToday, WORKDAY } from "./support/api";
import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openApp,
  selectMenuAction,
  startTapCounter,
} from "./support/app";
import { expect, test } from "./support/fixtures";

const LAST_VISIT_DATE = addDays(WORKDAY, -28);

async function tapElevenOClock(page) {
  const column = page.getByRole("group", { name: "Maya Ortiz" });
  const hourHeight = (await column.boundingBox()).height / 24;
  await column.click({ position: { x: 50, y: hourHeight * 11.1 } });
}

test("a known animal is booked from an empty slot in four taps", async ({ page, owner }) => {
  await owner.createAppointment({ start: buildInstant(LAST_VISIT_DATE, "10:00"), minutes: 50 });
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  const getTapCount = await startTapCounter(page);

  await tapElevenOClock(page);
  await getButton(page, /^Biscuit/).click();
  await getButton(page, "Same as last time").click();
  await getButton(page, "Save").click();

  await expect(getButton(page, "Biscuit, 11:00–11:50, Bath")).toBeVisible();
  expect(await getTapCount()).toBe(4);
});

test("rebooking takes three taps", async ({ page, owner }) => {
  await openApp(page, owner, `/calendar/appointments/${(await owner.createAppointment()).id}`);
  const getTapCount = await startTapCounter(page);

  await getButton(page, "Book again").click();
  await getButton(page, /^In 4 weeks/).click();
  await getButton(page, "Save").click();

  await owner
    .pollRecords("/appointments")
    .toContainEqual(
      expect.objectContaining({ start: buildInstant(addDays(WORKDAY, 28), "10:00") }),
    );
  expect(await getTapCount()).toBe(3);
});

test("two dogs of one client are booked back to back in six taps, offline", async ({
  page,
  owner,
}) => {
  const { clientId } = await owner.createAppointment({
    start: buildInstant(LAST_VISIT_DATE, "10:00"),
  });
  await owner.createAnimal({ clientId, name: "Crumble" });
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await goOffline(page);
  const getTapCount = await startTapCounter(page);

  await tapElevenOClock(page);
  await getButton(page, /^Biscuit/).click();
  await getButton(page, "Same as last time").click();
  await page.getByRole("checkbox", { name: "Crumble" }).click();
  await page
    .getByRole("group", { name: "Treatments for Crumble" })
    .getByRole("checkbox", { name: "Cut" })
    .click();
  await getButton(page, "Save").click();

  await expect(getButton(page, "Biscuit, 11:00–12:00, Bath")).toBeVisible();
  await expect(getButton(page, "Crumble, 12:00–12:45, Cut")).toBeVisible();
  expect(await getTapCount()).toBe(6);
});

test.describe("a mobile vet", () => {
  test.use({ businessTypes: ["freelance_vet"] });

  test("signs a repeat booster with a weight in at most 7 taps, offline", async ({
    page,
    owner,
  }) => {
    const { animalId } = await owner.createAppointment({
      start: buildInstant(getToday(), "10:00"),
      place: "home",
      address: "Oak Farm",
    });
    const report = await owner.sendRequest("POST", "/visit-reports", {
      animalId,
      reason: "Annual check",
    });
    await owner.sendRequest("POST", "/health-records", {
      animalId,
      visitReportId: report.id,
      name: "DHPPi",
      batchNumber: "A4471",
      givenOn: "2025-05-04",
      nextDueOn: "2026-05-04",
    });
    await owner.sendRequest("POST", `/visit-reports/${report.id}/sign`, {});
    await openApp(page, owner, `/visit-reports/${report.id}`);
    await selectMenuAction(page, "Save as template");
    await getField(page, "Template name").fill("Annual booster");
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();
    await goOffline(page);
    const getTapCount = await startTapCounter(page);

    await getButton(page, "Write report for Biscuit").click();
    await page.getByRole("checkbox", { name: "Annual booster" }).click();
    await getButton(page, "Add weight").click();
    await expect(getField(page, /^Weight/)).toBeFocused();
    await page.keyboard.type("31.8");
    await getButton(page, "Save").click();
    await getButton(page, "Sign report").click();
    await getButton(page, "Sign").click();

    await expect(getText(page, "Signed by Maya Ortiz")).toBeVisible();
    expect(await getTapCount()).toBeLessThanOrEqual(7);
    await goOnline(page);
    await owner.pollRecords("/health-records").toContainEqual(
      expect.objectContaining({
        givenOn: getToday(),
        batchNumber: "A4471",
        signedAt: expect.any(String),
      }),
    );
  });
});
