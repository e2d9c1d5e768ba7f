import {
  buildStayCreation,
  buildStayTransition,
  buildStayUpdate,
} from "@faunaday/shared/domains/boarding/actions/stays";
import { buildAppointmentCreation } from "@faunaday/shared/domains/scheduling/actions/appointments";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { buildBox, buildStay } from "@faunaday/shared/testing/boardingRecords";
import { buildReport } from "@faunaday/shared/testing/clinicalRecords";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
  buildOrganisation,
  buildTimeOff,
} from "@faunaday/shared/testing/records";
import { act, screen } from "expo-router/testing-library";

import { NOW, pressControl, renderApp } from "./support/renderApp";

const queryButton = (name) => screen.queryByRole("button", { name });

async function openRejection(code, mutations, records = {}) {
  const app = await renderApp("/", {
    records: {
      clients: [buildClient()],
      animals: [buildAnimal()],
      boxes: [buildBox()],
      ...records,
    },
  });
  const { queue } = app.workspace;
  await act(async () => {
    await queue.enqueueMutations(mutations);
    for (const mutation of queue.mutations)
      await queue.recordOutcome(mutation, { rejection: { code, message: "" } });
  });
  await pressControl("Sync: Needs attention");
  return app;
}

test("an unreadable queue entry is reported instead of a synced state", async () => {
  const { workspace } = await renderApp("/");
  act(() => workspace.queue.state.setState({ unreadableCount: 1 }));

  await pressControl("Sync: Needs attention");

  expect(screen.getByText("1 change on this device can’t be read")).toBeOnTheScreen();
  expect(screen.queryByText("Everything is synced")).toBeNull();
});

test("a rejected check-in is titled as one", async () => {
  const stay = buildStay({ animalId: "animal-1" });

  await openRejection("box_inactive", [buildStayTransition(stay.id, "in")], { stays: [stay] });

  expect(screen.getByText("Check-in · Biscuit")).toBeOnTheScreen();
});

test("a rejected report can be read and copied without the permission", async () => {
  const edit = buildUpdateMutation("visitReports", buildReport(), { therapy: "Insulin 2 IU" });

  await openRejection("permission_denied", [edit], {
    memberships: [buildMembership({ role: "operator" })],
  });

  expect(screen.getByText("Insulin 2 IU")).toBeOnTheScreen();
  expect(queryButton("Copy")).toBeOnTheScreen();
  expect(queryButton("Edit")).toBeNull();
});

test("a rejected series is one card", async () => {
  const creations = ["stay-1", "stay-2", "stay-3"].map((id) =>
    buildStayCreation(buildStay({ id, animalId: "animal-1", seriesId: "series-1" })),
  );

  await openRejection("box_capacity_exceeded", creations);

  expect(screen.getByText("New stay · Biscuit · 3 dates")).toBeOnTheScreen();
});

test("a rejected move of a guest who has left offers no editor", async () => {
  const stay = buildStay({ status: "out" });

  await openRejection(
    "box_capacity_exceeded",
    [buildStayUpdate(stay, { ...stay, boxId: "box-2" })],
    { stays: [stay] },
  );

  expect(queryButton("Edit")).toBeNull();
});

test("an animal's rejected edit names its deleted client", async () => {
  await openRejection(
    "record_deleted",
    [buildUpdateMutation("animals", buildAnimal(), { notes: "Shy" })],
    {
      clients: [buildClient({ deletedAt: NOW })],
      animals: [buildAnimal({ deletedAt: NOW })],
    },
  );

  expect(screen.getByText(/^The client Hannah Clarke was deleted/)).toBeOnTheScreen();
});

test("a booking rejected for time off names the time off", async () => {
  const appointment = buildAppointment();
  const { start, end, staffUserId } = appointment;

  await openRejection("outside_opening_hours", [buildAppointmentCreation(appointment, {})], {
    timeOff: [buildTimeOff({ start, end, staffUserId })],
  });

  expect(screen.getByText(/^Maya Ortiz has time off then/)).toBeOnTheScreen();
});

test("rejected business details reopen in their editor", async () => {
  await openRejection("invalid_input", [
    buildUpdateMutation("organisations", buildOrganisation(), { name: "Paws" }),
  ]);

  await pressControl("Edit");

  expect(await screen.findByDisplayValue("Paws")).toBeOnTheScreen();
});

test("saving the rejected move of a cancelled appointment books it again", async () => {
  const appointment = buildAppointment({ status: "cancelled" });
  const start = "2027-05-05T08:00:00Z";
  const { listQueuedRequests } = await openRejection(
    "appointment_cancelled",
    [buildUpdateMutation("appointments", appointment, { start })],
    { appointments: [appointment] },
  );
  await pressControl("Edit");

  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([{ body: { start, status: "booked" } }]);
});

test("a server error is not shown as offline", async () => {
  const { workspace } = await renderApp("/");

  act(() => workspace.coordinator.state.setState({ hasServerError: true }));

  expect(await screen.findByRole("button", { name: "Sync: Server problem" })).toBeOnTheScreen();
  expect(screen.queryByText(/Offline/)).toBeNull();
});
