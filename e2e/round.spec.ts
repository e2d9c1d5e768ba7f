import { range } from "es-toolkit";

import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openApp,
  startTapCounter,
} from "./support/app";
import { buildRelativeInstant, checkInAsPlanned, createBox, createStay } from "./support/boarding";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: ["boarding"] });

/** In every round, so that the tests pass at any time of day. */
const buildLine = (kind, name, directions) => ({
  id: crypto.randomUUID(),
  kind,
  name,
  directions,
  rounds: ["morning", "midday", "evening"],
  confirmedAt: new Date().toISOString(),
});
const buildFood = () => buildLine("food", "Own kibble", "150 g");
const buildMedicine = () => buildLine("medicine", "Insulin", "4 IU");
const getMealChoice = (page, name) => page.getByRole("checkbox", { name, exact: true });

async function createGuest(owner, number, careLines) {
  const box = await createBox(owner, { name: `Box ${number}` });
  const plannedIn = buildRelativeInstant(-1, "09:00");
  const stay = await createStay(owner, box, { name: `Dog ${number}`, plannedIn, careLines });
  return checkInAsPlanned(owner, stay);
}

test("22 meals and 3 doses take 25 taps, offline", async ({ page, owner }) => {
  const guestNumbers = range(1, 23);
  const hasMedicine = (number) => number % 7 === 0;
  for (const number of guestNumbers)
    await createGuest(owner, number, [
      buildFood(),
      ...(hasMedicine(number) ? [buildMedicine()] : []),
    ]);
  await openApp(page, owner);
  await goOffline(page);
  await getButton(page, /round: 22 left/).click();
  const getTapCount = await startTapCounter(page);

  for (const number of guestNumbers) {
    await getMealChoice(page, `All eaten by Dog ${number}`).click();
    if (hasMedicine(number)) await getButton(page, `Given: Insulin to Dog ${number}`).click();
  }
  const tapCount = await getTapCount();
  await goOnline(page);

  await owner.pollRecords("/diary-entries").toHaveLength(25);
  expect(tapCount).toBe(25);
});

test("a meal and a dose can be undone", async ({ page, owner }) => {
  await createGuest(owner, 1, [buildFood(), buildMedicine()]);
  await openApp(page, owner, "/boxes?view=round");
  await getMealChoice(page, "Half eaten by Dog 1").click();
  await getButton(page, "Given: Insulin to Dog 1").click();
  await owner.pollRecords("/diary-entries").toHaveLength(2);

  await getMealChoice(page, "Half eaten by Dog 1").click();
  await getButton(page, "Undo Insulin for Dog 1").click();

  await owner.pollRecords("/diary-entries").toEqual([]);
});

test("a dose that two people record is flagged", async ({ page, secondPage, owner }) => {
  await createGuest(owner, 1, [buildMedicine()]);
  await openApp(page, owner, "/boxes?view=round");
  await openApp(secondPage, await owner.addMember({ role: "manager" }), "/boxes?view=round");
  await goOffline(secondPage);
  await expect(getText(secondPage, /^Last synced/)).toBeVisible();

  await getButton(page, "Given: Insulin to Dog 1").click();
  await getButton(secondPage, "Given: Insulin to Dog 1").click();
  await goOnline(secondPage);

  await expect(getText(page, /Insulin was recorded 2 times/)).toBeVisible();
});

test("a failed save scrolls to an error outside the viewport", async ({ page, owner }) => {
  const { id } = await createGuest(owner, 1, [buildMedicine(), ...range(5).map(buildFood)]);
  await openApp(page, owner, `/stays/${id}/care`);
  await getField(page, "Dose").clear();
  await getButton(page, "Add food").scrollIntoViewIfNeeded();

  await getButton(page, "Save").click();

  await expect(getText(page, "Enter the dose.")).toBeInViewport({ ratio: 1 });
});

test("a new stay takes the last stay's medicine once it is confirmed", async ({ page, owner }) => {
  const { id, animalId } = await createGuest(owner, 1, [buildMedicine()]);
  await owner.sendRequest("POST", `/stays/${id}/check-out`, {});
  await openApp(page, owner, `/stays/new?animalId=${animalId}`);

  await getButton(page, "Confirm Insulin").click();
  await getButton(page, /^Food and medicine/).click();
  await getField(page, "Dose").fill("5 IU");
  await getButton(page, "Save").click();

  await owner.pollRecords("/stays").toContainEqual(
    expect.objectContaining({
      careLines: [expect.objectContaining({ directions: "5 IU", confirmedAt: expect.any(String) })],
    }),
  );
});
