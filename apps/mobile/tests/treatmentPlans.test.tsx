import { listCacheEntries } from "@faunaday/shared/offline/cache/RecordCache";
import { buildPlan, buildSession } from "@faunaday/shared/testing/clinicalRecords";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
} from "@faunaday/shared/testing/records";
import { range } from "es-toolkit";
import { act, screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

const records = {
  clients: [buildClient()],
  animals: [buildAnimal()],
  appointments: [buildAppointment()],
  treatmentPlans: [buildPlan({ plannedSessions: 4 })],
  sessions: [buildSession({ appointmentId: "appointment-1" })],
};

test("marking the last session done completes the plan offline", async () => {
  await renderApp("/treatment-plans/plan-1", {
    records: { ...records, treatmentPlans: [buildPlan({ plannedSessions: 1 })] },
  });

  await pressControl("Finish session 1");

  expect(screen.getByText("Completed")).toBeVisible();
});

test("marking a future session done requires confirmation", async () => {
  await renderApp("/treatment-plans/plan-1", {
    records: { ...records, sessions: [buildSession({ date: "2027-05-11" })] },
  });

  await pressControl("Finish session 1");

  expect(await screen.findByText("Mark done anyway")).toBeOnTheScreen();
});

test("a series continues the last booking for the sessions without a date", async () => {
  const { listQueuedRequests } = await renderApp("/treatment-plans/plan-1/schedule", { records });
  await pressControl("Fri", "checkbox");

  await pressControl("Book 3 sessions");

  const bookings = listQueuedRequests().filter(({ path }) => path === "/appointments");
  expect(bookings.map(({ body }) => body.start)).toEqual([
    "2027-05-11T08:00:00Z",
    "2027-05-14T08:00:00Z",
    "2027-05-18T08:00:00Z",
  ]);
});

test("a person who works alone sees no staff picker", async () => {
  await renderApp("/treatment-plans/plan-1/schedule", { records });

  expect(await screen.findByLabelText("Place")).toBeVisible();
  expect(screen.queryByLabelText("Staff member")).toBeNull();
});

test("an operator cannot book a series with an overlap", async () => {
  const otherAppointment = buildAppointment({
    id: "appointment-2",
    start: "2027-05-18T08:00:00Z",
    end: "2027-05-18T09:00:00Z",
  });
  await renderApp("/treatment-plans/plan-1/schedule", {
    records: {
      ...records,
      appointments: [buildAppointment(), otherAppointment],
      memberships: [buildMembership({ role: "operator", permissions: ["calendar", "physio"] })],
    },
  });

  expect(await screen.findByText("1 of 3 dates needs a look")).toBeVisible();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("stopping a plan cancels its upcoming appointments", async () => {
  const { listQueuedRequests } = await renderApp("/treatment-plans/plan-1", { records });
  await pressControl("More actions");
  await pressControl("Stop plan");

  await pressControl("Stop");

  expect(listQueuedRequests()).toMatchObject([
    { path: "/treatment-plans/plan-1", body: { status: "stopped" } },
    { path: "/appointments/appointment-1", body: { status: "cancelled" } },
  ]);
});

test("Show more expands an animal's plans in place", async () => {
  const treatmentPlans = range(6).map((index) =>
    buildPlan({ id: `plan-${index}`, goal: `Goal ${index}` }),
  );
  await renderApp("/animals/animal-1", { records: { ...records, treatmentPlans, sessions: [] } });

  await pressControl("Show 2 more");

  expect(screen.getAllByText(/^Goal \d$/)).toHaveLength(6);
});

test("a plan that was stopped on another device offers to cancel its bookings", async () => {
  const { listQueuedRequests } = await renderApp("/treatment-plans/plan-1", {
    records: { ...records, treatmentPlans: [buildPlan({ status: "stopped" })] },
  });
  await pressControl("Cancel the booking");

  await pressControl("Cancel bookings");

  expect(listQueuedRequests()).toMatchObject([
    { path: "/appointments/appointment-1", body: { status: "cancelled" } },
  ]);
});

test("Share starts on the document without session notes", async () => {
  await renderApp("/treatment-plans/plan-1", { records });

  await pressControl("Share plan");

  expect(await screen.findByText(/No session notes/)).toBeOnTheScreen();
});

test("emailing the session notes to the owner requires confirmation", async () => {
  await renderApp("/treatment-plans/plan-1", {
    records: { ...records, clients: [buildClient({ email: "hannah@example.org" })] },
  });
  await pressControl("Share plan");
  await pressControl("For the vet", "radio");

  await pressControl(/^Email to owner/);

  expect(await screen.findByText(/This is the vet’s version/)).toBeOnTheScreen();
});

test("a booking that predates the plan can be added to it", async () => {
  const { listQueuedRequests } = await renderApp("/treatment-plans/plan-1", {
    records: { ...records, sessions: [] },
  });

  await pressControl(/to this plan$/);

  expect(listQueuedRequests()).toMatchObject([
    { path: "/sessions", body: { planId: "plan-1", appointmentId: "appointment-1" } },
  ]);
});

describe("Book again", () => {
  const url = "/calendar/appointments/new?copyOfId=appointment-1&date=2027-05-11";

  test("joins the animal's active plan", async () => {
    const { listQueuedRequests } = await renderApp(url, { records });

    await pressControl("Save");

    const [booking, session] = listQueuedRequests();
    expect(session.body).toMatchObject({ planId: "plan-1", appointmentId: booking.body.id });
  });

  test("adds no session with the switch off", async () => {
    const { listQueuedRequests } = await renderApp(url, { records });
    await pressControl(/Part of the treatment plan/, "switch");

    await pressControl("Save");

    expect(listQueuedRequests()).toMatchObject([{ path: "/appointments" }]);
  });
});

describe("a session", () => {
  const measuredRecords = {
    ...records,
    treatmentPlans: [
      buildPlan({ plannedSessions: 4, measures: [{ measureId: "knee", name: "Knee", unit: "°" }] }),
    ],
    sessions: [
      ...records.sessions,
      buildSession({
        id: "session-0",
        date: "2027-04-27",
        done: true,
        notes: "Treadmill",
        measurements: [{ measureId: "knee", value: 132 }],
      }),
    ],
  };

  test("charts a measure as it is typed", async () => {
    await renderApp("/sessions/session-1/edit", { records: measuredRecords });

    await fillField("Knee", "154");

    expect(screen.getByText("+22° since session 1")).toBeVisible();
  });

  test("shows a colleague's notes that arrive after its first save", async () => {
    const { workspace } = await renderApp("/sessions/session-1/edit", { records: measuredRecords });
    await fillField("Knee", "154");
    await pressControl("Add video or photo");

    const sessions = [{ ...records.sessions[0], notes: "Laser, 5 min", syncVersion: 2 }];
    await act(async () => workspace.cache.mergeServerRecords(listCacheEntries({ sessions })));

    expect(screen.getByDisplayValue("Laser, 5 min", { includeHiddenElements: true })).toBeTruthy();
  });

  test("is created once when finishing closes its screen", async () => {
    const { listQueuedRequests } = await renderApp("/sessions/new?planId=plan-1", { records });
    await fillField("Notes", "Treadmill");

    await pressControl("Finish session");

    expect(listQueuedRequests().filter(({ method }) => method === "POST")).toHaveLength(1);
  });

  test("saves its measures before its appointment is finished", async () => {
    const { listQueuedRequests } = await renderApp("/sessions/session-1/edit", {
      records: measuredRecords,
    });
    await fillField("Knee", "154,5");

    await pressControl("Finish session");

    expect(listQueuedRequests()).toMatchObject([
      {
        path: "/sessions/session-1",
        body: { measurements: [{ measureId: "knee", value: 154.5 }] },
      },
      { path: "/appointments/appointment-1", body: { status: "done" } },
    ]);
  });
});
