import { listFreeDays } from "../../../src/domains/scheduling/selectors/freeTimes";
import { MINUTE_MS, toClockTime } from "../../../src/time/time";
import { buildBookingRequest } from "../../support/bookingRequests";
import {
  buildAppointment,
  buildCache,
  buildLocation,
  buildMembership,
  buildTimeOff,
} from "../../support/records";

const TUESDAY = "2027-05-04";
const location = buildLocation({
  hoursRules: [1, 2, 4].flatMap((weekday) =>
    ["opening", "bookable"].map((kind) => ({ kind, weekday, from: "09:00", to: "17:00" })),
  ),
});

function queryFreeDays(changes, query = {}) {
  const defaults = {
    location,
    staffUserIds: ["user-1"],
    animalIds: [],
    durationMs: 60 * MINUTE_MS,
    firstDate: TUESDAY,
    nowMs: Date.parse("2027-05-03T07:00:00Z"),
  };
  const cache = buildCache({ locations: [location], memberships: [buildMembership()], ...changes });
  return listFreeDays(cache, { ...defaults, ...query }, 3);
}

function listFirstDayTimes(changes, query = {}) {
  return queryFreeDays(changes, query)[0].times.map(({ startMs }) =>
    toClockTime(startMs, location.timezone),
  );
}

test("each time is the start of a different gap", () => {
  const appointments = [
    buildAppointment(),
    buildAppointment({
      id: "appointment-2",
      start: "2027-05-04T13:00:00Z",
      end: "2027-05-04T14:00:00Z",
    }),
  ];

  expect(listFirstDayTimes({ appointments })).toEqual(["09:00", "11:00", "16:00"]);
});

test("an empty day offers times across the day", () => {
  expect(listFirstDayTimes({})).toEqual(["09:00", "12:00", "15:00"]);
});

test("a gap that is shorter than the duration is skipped", () => {
  const times = listFirstDayTimes(
    { appointments: [buildAppointment()] },
    { durationMs: 90 * MINUTE_MS },
  );

  expect(times).not.toContain("09:00");
});

test("closed days and time off are skipped", () => {
  const freeDays = queryFreeDays({ timeOff: [buildTimeOff()] });

  expect(freeDays.map(({ date }) => date)).toEqual(["2027-05-05", "2027-05-07", "2027-05-11"]);
});

test("times stay within working hours", () => {
  const memberships = [
    buildMembership({ workingHours: [{ weekday: 1, from: "13:00", to: "15:00" }] }),
  ];

  expect(listFirstDayTimes({ memberships })).toEqual(["13:00"]);
});

test("past times are omitted", () => {
  expect(listFirstDayTimes({}, { nowMs: Date.parse("2027-05-04T12:05:00Z") })).toEqual(["14:15"]);
});

test.each([
  [
    "a no-show",
    { appointments: [buildAppointment({ status: "noshow", start: "2027-05-04T07:00:00Z" })] },
  ],
  [
    "a waiting request",
    { bookingRequests: [buildBookingRequest({ start: "2027-05-04T07:00:00Z" })] },
  ],
])("%s holds its time", (_name, changes) => {
  expect(listFirstDayTimes(changes)).not.toContain("09:00");
});

test("for several people, a time names the first who is free", () => {
  const [{ times }] = queryFreeDays(
    { timeOff: [buildTimeOff()] },
    { staffUserIds: ["user-1", "user-2"] },
  );

  expect(times[0].staffUserId).toBe("user-2");
});
