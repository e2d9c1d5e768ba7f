import { buildMayInstant, buildStay } from "@faunaday/shared/testing/boardingRecords";
import { buildAppointment } from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { pressControl, receiveRecords } from "./support/renderApp";
import { renderKennel } from "./support/renderKennel";

const buildDaycare = (day, fields = {}) =>
  buildStay({
    id: `stay-${day}`,
    kind: "daycare",
    plannedIn: buildMayInstant(day, "08:00"),
    plannedOut: buildMayInstant(day, "17:00"),
    ...fields,
  });
const listPaths = (requests) => requests.map(({ path }) => path);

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

  expect(screen.getByText("Check in Biscuit?")).toBeVisible();
});

test("a declined check-out queues nothing", async () => {
  const { listQueuedRequests } = await renderKennel("/stays/stay-1", [buildStay({ status: "in" })]);

  await pressControl("Check out");
  await pressControl("Not now");

  expect(listQueuedRequests()).toEqual([]);
});

test("one tap checks in a household", async () => {
  const { listQueuedRequests } = await renderKennel("/", [
    buildStay(),
    buildStay({ id: "stay-2", animalId: "animal-2", boxId: "box-2" }),
  ]);

  await pressControl("Check in Biscuit, Olive");

  expect(listPaths(listQueuedRequests())).toEqual([
    "/stays/stay-1/check-in",
    "/stays/stay-2/check-in",
  ]);
});

test("Undo removes a check-out from the queue", async () => {
  const { listQueuedRequests } = await renderKennel("/stays/stay-4", [
    buildDaycare(4, { status: "in" }),
  ]);

  await pressControl("Check out");
  await pressControl("Undo");

  expect(listQueuedRequests()).toEqual([]);
});

test("a check-out warns of an appointment that is not done", async () => {
  await renderKennel("/stays/stay-4", [buildDaycare(4, { status: "in" })], {
    appointments: [buildAppointment()],
  });

  await pressControl("Check out");

  expect(screen.getByText(/^Biscuit’s appointment isn’t done yet/)).toBeVisible();
});

test("yesterday's no-show can be cancelled from Home", async () => {
  const { listQueuedRequests } = await renderKennel("/", [buildDaycare(3)]);

  await pressControl("Resolve Biscuit’s stay");
  await pressControl("Cancel stay");

  expect(listPaths(listQueuedRequests())).toEqual(["/stays/stay-3/cancel"]);
});

test("cancelling a series keeps its earlier days", async () => {
  const stays = [4, 11, 18].map((day) => buildDaycare(day, { seriesId: "series-1" }));
  const { listQueuedRequests } = await renderKennel("/stays/stay-11", stays);

  await pressControl("More actions");
  await pressControl(/^Cancel this and later days/);
  await pressControl("Cancel 2 days");

  expect(listPaths(listQueuedRequests())).toEqual([
    "/stays/stay-11/cancel",
    "/stays/stay-18/cancel",
  ]);
});

test("an open correction form shows a check-out from another device", async () => {
  const { workspace } = await renderKennel("/stays/stay-1/correction", [
    buildStay({ status: "in" }),
  ]);
  await screen.findByLabelText("Reason");
  const stay = buildStay({
    status: "out",
    checkedOutAt: buildMayInstant(4, "09:45"),
    syncVersion: 2,
  });

  receiveRecords(workspace, { stays: [stay] });

  expect(await screen.findByText("9:45")).toBeVisible();
});
