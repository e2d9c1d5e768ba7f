import { listStartedAppointments } from "../../../src/domains/scheduling/selectors/nextAppointments";
import { buildMayInstant } from "../../support/boardingRecords";
import { buildAppointment, buildCache, buildLocation } from "../../support/records";

function isStartedAt(clockTime, fields = {}) {
  const location = buildLocation();
  const period = { start: buildMayInstant(4, "10:00"), end: buildMayInstant(4, "11:00") };
  const appointments = [buildAppointment({ ...period, ...fields })];
  const cache = buildCache({ locations: [location], appointments });
  const nowMs = Date.parse(buildMayInstant(4, clockTime));
  return listStartedAppointments(cache, location, nowMs).length > 0;
}

test.each([
  ["09:59", false],
  ["10:00", true],
  ["12:59", true],
  ["13:00", false],
])("at %s, an appointment without a recorded step counts as started: %s", (clockTime, expected) => {
  expect(isStartedAt(clockTime)).toBe(expected);
});

test.each(["09:50", "17:00"])("an arrival makes the appointment started at %s", (clockTime) => {
  expect(isStartedAt(clockTime, { arrivedAt: buildMayInstant(4, "09:45") })).toBe(true);
});

test.each(["done", "noshow", "cancelled"])("an appointment with status %s is omitted", (status) => {
  expect(isStartedAt("10:30", { status })).toBe(false);
});
