import { buildInstant, getToday } from "./support/api";
import { getButton, getField, goOffline, goOnline, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

/** An appointment that is upcoming for the rest of today. */
const createLateAppointment = (owner) =>
  owner.createAppointment({ start: buildInstant(getToday(), "23:00") });

const pollAppointment = (owner) =>
  expect.poll(async () => (await owner.listRecords("/appointments"))[0]);

test("arrived, ready and collected take one tap each from Home, offline", async ({
  page,
  owner,
}) => {
  await createLateAppointment(owner);
  await openApp(page, owner);
  await goOffline(page);

  await getButton(page, "Mark Biscuit as arrived").click();
  await getButton(page, "Mark Biscuit as ready").click();
  await expect(getButton(page, "Text")).toBeVisible();
  await getButton(page, "Mark Biscuit as collected").click();

  await goOnline(page);
  await pollAppointment(owner).toMatchObject({
    arrivedAt: expect.any(String),
    readyAt: expect.any(String),
    status: "done",
  });
});

test("a double tap records one step", async ({ page, owner }) => {
  await createLateAppointment(owner);
  await openApp(page, owner);

  await getButton(page, "Mark Biscuit as arrived").dblclick({ delay: 50 });

  await expect(getButton(page, "Mark Biscuit as ready")).toBeEnabled();
});

test("Ready can be undone from its snackbar", async ({ page, owner }) => {
  await createLateAppointment(owner);
  await openApp(page, owner);
  await getButton(page, "Mark Biscuit as arrived").click();
  await getButton(page, "Mark Biscuit as ready").click();
  await expect(getButton(page, "Text")).toBeVisible();

  await getButton(page, "Undo").click();

  await expect(getButton(page, "Mark Biscuit as ready")).toBeVisible();
});

test("Arrived can be skipped", async ({ page, owner }) => {
  await openApp(page, owner, `/calendar/appointments/${(await createLateAppointment(owner)).id}`);

  await page.getByRole("checkbox", { name: "Ready" }).click();

  await pollAppointment(owner).toMatchObject({ arrivedAt: null, readyAt: expect.any(String) });
});

test("a note that is typed on the appointment is saved on leaving", async ({ page, owner }) => {
  await createLateAppointment(owner);
  await openApp(page, owner);
  await getButton(page, /^Biscuit Clarke/).click();
  await getField(page, "Note for this visit").fill("10 mm body");

  await page.goBack();

  await pollAppointment(owner).toMatchObject({ notes: "10 mm body" });
});

test("a groomer without colleagues finishes an appointment with one tap on Home", async ({
  page,
  owner,
}) => {
  // The app rounds the current time down to the minute.
  await owner.createAppointment({ start: new Date(Date.now() - 60_000).toISOString() });
  await openApp(page, owner);

  await getButton(page, "Mark Biscuit as done").click();

  await pollAppointment(owner).toMatchObject({ arrivedAt: null, readyAt: null, status: "done" });
});
