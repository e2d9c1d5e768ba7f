import { buildStatusChange } from "../../../src/domains/workflows/actions/appointmentStatus";
import {
  buildAnimalDeletion,
  buildClientDeletion,
  getDeletionImpact,
} from "../../../src/domains/workflows/actions/deletion";
import { buildStay } from "../../support/boardingRecords";
import { buildPlan, buildSession } from "../../support/clinicalRecords";
import { loadVectors } from "../../support/contracts";
import {
  applyMutations,
  buildAnimal,
  buildAppointment,
  buildCache,
  buildClient,
} from "../../support/records";

const DELETION_BUILDERS = { client: buildClientDeletion, animal: buildAnimalDeletion };

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-05-04T12:00:00Z") }));
afterEach(() => jest.useRealTimers());

test.each(loadVectors("deletion-cascade.json"))("deletion cascade: $name", (vector) => {
  const cache = buildCache({
    clients: [buildClient()],
    animals: [buildAnimal({ clientId: vector.isAnimalUnowned ? null : "client-1" })],
    appointments: [buildAppointment({ clientId: "client-1", ...vector.appointment })],
    stays: [buildStay({ status: vector.stayStatus })],
  });

  const { checkedInStay } = getDeletionImpact(cache, ["animal-1"]);
  if (!checkedInStay) {
    cache.setPatches(DELETION_BUILDERS[vector.target](cache, `${vector.target}-1`).recordPatches);
  }

  expect({
    errorCode: checkedInStay ? "animal_checked_in" : null,
    deleted: ["client", "animal", "appointment"].filter(
      (name) => cache.getRecord(`${name}s`, `${name}-1`).deletedAt,
    ),
    stayStatus: cache.getRecord("stays", "stay-1").status,
  }).toEqual(vector.expected);
});

test.each(loadVectors("linked-sessions.json"))("linked session: $name", (vector) => {
  const appointment = buildAppointment({ status: vector.fromStatus });
  const { plannedSessions, sessionDone } = vector;
  const status = sessionDone && plannedSessions === 1 ? "completed" : "active";
  const cache = buildCache({
    appointments: [appointment],
    treatmentPlans: [buildPlan({ plannedSessions, status })],
    sessions: [buildSession({ appointmentId: appointment.id, done: sessionDone })],
  });

  const mutations = buildStatusChange(cache, appointment, vector.toStatus);
  applyMutations(cache, mutations);

  expect({
    sessionDone: cache.getRecord("sessions", "session-1").done,
    planStatus: cache.getRecord("treatmentPlans", "plan-1").status,
  }).toEqual(vector.expected);
});
