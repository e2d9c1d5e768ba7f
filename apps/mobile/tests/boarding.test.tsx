import { buildBox, buildMayInstant, buildStay } from "@faunaday/shared/testing/boardingRecords";
import { buildAnimal, buildClient, buildMembership } from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

const EARLIER_DATES = {
  plannedIn: buildMayInstant(1, "09:00"),
  plannedOut: buildMayInstant(3, "17:00"),
};

function renderKennel(url, stays, boxes = [buildBox(), buildBox({ id: "box-2", name: "Box 2" })]) {
  const animals = [buildAnimal(), buildAnimal({ id: "animal-2", name: "Olive" })];
  return renderApp(url, { records: { clients: [buildClient()], animals, boxes, stays } });
}

test("one tap on Home queues a check-in with the time of the tap", async () => {
  const { listQueuedRequests } = await renderKennel("/", [buildStay()]);

  await pressControl("Check in Biscuit");

  expect(listQueuedRequests()).toMatchObject([
    {
      path: "/stays/stay-1/check-in",
      body: { occurredAt: expect.stringContaining("2027-05-04T07:00") },
    },
  ]);
});

test("checking in before the reserved date requires confirmation", async () => {
  await renderKennel("/stays/stay-1", [buildStay({ plannedIn: buildMayInstant(6, "09:00") })]);

  await pressControl("Check in");

  expect(screen.getByText("Check Biscuit in now?")).toBeVisible();
});

test("a declined check-out queues nothing", async () => {
  const { listQueuedRequests } = await renderKennel("/stays/stay-1", [buildStay({ status: "in" })]);

  await pressControl("Check out");
  await pressControl("Not now");

  expect(listQueuedRequests()).toEqual([]);
});

test("an occupant's accessibility label states its kind and status", async () => {
  await renderKennel("/boxes", [buildStay({ status: "in", ...EARLIER_DATES })]);

  expect(await screen.findByRole("button", { name: "Biscuit, Boarding, Overdue" })).toBeVisible();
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

test("a capacity below the box's occupancy is rejected", async () => {
  const stays = [buildStay(), buildStay({ id: "stay-2", animalId: "animal-2" })];
  await renderKennel("/settings/boxes/box-1/edit", stays, [buildBox({ capacity: 2 })]);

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
