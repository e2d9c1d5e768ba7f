import { describeBlockingProblem } from "../../../src/domains/scheduling/formatters/scheduleProblems";
import { checkSchedules } from "../../../src/domains/scheduling/selectors/schedule";
import {
  buildAnimal,
  buildAppointment,
  buildCache,
  buildLocation,
  buildMembership,
} from "../../support/records";

const SLOT = buildAppointment({ id: "appointment-2", animalId: "animal-2" });

function describeSlot(appointments) {
  const cache = buildCache({
    locations: [buildLocation()],
    memberships: [buildMembership()],
    animals: [buildAnimal({ name: "Otis" })],
    appointments,
  });
  return describeBlockingProblem(cache, checkSchedules(cache, [SLOT]));
}

test("the blocking problem of an overlap names the other appointment", () => {
  expect(describeSlot([buildAppointment()])).toMatch(/^Maya is already booked\W+Otis, 10:00/);
});

test("a free slot has no blocking problem", () => {
  expect(describeSlot([])).toBeUndefined();
});
