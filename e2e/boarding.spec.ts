import { addDays } from "@faunaday/shared/time/time";

import { buildInstant, getToday } from "./support/api";
import { getButton, getField, getText, goOffline, goOnline, openApp, openTab } from "./support/app";
import {
  buildRelativeInstant,
  checkInAsPlanned,
  createBox,
  createStay,
  createStayInOverdueBox,
  downloadFile,
} from "./support/boarding";
import { selectAnimal } from "./support/booking";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: ["boarding"] });

test("a second stay in a full box is rejected", async ({ page, owner }) => {
  const fifthOfMay = `${Number(getToday().slice(0, 4)) + 1}-05-05`;
  await createStay(owner, await createBox(owner), {
    plannedIn: buildInstant(fifthOfMay, "08:00"),
    plannedOut: buildInstant(fifthOfMay, "18:00"),
  });
  await owner.createAnimal({ name: "Olive" });
  await openApp(page, owner, "/stays/new");

  await selectAnimal(page, "Olive");
  await getField(page, "Arrival date").fill(fifthOfMay);

  await expect(
    page.getByRole("status").filter({ hasText: "Box 1 is full on 5 May" }),
  ).toContainText("capacity is 1");
  await expect(getButton(page, "Save")).toBeDisabled();
});

test("a stay records its check-in, diary entry and check-out", async ({ page, owner }) => {
  await createStay(owner, await createBox(owner));
  await openApp(page, owner);
  await getButton(page, /^Biscuit/).click();

  await getButton(page, "Check in").click();
  await getButton(page, "Add entry").click();
  await getField(page, "What happened").fill("Settled in quickly");
  await getButton(page, "Save").click();
  await getButton(page, "Check out").click();
  await getButton(page.getByRole("dialog"), "Check out").click();

  await expect(getButton(page, /^Settled in quickly/)).toBeVisible();
  await owner
    .pollRecords("/stays")
    .toMatchObject([
      { status: "out", checkedInAt: expect.any(String), checkedOutAt: expect.any(String) },
    ]);
  await getButton(page, "Back").click();
  await expect(getText(page, /^(In|Out) \d+:\d\d$/)).toHaveText([/^In/, /^Out/]);
});

test("Home lists all of 60 arrivals", async ({ page, owner }) => {
  const box = await createBox(owner, { capacity: 60 });
  await Promise.all(
    Array.from({ length: 60 }, (_, index) => createStay(owner, box, { name: `Guest ${index}` })),
  );

  await openApp(page, owner);
  const guestNames = page.getByText(/^Guest \d+/);
  const seenNames = new Set();
  await guestNames.first().hover();

  await expect(async () => {
    for (const name of await guestNames.allTextContents()) seenNames.add(name);
    await page.mouse.wheel(0, 400);
    expect(seenNames.size).toBe(60);
  }).toPass({ intervals: [0] });
});

test("Home flags a box whose capacity an overdue stay exceeds", async ({ page, owner }) => {
  await checkInAsPlanned(owner, await createStayInOverdueBox(owner));

  await openApp(page, owner);

  await expect(getButton(page, /^Bruno.*Due yesterday/)).toBeVisible();
  await expect(getText(page, "Box 1 is over capacity")).toBeVisible();
});

test("an offline reservation rejected for capacity can be moved to another box", async ({
  page,
  owner,
}) => {
  const [box, otherBox] = [await createBox(owner), await createBox(owner, { name: "Box 2" })];
  await owner.createAnimal({ name: "Olive" });
  await openApp(page, owner, "/boxes");
  await goOffline(page);
  await getButton(page, "New stay in Box 1").click();
  await selectAnimal(page, "Olive");
  await getField(page, "Care notes").fill("Wet food only");
  await getButton(page, "Save").click();
  await createStay(owner, box);
  await goOnline(page);

  await openTab(page, "Home");
  await getButton(page, "Sync: Needs attention").click();
  await getButton(page, "Edit").click();
  await getButton(page, "Change box for Olive").click();
  await page.getByRole("radio", { name: "Box 2" }).click();
  await getButton(page, "Save").click();

  await owner
    .pollRecords("/stays")
    .toMatchObject([{ boxId: box.id }, { boxId: otherBox.id, careNotes: "Wet food only" }]);
});

test("a new kennel adds 30 boxes at once", async ({ page, owner }) => {
  await openApp(page, owner, "/boxes");

  await getButton(page, "Add boxes").click();
  await getField(page, "Last number").fill("30");
  await getButton(page, "Add 30 boxes").click();

  await expect(page.getByRole("radio", { checked: true, name: "30 empty" })).toBeVisible();
  await owner.pollRecords("/boxes").toHaveLength(30);
});

test("repeated daycare reserves one stay for each week", async ({ page, owner }) => {
  await createBox(owner);
  await openApp(page, owner, `/stays/new?animalId=${(await owner.createAnimal()).id}`);

  await page.getByRole("radio", { name: "Daycare" }).click();
  await page.getByRole("switch", { name: "Repeat every week" }).click();
  await getField(page, "Until").fill(addDays(getToday(), 14));
  await getButton(page, "Save").click();

  await owner.pollRecords("/stays").toMatchObject(
    [0, 7, 14].map((dayOffset) => ({
      kind: "daycare",
      plannedOut: buildRelativeInstant(dayOffset, "17:00"),
    })),
  );
});

test("the diary downloads as a PDF", async ({ page, owner }) => {
  const stay = await checkInAsPlanned(owner, await createStay(owner, await createBox(owner)));
  await openApp(page, owner, `/stays/${stay.id}`);

  await getButton(page, "More actions").click();
  await getButton(page, /^Share diary/).click();
  const download = await downloadFile(page, /^Share PDF/);

  expect(download.suggestedFilename()).toMatch(/^Biscuit diary .+\.pdf$/);
});

test.describe("a grooming-only organisation", () => {
  test.use({ businessTypes: ["grooming"] });

  test("has no Boxes or Register in its tabs or Settings", async ({ page, owner }) => {
    await openApp(page, owner, "/settings");

    await expect(getButton(page, "Sign out")).toBeVisible();
    await expect(getText(page, /boxes|register/i)).toHaveCount(0);
  });

  for (const path of ["/boxes", "/register", "/settings/boxes"]) {
    test(`cannot open ${path} by a link`, async ({ page, owner }) => {
      await openApp(page, owner, path);

      await expect(getText(page, "You don’t have access")).toBeVisible();
    });
  }
});
