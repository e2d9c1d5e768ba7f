import { buildInstant, WORKDAY } from "./support/api";
import { getButton, getField, getText, openApp } from "./support/app";
import { fillBooking, selectAnimal } from "./support/booking";
import { expect, test } from "./support/fixtures";

const listStarts = async (user) =>
  (await user.listRecords("/appointments")).map(({ start }) => start).sort();

test("two treatments make one block of both colours", async ({ page, owner }) => {
  await owner.createAnimal();
  await openApp(page, owner, `/calendar?date=${WORKDAY}`);
  await getButton(page, "Add appointment").click();
  await fillBooking(page, { treatments: ["Bath", "Cut"] });

  await getButton(page, "Save").click();

  const segments = getButton(page, "Biscuit, 10:00–11:15, Bath, Cut").getByTestId(
    "treatment-segment",
  );
  await expect(segments.first()).toHaveCSS("border-left-color", "rgb(26, 143, 161)");
  await expect(segments.last()).toHaveCSS("border-left-color", "rgb(124, 107, 214)");
});

test("an operator is warned of an overlap and cannot save it", async ({ page, owner }) => {
  const operator = await owner.addMember();
  await owner.createAppointment();
  await owner.createAnimal({ name: "Miso" });
  await openApp(page, operator, "/calendar/appointments/new");

  await fillBooking(page, { animalName: "Miso", clockTime: "10:30" });
  await page.getByRole("radio", { name: "Maya" }).click();

  await expect(getText(page, "Maya is already booked")).toBeVisible();
  await expect(getText(page, "Biscuit, 10:00–11:00")).toBeVisible();
  await expect(getButton(page, "Save")).toBeDisabled();
});

test.describe("an owner who books over another appointment", () => {
  test.beforeEach(async ({ page, owner }) => {
    await owner.createAppointment();
    await openApp(page, owner, "/calendar/appointments/new");
    await fillBooking(page, { clockTime: "10:30" });
  });

  test("can save anyway", async ({ page, owner }) => {
    await getButton(page, "Save anyway").click();

    await expect.poll(() => listStarts(owner)).toContain(buildInstant(WORKDAY, "10:30"));
  });

  test("can select the next free time", async ({ page, owner }) => {
    await page.getByRole("radio", { name: "11:00" }).click();
    await getButton(page, "Save").click();

    await expect.poll(() => listStarts(owner)).toContain(buildInstant(WORKDAY, "11:00"));
  });
});

test("a time outside bookable hours shows a warning", async ({ page, owner }) => {
  await owner.sendRequest("PUT", `/locations/${owner.locationId}/hours-rules`, {
    rules: [
      { kind: "opening", weekday: 1, from: "09:00", to: "18:00" },
      { kind: "bookable", weekday: 1, from: "09:00", to: "12:00" },
    ],
  });
  await owner.createAnimal();
  await openApp(page, owner, "/calendar/appointments/new");

  await fillBooking(page, { clockTime: "15:00" });

  await expect(getText(page, "This time is outside bookable hours")).toBeVisible();
});

test("a weekly series keeps its local time across a DST transition and reports the conflict", async ({
  page,
  owner,
}) => {
  await owner.createAppointment({ start: "2027-11-02T09:15:00Z" });
  await openApp(page, owner, "/calendar/appointments/new");
  await fillBooking(page, { date: "2027-10-19" });

  await page.getByRole("switch", { name: "Repeat" }).click();
  for (const interval of ["3 weeks", "2 weeks", "1 week"]) {
    await getButton(page, "Decrease Every").click();
    await expect(getText(page, interval)).toBeVisible();
  }
  await expect(getText(page, /2 November: Maya is already booked/)).toBeVisible();
  await getButton(page, "Save anyway").click();

  await expect
    .poll(() => listStarts(owner))
    .toEqual([
      "2027-10-19T08:00:00Z",
      "2027-10-26T08:00:00Z",
      "2027-11-02T09:00:00Z",
      "2027-11-02T09:15:00Z",
    ]);
});

test("a home visit defaults to the client's address", async ({ page, owner }) => {
  await owner.createAnimal({ clientId: (await owner.createClient({ address: "4 Mill Lane" })).id });
  await openApp(page, owner, "/calendar/appointments/new");
  await selectAnimal(page, "Biscuit");

  await getButton(page, "More details").click();
  await page.getByRole("radio", { name: "Home visit" }).click();

  await expect(getField(page, "Address")).toHaveValue("4 Mill Lane");
});

test("adding a second animal shows no error before Save", async ({ page, owner }) => {
  const { id, clientId } = await owner.createAnimal();
  await owner.createAnimal({ clientId, name: "Crumble" });
  await openApp(page, owner, `/calendar/appointments/new?animalId=${id}`);

  await page.getByRole("checkbox", { name: "Crumble" }).click();

  await expect(page.getByRole("group", { name: "Treatments for Crumble" })).toBeVisible();
  await expect(getText(page, "Check the marked fields.")).toHaveCount(0);
});

test("a cancellation can be undone", async ({ page, owner }) => {
  await openApp(page, owner, `/calendar/appointments/${(await owner.createAppointment()).id}`);
  await getButton(page, "More actions").click();
  await getButton(page, "Cancel appointment").click();
  await getButton(
    page.getByRole("dialog", { name: "Cancel this appointment?" }),
    "Cancel appointment",
  ).click();

  await getButton(page, "Restore").click();
  await getButton(page, "Restore appointment").click();

  await expect(getText(page, "Booked")).toBeVisible();
});
