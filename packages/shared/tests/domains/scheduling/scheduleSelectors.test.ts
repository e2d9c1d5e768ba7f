import { getStaffShortName } from "../../../src/domains/identity/selectors/staff";
import { listAppointmentsInInterval } from "../../../src/domains/scheduling/selectors/appointments";
import { parseInterval } from "../../../src/time/intervals";
import { buildAppointment, buildCache, buildMembership } from "../../support/records";

test.each([
  ["its first day", "2027-05-04T00:00:00Z", "2027-05-05T00:00:00Z"],
  ["its second day", "2027-05-05T00:00:00Z", "2027-05-06T00:00:00Z"],
  ["both days", "2027-05-03T00:00:00Z", "2027-05-07T00:00:00Z"],
])("an appointment across UTC midnight is listed once for %s", (_name, start, end) => {
  const cache = buildCache({
    appointments: [
      buildAppointment({ start: "2027-05-04T23:30:00Z", end: "2027-05-05T00:30:00Z" }),
    ],
  });

  expect(listAppointmentsInInterval(cache, parseInterval({ start, end }))).toHaveLength(1);
});

test("the appointments of several days are in order of start", () => {
  const cache = buildCache({
    appointments: [
      buildAppointment({ id: "third", start: "2027-05-05T00:00:00Z", end: "2027-05-05T01:00:00Z" }),
      buildAppointment({
        id: "second",
        start: "2027-05-04T23:00:00Z",
        end: "2027-05-04T23:30:00Z",
      }),
      buildAppointment({ id: "first", start: "2027-05-04T22:00:00Z", end: "2027-05-05T02:00:00Z" }),
    ],
  });
  const interval = parseInterval({ start: "2027-05-04T00:00:00Z", end: "2027-05-06T00:00:00Z" });

  const ids = listAppointmentsInInterval(cache, interval).map(({ id }) => id);

  expect(ids).toEqual(["first", "second", "third"]);
});

test.each([
  ["Tom Reed", "Maya"],
  ["Maya Reed", "Maya Ortiz"],
])("given a member named %s, the short name of Maya Ortiz is %s", (displayName, expectedName) => {
  const colleague = buildMembership({ id: "membership-2", userId: "user-2", displayName });
  const cache = buildCache({ memberships: [buildMembership(), colleague] });

  expect(getStaffShortName(cache, "user-1")).toBe(expectedName);
});
