import { buildAppointmentSession } from "../../../src/domains/clinical/actions/planSessions";
import { buildPlan, buildSession } from "../../support/clinicalRecords";
import { loadVectors } from "../../support/contracts";
import { buildAppointment, buildCache } from "../../support/records";

function getSessionId({ planId = "plan-1", appointmentId = "appointment-1", sessions = [] } = {}) {
  const cache = buildCache({ treatmentPlans: [buildPlan({ id: planId })], sessions });
  const appointment = buildAppointment({ id: appointmentId });
  return buildAppointmentSession(cache, appointment, { planId, timezone: "UTC" }).request.body.id;
}

test.each(loadVectors("session-ids.json"))("session id: $name", (vector) => {
  expect(getSessionId(vector)).toBe(vector.expected);
});

test("a repeated link has the id of the existing session", () => {
  const session = buildSession({ id: getSessionId(), appointmentId: "appointment-1" });

  expect(getSessionId({ sessions: [session] })).toBe(session.id);
});

test.each([
  ["deleted", { appointmentId: "appointment-1", deletedAt: "2027-05-04T08:00:00Z" }],
  ["unlinked", { appointmentId: null }],
])("a new link does not reuse the id of a session that was %s", (_state, fields) => {
  const session = buildSession({ id: getSessionId(), ...fields });

  expect(getSessionId({ sessions: [session] })).not.toBe(session.id);
});
