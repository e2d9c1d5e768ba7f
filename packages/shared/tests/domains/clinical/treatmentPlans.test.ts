import {
  buildSessionDeletion,
  buildSessionUpdate,
} from "../../../src/domains/clinical/actions/planSessions";
import { buildPlanUpdate } from "../../../src/domains/clinical/actions/treatmentPlans";
import {
  calculatePlanStatus,
  listSessionDates,
} from "../../../src/domains/clinical/rules/treatmentPlans";
import {
  findPlanToJoin,
  getPlanProgress,
  listPlansWithoutNextSession,
  listPlansWithRemainingBookings,
} from "../../../src/domains/clinical/selectors/treatmentPlans";
import { buildStatusChange } from "../../../src/domains/workflows/actions/appointmentStatus";
import { buildPlan, buildSession } from "../../support/clinicalRecords";
import { loadVectors } from "../../support/contracts";
import {
  applyMutations,
  buildAnimal,
  buildAppointment,
  buildCache,
  buildLocation,
} from "../../support/records";

const linkedSession = buildSession({ appointmentId: "appointment-1" });

function buildPlanCache(records = {}) {
  return buildCache({
    locations: [buildLocation()],
    animals: [buildAnimal()],
    appointments: [buildAppointment()],
    treatmentPlans: [buildPlan({ plannedSessions: 1 })],
    sessions: [linkedSession],
    ...records,
  });
}

test.each(loadVectors("plan-completion.json"))("plan status: $name", (vector) => {
  expect(calculatePlanStatus(vector, vector.doneCount)).toBe(vector.expected);
});

describe("listSessionDates", () => {
  const recurrence = { firstDate: "2027-05-04", weekdays: [1], intervalWeeks: 1, sessionCount: 3 };

  test("twice a week starts on the first chosen weekday", () => {
    expect(listSessionDates({ ...recurrence, weekdays: [0, 3] })).toEqual([
      "2027-05-06",
      "2027-05-10",
      "2027-05-13",
    ]);
  });

  test("an interval skips weeks", () => {
    expect(listSessionDates({ ...recurrence, intervalWeeks: 2 })).toEqual([
      "2027-05-04",
      "2027-05-18",
      "2027-06-01",
    ]);
  });

  test("no weekday gives no dates", () => {
    expect(listSessionDates({ ...recurrence, weekdays: [] })).toEqual([]);
  });
});

describe("before a sync", () => {
  const completedPlan = buildPlan({ plannedSessions: 1, status: "completed" });
  const doneSession = { ...linkedSession, done: true };
  const doneAppointment = buildAppointment({ status: "done" });

  test("marking the last appointment done marks its session and completes the plan", () => {
    const cache = buildPlanCache();

    applyMutations(cache, buildStatusChange(cache, buildAppointment(), "done"));

    expect(cache.getRecord("sessions", "session-1").done).toBe(true);
    expect(cache.getRecord("treatmentPlans", "plan-1").status).toBe("completed");
  });

  test.each([
    ["booked", "done"],
    ["cancelled", "cancelled"],
  ])("marking a session done leaves a %s appointment %s", (status, expected) => {
    const cache = buildPlanCache({ appointments: [buildAppointment({ status })] });

    applyMutations(cache, buildSessionUpdate(cache, linkedSession, { done: true }));

    expect(cache.getRecord("appointments", "appointment-1").status).toBe(expected);
  });

  test.each([
    [
      "raising the count",
      (cache) => [buildPlanUpdate(cache, completedPlan, { plannedSessions: 2 })],
    ],
    ["unmarking a session", (cache) => buildSessionUpdate(cache, doneSession, { done: false })],
    ["deleting a session", (cache) => [buildSessionDeletion(cache, doneSession)]],
    ["undoing an appointment", (cache) => buildStatusChange(cache, doneAppointment, "booked")],
  ])("%s reactivates a completed plan", (_name, buildMutations) => {
    const cache = buildPlanCache({
      treatmentPlans: [completedPlan],
      sessions: [doneSession],
      appointments: [doneAppointment],
    });

    applyMutations(cache, buildMutations(cache));

    expect(cache.getRecord("treatmentPlans", "plan-1").status).toBe("active");
  });

  test("a session that was marked done while its form was open counts once", () => {
    const cache = buildPlanCache({ treatmentPlans: [buildPlan()], sessions: [doneSession] });

    applyMutations(cache, buildSessionUpdate(cache, linkedSession, { done: true }));

    expect(cache.getRecord("treatmentPlans", "plan-1").status).toBe("active");
  });

  test("a session shows the local date of its moved appointment", () => {
    const cache = buildPlanCache({
      appointments: [buildAppointment({ start: "2027-05-06T22:30:00Z" })],
    });

    expect(getPlanProgress(cache, buildPlan()).entries[0].date).toBe("2027-05-07");
  });
});

test("a cancelled session has no ordinal and needs rescheduling", () => {
  const cache = buildPlanCache({
    appointments: [buildAppointment({ status: "cancelled" })],
    sessions: [linkedSession, buildSession({ id: "session-2", date: "2027-05-11" })],
  });

  const { entries, unscheduledCount } = getPlanProgress(cache, buildPlan());

  expect(entries.map((entry) => entry.ordinal)).toEqual([undefined, 1]);
  expect(unscheduledCount).toBe(1);
});

test.each([
  ["a session today", {}, 0],
  ["no session", { sessions: [] }, 1],
  ["only an overdue session", { sessions: [buildSession({ date: "2027-05-03" })] }, 1],
  ["only a cancelled session", { appointments: [buildAppointment({ status: "cancelled" })] }, 1],
  ["a stopped plan", { sessions: [], treatmentPlans: [buildPlan({ status: "stopped" })] }, 0],
  ["a deceased animal", { sessions: [], animals: [buildAnimal({ deceasedOn: "2027-05-01" })] }, 0],
])("plans without a next session, given %s", (_name, records, expectedCount) => {
  expect(listPlansWithoutNextSession(buildPlanCache(records), "2027-05-04")).toHaveLength(
    expectedCount,
  );
});

test("two sessions on one date are numbered by their start times", () => {
  const cache = buildPlanCache({
    appointments: [
      buildAppointment(),
      buildAppointment({ id: "appointment-2", start: "2027-05-04T06:00:00Z" }),
    ],
    sessions: [linkedSession, buildSession({ id: "session-2", appointmentId: "appointment-2" })],
  });

  const { entries } = getPlanProgress(cache, buildPlan());

  expect(entries.map(({ session }) => session.id)).toEqual(["session-2", "session-1"]);
});

test.each([
  ["active", 0],
  ["completed", 1],
  ["stopped", 1],
])("a booked plan with status=%s is listed %i times for cancellation", (status, expectedCount) => {
  const cache = buildPlanCache({ treatmentPlans: [buildPlan({ status })] });

  expect(listPlansWithRemainingBookings(cache, Date.parse("2027-05-01"))).toHaveLength(
    expectedCount,
  );
});

test("a booking joins no stopped plan", () => {
  const cache = buildPlanCache({ treatmentPlans: [buildPlan({ status: "stopped" })] });

  expect(findPlanToJoin(cache, "animal-1", "plan-1")).toBeUndefined();
});
