import { describeStaffStatus } from "../../../src/domains/scheduling/selectors/staffStatus";
import { buildMayInstant } from "../../support/boardingRecords";
import {
  buildAppointment,
  buildCache,
  buildLocation,
  buildMembership,
  buildTimeOff,
} from "../../support/records";

const location = buildLocation({
  hoursRules: [{ kind: "opening", weekday: 1, from: "09:00", to: "17:00" }],
});
const buildPeriod = (from, to) => ({
  start: buildMayInstant(4, from),
  end: buildMayInstant(4, to),
});
const appointment = buildAppointment(buildPeriod("10:00", "11:45"));

function describeStatusAt(clockTime, changes = {}) {
  const cache = buildCache({
    locations: [location],
    memberships: [buildMembership()],
    appointments: [appointment],
    ...changes,
  });
  return describeStaffStatus(cache, location, "user-1", Date.parse(buildMayInstant(4, clockTime)));
}

const buildAbsence = (from, to) => ({
  timeOff: [buildTimeOff({ staffUserId: "user-1", reason: "Dentist", ...buildPeriod(from, to) })],
});

test.each([
  ["08:00", "Free at 9:00"],
  ["09:30", "Free now"],
  ["09:50", "Free at 11:45"],
  ["10:30", "Free at 11:45"],
  ["17:00", "Closed"],
])("at %s, with an appointment from 10:00 to 11:45, the status is %j", (clockTime, expected) => {
  expect(describeStatusAt(clockTime)).toBe(expected);
});

test("a person is not free when time off follows the appointment", () => {
  expect(describeStatusAt("10:30", buildAbsence("11:45", "18:00"))).toBe("Off from 11:45");
});

test("a person is free after time off that ends before closing", () => {
  expect(describeStatusAt("10:30", buildAbsence("11:45", "13:00"))).toBe("Free at 13:00");
});

test("during time off the status is its reason", () => {
  expect(describeStatusAt("12:00", buildAbsence("11:45", "13:00"))).toBe("Dentist");
});

test("a person who is booked until closing has no free time", () => {
  const appointments = [buildAppointment(buildPeriod("10:00", "17:00"))];

  expect(describeStatusAt("10:30", { appointments })).toBe("No free time");
});

test("a no-show holds its time", () => {
  const appointments = [{ ...appointment, status: "noshow" }];

  expect(describeStatusAt("10:30", { appointments })).toBe("No-show until 11:45");
});
