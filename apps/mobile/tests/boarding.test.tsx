import {
  buildBox,
  buildMayInstant,
  buildMedicineLine,
  buildStay,
} from "@faunaday/shared/testing/boardingRecords";
import { buildAppointment, buildMembership } from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";
import { renderKennel } from "./support/renderKennel";

const EARLIER_DATES = {
  plannedIn: buildMayInstant(1, "09:00"),
  plannedOut: buildMayInstant(3, "17:00"),
};

test("an occupant's accessibility label states its kind and status", async () => {
  await renderKennel("/boxes", [buildStay({ status: "in", ...EARLIER_DATES })]);

  expect(
    await screen.findByRole("button", { name: "Box 1, Biscuit, Boarding, Overdue" }),
  ).toBeVisible();
});

test("a common diary entry takes two taps", async () => {
  const { listQueuedRequests } = await renderKennel("/stays/stay-1", [buildStay({ status: "in" })]);

  await pressControl("Walk");
  await pressControl("Long walk");

  expect(listQueuedRequests()).toMatchObject([
    { path: "/diary-entries", body: { category: "walk", text: "Long walk" } },
  ]);
});

test("a diary photo is queued before the entry that refers to it", async () => {
  const { services, listQueuedRequests } = await renderKennel("/diary-entries/new?stayId=stay-1", [
    buildStay({ status: "in" }),
  ]);
  services.pickMedia.mockResolvedValueOnce([services.addPickedFile("walk.jpg")]);

  await pressControl("Add photo");
  await pressControl("Take photo");
  await pressControl("Save");

  const [photoRequest, entryRequest] = listQueuedRequests();
  expect(photoRequest).toMatchObject({
    path: "/media/pending",
    body: { id: entryRequest.body.mediaId, stayId: "stay-1" },
  });
});

test("a new stay starts with the care notes of the last one", async () => {
  await renderKennel("/stays/new?animalId=animal-1", [
    buildStay({ status: "out", careNotes: "Own food", ...EARLIER_DATES }),
  ]);

  expect(await screen.findByLabelText("Care notes")).toHaveDisplayValue("Own food");
});

test("each of a client's animals gets its own stay", async () => {
  const { listQueuedRequests } = await renderKennel("/stays/new?animalId=animal-1&boxId=box-2", []);

  await pressControl("Olive", "checkbox");
  await fillField("Care notes for Olive", "Wet food");
  await pressControl("Save");

  expect(listQueuedRequests().map(({ body }) => body)).toMatchObject([
    { animalId: "animal-1", boxId: "box-2", careNotes: "" },
    { animalId: "animal-2", boxId: "box-1", careNotes: "Wet food" },
  ]);
});

test("a rejection mentions same-day changeover when it would help", async () => {
  const leavingStay = buildStay({ plannedOut: buildMayInstant(8, "08:00") });

  await renderKennel("/stays/new?animalId=animal-2&boxId=box-1&date=2027-05-08", [leavingStay]);

  expect(await screen.findByText(/Same-day changeover/)).toBeVisible();
});

test("enabling same-day changeover from the rejection lets the stay be saved", async () => {
  const leavingStay = buildStay({ plannedOut: buildMayInstant(8, "08:00") });
  await renderKennel("/stays/new?animalId=animal-2&boxId=box-1&date=2027-05-08", [leavingStay]);

  await pressControl("Turn it on");

  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("a missing emergency contact links to the client's editor", async () => {
  await renderKennel("/stays/stay-1", [buildStay()]);

  await pressControl("Add an emergency contact");

  expect(screen).toHavePathname("/clients/client-1/edit");
});

test.each([
  ["Extend stay", "+2 nights", { plannedOut: buildMayInstant(10, "10:00") }],
  ["Move box", "Box 2", { boxId: "box-2" }],
])("%s sends only the changed field", async (action, option, expectedFields) => {
  const { listQueuedRequests } = await renderKennel("/stays/stay-1", [buildStay({ status: "in" })]);

  await pressControl("More actions");
  await pressControl(action);
  await pressControl(option, "radio");
  await pressControl("Save");

  expect(listQueuedRequests()[0].body).toEqual({ ...expectedFields, baseValues: {} });
});

test("choosing another client's box names its guest", async () => {
  await renderKennel("/stays/new?animalId=animal-2", [buildStay({ clientId: "client-2" })], {
    boxes: [buildBox({ capacity: 2 })],
  });

  await pressControl("Choose a box for Olive");
  await pressControl("Box 1", "radio");

  expect(await screen.findByText("Biscuit has Box 1 for 4 May – 8 May")).toBeVisible();
});

test("an extension into a full box offers the other boxes", async () => {
  const nextStay = buildStay({
    id: "stay-2",
    animalId: "animal-2",
    plannedIn: buildMayInstant(9, "09:00"),
    plannedOut: buildMayInstant(12, "09:00"),
  });
  const { listQueuedRequests } = await renderKennel("/stays/stay-1", [
    buildStay({ status: "in" }),
    nextStay,
  ]);

  await pressControl("More actions");
  await pressControl("Extend stay");
  await pressControl("+2 nights", "radio");
  await pressControl("Box 2", "radio");
  await pressControl("Save");

  expect(listQueuedRequests()[0].body).toMatchObject({
    boxId: "box-2",
    plannedOut: buildMayInstant(10, "10:00"),
  });
});

test("a gap in the planner starts a stay in that box on that date", async () => {
  await renderKennel("/boxes?view=planner", [buildStay()]);

  await pressControl("New stay in Box 2 on Thu 6 May");

  expect(screen).toHaveSearchParams({ boxId: "box-2", date: "2027-05-06" });
});

test("a bar in the planner can be moved to another box", async () => {
  const { listQueuedRequests } = await renderKennel("/boxes?view=planner", [buildStay()]);

  await pressControl(/^Biscuit Clarke/);
  await pressControl("Move box");
  await pressControl("Box 2", "radio");
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([{ body: { boxId: "box-2" } }]);
});

test("Add a groom opens a booking on the departure date", async () => {
  await renderKennel("/stays/stay-1", [buildStay()]);

  await pressControl(/^Add a groom/);

  expect(screen.getSearchParams()).toMatchObject({ animalId: "animal-1", date: "2027-05-08" });
});

test("a new stay with Add a groom continues to a booking on its departure date", async () => {
  await renderKennel("/stays/new?animalId=animal-1", []);

  await pressControl("Add a groom", "switch");
  await pressControl("Save");

  expect(screen).toHavePathname("/calendar/appointments/new");
  expect(screen.getSearchParams()).toMatchObject({ date: "2027-05-05" });
});

test("the calendar marks a boarder's appointment", async () => {
  await renderKennel("/calendar", [buildStay({ status: "in" })], {
    appointments: [buildAppointment()],
  });

  expect(await screen.findByRole("button", { name: /^Biscuit, .*Boarding/ })).toBeVisible();
});

test("a vaccination can be required for one species", async () => {
  const { listQueuedRequests } = await renderKennel("/settings/boxes/vaccinations", []);

  await pressControl("Kennel cough", "checkbox");

  expect(listQueuedRequests()[0].body.requiredVaccinations).toEqual([
    { species: "dog", name: "Kennel cough" },
  ]);
});

test("a capacity below the box's occupancy is rejected", async () => {
  const stays = [buildStay(), buildStay({ id: "stay-2", animalId: "animal-2" })];
  await renderKennel("/settings/boxes/box-1/edit", stays, { boxes: [buildBox({ capacity: 2 })] });

  await fillField("Capacity", "1");
  await pressControl("Save");

  expect(screen.getByText("Its current stays need a capacity of 2.")).toBeVisible();
});

test("the register cannot be downloaded offline", async () => {
  await renderKennel("/register", []);

  expect(await screen.findByRole("button", { name: "Download and share" })).toBeDisabled();
});

test("a member who may not see animals still sees the stay's dates", async () => {
  const memberships = [buildMembership({ role: "operator", permissions: ["boarding"] })];

  await renderApp("/stays/stay-1", {
    records: { memberships, boxes: [buildBox()], stays: [buildStay()] },
  });

  expect(await screen.findByText("Sat 8 May")).toBeVisible();
});

test("a diary entry is shared with its photo", async () => {
  const { services } = await renderKennel("/stays/stay-1", [buildStay({ status: "in" })]);
  services.pickMedia.mockResolvedValueOnce([services.addPickedFile("walk.jpg")]);
  await pressControl("Add entry");
  await fillField("What happened", "Found a puddle");
  await pressControl("Add photo");
  await pressControl("Take photo");
  await pressControl("Save");

  await pressControl("Share entry");

  expect(services.shareFile.mock.lastCall).toMatchObject([
    { mimeType: "image/jpeg" },
    expect.stringContaining("Found a puddle"),
  ]);
});

test("the last stay's medicine is saved unconfirmed by default", async () => {
  const { listQueuedRequests } = await renderKennel("/stays/new?animalId=animal-1", [
    buildStay({ status: "out", careLines: [buildMedicineLine()], ...EARLIER_DATES }),
  ]);

  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { body: { careLines: [{ name: "Insulin", confirmedAt: null }] } },
  ]);
});

test("a medicine is added to a stay", async () => {
  const { listQueuedRequests } = await renderKennel("/stays/stay-1/care", [buildStay()]);

  await pressControl("Add medicine");
  await fillField("Medicine", "Insulin");
  await fillField("Dose", "4 IU");
  await pressControl("Evening", "checkbox");
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { body: { careLines: [{ name: "Insulin", directions: "4 IU", rounds: ["evening"] }] } },
  ]);
});

test("a dose from yesterday is recorded for its own round", async () => {
  const careLines = [buildMedicineLine({ rounds: ["evening"] })];
  const { listQueuedRequests } = await renderKennel("/stays/stay-1", [
    buildStay({ status: "in", plannedIn: buildMayInstant(2, "09:00"), careLines }),
  ]);

  await pressControl("Was given: Insulin to Biscuit");

  expect(listQueuedRequests()).toMatchObject([
    { body: { roundResult: { date: "2027-05-03", round: "evening", outcome: "given" } } },
  ]);
});

test("a medicine without a dose is rejected", async () => {
  await renderKennel("/stays/stay-1/care", [buildStay({ careLines: [buildMedicineLine()] })]);

  await fillField("Dose", "");
  await pressControl("Save");

  expect(await screen.findByText("Enter the dose.")).toBeVisible();
});
