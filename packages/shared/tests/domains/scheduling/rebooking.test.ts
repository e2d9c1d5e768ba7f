import { findDueRebooking } from "../../../src/domains/scheduling/selectors/rebooking";
import { DAY_MS, formatInstant } from "../../../src/time/time";
import {
  buildAnimal,
  buildAppointment,
  buildCache,
  buildOrganisation,
} from "../../support/records";

const NOW_MS = Date.parse("2027-05-04T08:00:00Z");

function buildVisit(weekOffset, status = "done") {
  const startMs = NOW_MS + weekOffset * 7 * DAY_MS;
  const period = { start: formatInstant(startMs), end: formatInstant(startMs + 3_600_000) };
  return buildAppointment({ id: `visit-${weekOffset}`, status, ...period });
}

function isDue(appointments, { modules = ["grooming"], animal = buildAnimal() } = {}) {
  const cache = buildCache({ organisations: [buildOrganisation({ modules })], appointments });
  return findDueRebooking(cache, [animal], NOW_MS) !== undefined;
}

const overdueVisits = [buildVisit(-13), buildVisit(-9), buildVisit(-5)];

test("an animal is due after its usual interval", () => {
  expect(isDue(overdueVisits)).toBe(true);
});

test("an animal is not due within its usual interval", () => {
  expect(isDue([buildVisit(-22), buildVisit(-10)])).toBe(false);
});

test("one long interval does not change the usual one", () => {
  expect(isDue([buildVisit(-50), ...overdueVisits])).toBe(true);
});

test("an animal with a future appointment is not due", () => {
  expect(isDue([...overdueVisits, buildVisit(2, "booked")])).toBe(false);
});

test.each(["cancelled", "noshow"])("an appointment with status %s is not a visit", (status) => {
  expect(isDue([...overdueVisits, buildVisit(-1, status)])).toBe(true);
});

test.each([
  ["grooming", true],
  ["clinic", false],
])("nine weeks after a single %s visit, isDue is %j", (module, expected) => {
  expect(isDue([buildVisit(-9)], { modules: [module] })).toBe(expected);
});

test("a deceased animal is not due", () => {
  expect(isDue(overdueVisits, { animal: buildAnimal({ deceasedOn: "2027-05-01" }) })).toBe(false);
});

test("a new booking ends the due state in the same cache", () => {
  const cache = buildCache({ appointments: overdueVisits });
  findDueRebooking(cache, [buildAnimal()], NOW_MS);

  cache.mergeServerRecords([{ collection: "appointments", record: buildVisit(2, "booked") }]);

  expect(findDueRebooking(cache, [buildAnimal()], NOW_MS)).toBeUndefined();
});
