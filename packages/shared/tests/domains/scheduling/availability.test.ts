import { listUnavailablePeriods } from "../../../src/domains/scheduling/selectors/availability";
import {
  listBookingsToReassign,
  listFreeColleagues,
} from "../../../src/domains/scheduling/selectors/reassignment";
import { listStaffColumns } from "../../../src/domains/scheduling/selectors/staffColumns";
import {
  buildAppointment,
  buildCache,
  buildLocation,
  buildMembership,
  buildTimeOff,
} from "../../support/records";

const TUESDAY = "2027-05-04";
const MONDAY_MS = Date.parse("2027-05-03T07:00:00Z");
const location = buildLocation();

const buildColleague = (fields) =>
  buildMembership({ id: "membership-2", userId: "user-2", ...fields });

function listLabels(workingHours, timeOff = []) {
  const cache = buildCache({
    locations: [location],
    memberships: [buildMembership({ workingHours })],
    timeOff,
  });
  return listUnavailablePeriods(cache, location, "user-1", TUESDAY).map(({ label }) => label);
}

function listColumnUserIds(changes) {
  return listStaffColumns(buildCache(changes), location, TUESDAY, "user-2").map(
    (column) => column.staffUserId,
  );
}

test("non-working hours are labelled by their position in the day", () => {
  const labels = listLabels([
    { weekday: 1, from: "10:00", to: "12:00" },
    { weekday: 1, from: "13:00", to: "15:00" },
  ]);

  expect(labels).toEqual(["Starts 10:00", "Break", "Ends 15:00"]);
});

test("a weekday without working hours is a day off", () => {
  expect(listLabels([{ weekday: 0, from: "10:00", to: "12:00" }])).toEqual(["Day off"]);
});

test("time off replaces the non-working hours that it covers", () => {
  const labels = listLabels([{ weekday: 1, from: "10:00", to: "12:00" }], [buildTimeOff()]);

  expect(labels).toEqual(["Sick"]);
});

test("a member who takes no appointments has no column", () => {
  const memberships = [buildMembership(), buildColleague({ takesAppointments: false })];

  expect(listColumnUserIds({ memberships })).toEqual(["user-1"]);
});

test("a member with an appointment on the date always has a column", () => {
  const memberships = [buildMembership(), buildColleague({ takesAppointments: false })];
  const appointments = [buildAppointment({ staffUserId: "user-2" })];

  expect(listColumnUserIds({ memberships, appointments })).toEqual(["user-2", "user-1"]);
});

test.each([
  ["a booked appointment of the absent person", {}, 1],
  ["a cancelled appointment", { status: "cancelled" }, 0],
  ["a colleague's appointment", { staffUserId: "user-2" }, 0],
])("bookings to reassign, given %s", (_name, fields, expectedCount) => {
  const cache = buildCache({ timeOff: [buildTimeOff()], appointments: [buildAppointment(fields)] });

  expect(listBookingsToReassign(cache, MONDAY_MS)).toHaveLength(expectedCount);
});

test.each([
  ["without working hours", [], 1],
  ["who starts later", [{ weekday: 1, from: "14:00", to: "18:00" }], 0],
])("free colleagues, given one %s", (_name, workingHours, expectedCount) => {
  const cache = buildCache({
    locations: [location],
    memberships: [buildMembership(), buildColleague({ workingHours })],
  });

  expect(listFreeColleagues(cache, buildAppointment())).toHaveLength(expectedCount);
});
