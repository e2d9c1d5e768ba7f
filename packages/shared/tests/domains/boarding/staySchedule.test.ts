import {
  findStayDateError,
  getNewStayInput,
  getStayInput,
  listStayPeriods,
  moveArrival,
} from "../../../src/domains/boarding/schemas/stay";
import { buildStay } from "../../support/boardingRecords";

const TIMEZONE = "Europe/Rome";

const buildSchedule = (fields) => ({ ...getNewStayInput("2027-05-08"), ...fields });

test("repeated daycare keeps its local time across a clock change", () => {
  const schedule = buildSchedule({
    kind: "daycare",
    arrivalDate: "2027-10-26",
    isRepeating: true,
    repeatWeekdays: [1, 3],
    repeatUntil: "2027-11-02",
  });

  expect(listStayPeriods(schedule, TIMEZONE)).toEqual([
    { plannedIn: "2027-10-26T07:00:00Z", plannedOut: "2027-10-26T15:00:00Z" },
    { plannedIn: "2027-10-28T07:00:00Z", plannedOut: "2027-10-28T15:00:00Z" },
    { plannedIn: "2027-11-02T08:00:00Z", plannedOut: "2027-11-02T16:00:00Z" },
  ]);
});

test("an unchanged time keeps its seconds", () => {
  const stay = buildStay({ plannedIn: "2027-05-04T07:00:30Z" });

  expect(listStayPeriods(getStayInput(stay, TIMEZONE), TIMEZONE, stay)[0].plannedIn).toBe(
    stay.plannedIn,
  );
});

test.each([
  [{ departureDate: "2027-05-07" }, "departureDate"],
  [{ departureDate: "2028-05-09" }, "departureDate"],
  [{ kind: "daycare", departureTime: "09:00" }, "departureTime"],
  [{ kind: "daycare", isRepeating: true, repeatWeekdays: [] }, "repeatWeekdays"],
  [{ kind: "daycare", isRepeating: true, repeatUntil: "2028-01-01" }, "repeatUntil"],
])("%j is a validation error on field %s", (fields, expectedField) => {
  expect(findStayDateError(buildSchedule(fields)).field).toBe(expectedField);
});

test.each([
  [[5], [1]],
  [
    [0, 2],
    [0, 2],
  ],
])(
  "moving a repeat on weekdays %j from a Saturday to a Tuesday gives %j",
  (repeatWeekdays, expectedWeekdays) => {
    const schedule = buildSchedule({ kind: "daycare", isRepeating: true, repeatWeekdays });

    expect(moveArrival(schedule, "2027-05-11").repeatWeekdays).toEqual(expectedWeekdays);
  },
);

test.each([
  ["2027-05-03", "checkedInAt"],
  ["2027-05-09", "plannedIn"],
])("an early arrival that leaves on %s is planned from its %s", (departureDate, expectedField) => {
  const stay = buildStay({ status: "in", checkedInAt: "2027-05-02T07:00:00Z" });
  const schedule = { ...getStayInput(stay, TIMEZONE), departureDate };

  expect(listStayPeriods(schedule, TIMEZONE, stay)[0].plannedIn).toBe(stay[expectedField]);
});

test("the form keeps the planned dates of a finished stay that arrived early", () => {
  const period = { plannedIn: "2027-05-04T07:00:00Z", plannedOut: "2027-05-04T15:00:00Z" };
  const stay = buildStay({
    ...period,
    kind: "daycare",
    status: "out",
    checkedInAt: "2027-05-02T07:00:00Z",
  });

  expect(listStayPeriods(getStayInput(stay, TIMEZONE), TIMEZONE, stay)).toEqual([period]);
});
