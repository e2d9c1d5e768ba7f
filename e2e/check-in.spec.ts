import { getButton, getField, getText, goOffline, goOnline, openApp } from "./support/app";
import {
  buildRelativeInstant,
  checkInAsPlanned,
  createBox,
  createStay,
  createStayInOverdueBox,
} from "./support/boarding";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: ["boarding"] });

async function createCheckedInStay(owner) {
  const plannedIn = buildRelativeInstant(-1, "09:00");
  return checkInAsPlanned(owner, await createStay(owner, await createBox(owner), { plannedIn }));
}

test("an undone check-in never reaches the server", async ({ page, owner }) => {
  await createStay(owner, await createBox(owner));
  await createStay(owner, await createBox(owner, { name: "Box 2" }), { name: "Olive" });
  await openApp(page, owner);

  await getButton(page, "Check in Biscuit").click();
  await getButton(page, "Undo").click();
  await getButton(page, "Check in Olive").click();

  await owner.pollRecords("/stays").toMatchObject([{ status: "reserved" }, { status: "in" }]);
});

test("a guest can be checked in anyway while an overdue stay occupies the box", async ({
  page,
  owner,
}) => {
  await createStayInOverdueBox(owner);
  await openApp(page, owner);

  await getButton(page, "Check in Biscuit").click();
  await getButton(page, "Check in anyway").click();

  await owner.pollRecords("/stays").toMatchObject([{ status: "in" }, { status: "in" }]);
});

test("the warning about a full box offers another one", async ({ page, owner }) => {
  await createStayInOverdueBox(owner);
  const emptyBox = await createBox(owner, { name: "Box 2" });
  await openApp(page, owner);

  await getButton(page, "Check in Biscuit").click();
  await getButton(page, "Change box").click();
  await page.getByRole("radio", { name: "Box 2" }).click();
  await getButton(page, "Save").click();
  await getButton(page, "Check in").click();

  await owner.pollRecords("/stays").toMatchObject([{}, { status: "in", boxId: emptyBox.id }]);
});

test("an offline visit whose stay was cancelled meanwhile becomes a new stay", async ({
  page,
  owner,
}) => {
  const stay = await createStay(owner, await createBox(owner));
  await openApp(page, owner, `/stays/${stay.id}`);
  await goOffline(page);
  await getButton(page, "Check in").click();
  await getButton(page, "Check out").click();
  await getButton(page.getByRole("dialog"), "Check out").click();
  await owner.sendRequest("POST", `/stays/${stay.id}/cancel`, {});
  await goOnline(page);

  await getButton(page, "Review").click();
  await getButton(page, "Record as a new stay").click();
  await getButton(page, "Record stay").click();

  await owner.pollRecords("/stays").toMatchObject([{ status: "cancelled" }, { status: "out" }]);
});

test("a manager corrects a check-in time", async ({ page, owner }) => {
  await openApp(page, owner, `/stays/${(await createCheckedInStay(owner)).id}`);

  await getButton(page, "More actions").click();
  await getButton(page, "Correct a time").click();
  await getField(page, "Arrival time").fill("08:15");
  await getField(page, "Reason").fill("Tapped late");
  await getButton(page, "Save").click();

  await expect(getText(page, /^Check-in corrected from .*9:00$/)).toBeVisible();
});

test("a stay continues from a mistaken check-out", async ({ page, owner }) => {
  const { id } = await createCheckedInStay(owner);
  const { plannedOut } = await owner.sendRequest("POST", `/stays/${id}/check-out`, {});
  await openApp(page, owner, `/stays/${id}`);

  await getButton(page, "More actions").click();
  await getButton(page, /^Continue stay/).click();
  await getButton(page, "Continue stay").click();

  await owner
    .pollRecords("/stays")
    .toMatchObject([{ status: "out" }, { status: "in", plannedOut }]);
});
