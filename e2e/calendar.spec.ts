import { addDays } from "@faunaday/shared/time/time";

import { buildInstant, getToday, WORKDAY } from "./support/api";
import { getButton, getField, getText, openApp, openTab } from "./support/app";
import { fillBooking } from "./support/booking";
import { expect, test } from "./support/fixtures";

/** Returns the bounding box of event, which is pressed 20 points inside its top left corner. */
async function startEventDrag(page, event) {
  await event.hover();
  const box = await event.boundingBox();
  await page.mouse.move(box.x + 20, box.y + 20);
  await page.mouse.down();
  // The drag starts once the long press is recognised.
  await expect(event).not.toHaveCSS("transform", "none");
  return box;
}

async function dragDownOneHour(page, hourLongEvent, { columnCount = 0 } = {}) {
  const { x, y, width, height } = await startEventDrag(page, hourLongEvent);
  await page.mouse.move(x + 20 + columnCount * width, y + 20 + height, { steps: 20 });
  await page.mouse.up();
}

test("dragging a block to a free time moves it", async ({ page, owner }) => {
  await owner.createAppointment();
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);

  await dragDownOneHour(page, getButton(page, /^Biscuit/));

  await expect(getButton(page, "Biscuit, 11:00–12:00, Bath")).toBeVisible();
});

test("a drag moves only the block under the pointer", async ({ page, owner }) => {
  await owner.createAppointment();
  await owner.createAppointment({
    animalId: (await owner.createAnimal({ name: "Miso" })).id,
    start: buildInstant(WORKDAY, "11:00"),
  });
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);

  await dragDownOneHour(page, getButton(page, /^Miso/));

  await expect(getButton(page, /^(Biscuit|Miso),/)).toHaveText([/10:00–11:00/, /12:00–13:00/]);
});

test("dragging a block to another column reassigns it to that staff member", async ({
  page,
  owner,
}) => {
  await owner.addMember();
  await owner.createAppointment();
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);

  await dragDownOneHour(page, getButton(page, /^Biscuit/), { columnCount: 1 });

  await expect(getText(page, "Moved to Tom, 11:00–12:00")).toBeVisible();
  await expect(getButton(page, "Biscuit, 11:00–12:00, Bath, with Tom")).toBeVisible();
});

test("dragging a block to the bottom edge scrolls to later hours", async ({ page, owner }) => {
  await owner.createAppointment();
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  const { x } = await startEventDrag(page, getButton(page, /^Biscuit/));

  await page.mouse.move(x + 20, 775, { steps: 20 });

  await expect(getButton(page, /^Biscuit, 23:/)).toBeInViewport();
});

test("dragging a block to the right edge scrolls to a column outside the viewport", async ({
  page,
  owner,
}) => {
  // With this many columns, the list recycles the column that the drag started in.
  for (const displayName of ["Ada", "Ben", "Dev", "Eli", "Fay", "Gus", "Hal", "Ivy", "Cleo"])
    await owner.addMember({ displayName });
  await owner.createAppointment();
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  const { y } = await startEventDrag(page, getButton(page, /^Biscuit/));

  await page.mouse.move(385, y + 20, { steps: 20 });
  await expect(getText(page, "Cleo")).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getText(page, "Moved to Cleo, 10:00–11:00")).toBeVisible();
});

test("on a wide window, a button scrolls to the columns outside the viewport", async ({
  page,
  owner,
}) => {
  for (const displayName of ["Ada", "Ben", "Dev", "Eli", "Fay", "Gus", "Hal", "Ivy", "Cleo"])
    await owner.addMember({ displayName });
  await page.setViewportSize({ width: 1024, height: 768 });
  await openApp(page, owner, "/calendar");

  await getButton(page, "More staff").click();

  await expect(getText(page, "Cleo")).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "More staff")).toBeHidden();
});

test("a drag to a past time shows a warning", async ({ page, owner }) => {
  const pastWorkday = addDays(WORKDAY, -14);
  await owner.createAppointment({ start: buildInstant(pastWorkday, "10:00") });
  await openApp(page, owner, `/calendar?date=${pastWorkday}`);

  await dragDownOneHour(page, getButton(page, /^Biscuit/));

  await expect(getText(page, "Moved to a time in the past")).toBeVisible();
});

test("a drag can be undone", async ({ page, owner }) => {
  await owner.createAppointment();
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await dragDownOneHour(page, getButton(page, /^Biscuit/));

  await getButton(page, "Undo").click();

  await expect(getButton(page, "Biscuit, 10:00–11:00, Bath")).toBeVisible();
});

test("dragging a block onto another opens the editor's warning", async ({ page, owner }) => {
  await owner.createAppointment();
  await owner.createAppointment({
    animalId: (await owner.createAnimal({ name: "Miso" })).id,
    start: buildInstant(WORKDAY, "11:00"),
  });
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);

  await dragDownOneHour(page, getButton(page, /^Biscuit/));

  await expect(getText(page, "Miso, 11:00–12:00")).toBeVisible();
});

test("dragging one of a series asks about the later ones", async ({ page, owner }) => {
  const seriesId = crypto.randomUUID();
  const { animalId } = await owner.createAppointment({ seriesId });
  await owner.createAppointment({ animalId, seriesId, start: buildInstant(WORKDAY, "15:00") });
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);

  await dragDownOneHour(page, getButton(page, /^Biscuit, 10:00/));

  await expect(page.getByRole("radio", { name: "This and 1 later" })).toBeVisible();
});

test("a narrow block shows its duration", async ({ page, owner }) => {
  await owner.addMember();
  await owner.createAppointment();

  await openApp(page, owner, `/calendar?date=${WORKDAY}`);

  await expect(getButton(page, /^Biscuit/)).toContainText("60m");
});

test("the month view counts an appointment that synced during the day view", async ({
  page,
  owner,
}) => {
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await getButton(page, "Today").waitFor();
  await owner.createAppointment();
  await getButton(page, /^Biscuit/).waitFor();

  await page.getByRole("radio", { name: "Month" }).click();

  await expect(page.getByRole("radio", { name: /, 1 appointment$/ })).toBeChecked();
});

test("the month view lists a date that was selected in the day view", async ({ page, owner }) => {
  await owner.createAppointment({ start: buildInstant("2027-05-05", "10:00") });
  await openApp(page, owner, "/calendar?view=month&date=2027-05-05");
  await getButton(page, "Open day").click();
  await page.getByRole("radio", { name: /^Thursday/ }).click();

  await page.getByRole("radio", { name: "Month" }).click();

  await expect(page.getByRole("heading", { name: /^Thursday,? 6 May/ })).toBeVisible();
  await expect(getButton(page, /Biscuit/)).toHaveCount(0);
});

test("a day tapped in the month view opens on a device west of the location", async ({
  page,
  owner,
}) => {
  await owner.createAppointment({ start: buildInstant("2027-05-05", "00:30") });
  await openApp(page, owner, "/calendar?view=month&date=2027-04-20");

  await getButton(page, "Next month").click();
  await page.getByRole("radio", { name: /^Wednesday,? 5 May, 1 appointment/ }).click();
  await getButton(page, "Open day").click();

  await expect(page.getByRole("radio", { name: /^Wednesday,? 5 May/ })).toBeChecked();
  await expect(getButton(page, "Biscuit, 0:30–1:30, Bath")).toBeInViewport();
});

test("an appointment that spans midnight shows on both days", async ({ page, owner }) => {
  await owner.createAppointment({ start: buildInstant("2027-05-07", "23:30"), minutes: 75 });
  await openApp(page, owner, "/calendar?date=2027-05-07");
  await expect(getButton(page, /^Biscuit, 23:30–0:45/)).toBeVisible();

  await page.getByRole("radio", { name: /8 May/ }).click();

  await expect(getButton(page, /^Biscuit, 23:30–0:45/)).toBeVisible();
});

test("time off shows in the day view and warns in the editor", async ({ page, owner }) => {
  await owner.createAnimal();
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await getButton(page, "Add time off").click();
  await getField(page, "Reason").fill("Dentist");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Dentist")).toBeInViewport();

  await getButton(page, "Add appointment").click();
  await fillBooking(page);

  await expect(getText(page, "Maya has time off")).toBeVisible();
});

test("Home changes date at the location's midnight", async ({ page, owner }) => {
  const tomorrow = addDays(getToday(), 1);
  await owner.createAppointment({ start: buildInstant(tomorrow, "10:00") });
  await page.clock.setFixedTime(buildInstant(addDays(tomorrow, -1), "23:59"));
  await openApp(page, owner);
  await expect(getText(page, "Nothing scheduled today")).toBeVisible();

  await page.clock.setFixedTime(buildInstant(tomorrow, "00:00"));

  await expect(getField(page, "1 booked")).toBeVisible();
});

test("a link from Home replaces the calendar's selected date", async ({ page, owner }) => {
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await page.getByRole("radio", { name: /^Friday/ }).click();
  await openTab(page, "Home");

  await getButton(page, "Open calendar").click();

  const dayOfMonth = Number(getToday().slice(8));
  await expect(page.getByRole("radio", { name: new RegExp(`day,? ${dayOfMonth} `) })).toBeChecked();
});
