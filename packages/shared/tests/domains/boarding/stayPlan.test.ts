import { formatDateRuns } from "../../../src/domains/boarding/formatters/stays";
import {
  findStayDateError,
  getNewStayInput,
  getStayInput,
  listStayPeriods,
} from "../../../src/domains/boarding/schemas/stay";
import { planGuestStays } from "../../../src/domains/boarding/selectors/stayPlan";
import { listLapsingVaccinations } from "../../../src/domains/boarding/selectors/stays";
import { buildBox, buildStay } from "../../support/boardingRecords";
import { buildCache, buildLocation, buildRecord } from "../../support/records";

const TIMEZONE = "Europe/Rome";
const SECOND_BOX = buildBox({ id: "box-2", name: "Box 2" });

const buildSchedule = (fields = {}) => ({
  ...getNewStayInput("2027-05-08"),
  animalIds: ["animal-2"],
  ...fields,
});
const listBoxIds = (plans) => plans.map(({ stays }) => stays[0].boxId);
const buildVaccination = (givenOn, nextDueOn) =>
  buildRecord({
    id: givenOn,
    animalId: "animal-1",
    kind: "vaccination",
    name: "Rabies",
    givenOn,
    nextDueOn,
  });

function planStays(records, fields = {}) {
  const context = { location: buildLocation(), nowMs: Date.parse("2027-05-01") };
  return planGuestStays(buildCache(records), buildSchedule(fields), context);
}

test("the first box that is free for the whole stay is suggested", () => {
  expect(listBoxIds(planStays({ boxes: [buildBox(), SECOND_BOX], stays: [buildStay()] }))).toEqual([
    "box-2",
  ]);
});

test("the animal's previous box is preferred", () => {
  const stays = [buildStay({ animalId: "animal-2", boxId: "box-2", status: "out" })];

  expect(listBoxIds(planStays({ boxes: [buildBox(), SECOND_BOX], stays }))).toEqual(["box-2"]);
});

test.each([
  [2, ["box-1", "box-1"]],
  [1, ["box-1", "box-2"]],
])("two animals share a box of capacity %i only if both fit", (capacity, expectedBoxIds) => {
  const plans = planStays(
    { boxes: [buildBox({ capacity }), SECOND_BOX] },
    { animalIds: ["animal-1", "animal-2"] },
  );

  expect(listBoxIds(plans)).toEqual(expectedBoxIds);
});

test.each([
  ["15:00", true],
  ["09:00", false],
])(
  "arriving at %s when a guest leaves at 10:00 gives needsChangeover=%s",
  (arrivalTime, expected) => {
    const [plan] = planStays({ boxes: [buildBox()], stays: [buildStay()] }, { arrivalTime });

    expect(plan.availability.needsChangeover).toBe(expected);
  },
);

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
  ["2027-05-07", 1],
  ["2027-05-08", 0],
])(
  "a vaccination due on %s gives %i warnings for a departure on 8 May",
  (nextDueOn, expectedCount) => {
    const cache = buildCache({ healthRecords: [buildVaccination("2026-05-07", nextDueOn)] });

    expect(listLapsingVaccinations(cache, "animal-1", "2027-05-08")).toHaveLength(expectedCount);
  },
);

test("a renewed vaccination gives no warning", () => {
  const healthRecords = [
    buildVaccination("2026-05-01", "2027-05-01"),
    buildVaccination("2027-04-20", "2028-04-20"),
  ];

  expect(listLapsingVaccinations(buildCache({ healthRecords }), "animal-1", "2027-05-08")).toEqual(
    [],
  );
});

test("consecutive full dates are formatted as a range", () => {
  expect(
    formatDateRuns(["2027-05-05", "2027-05-06", "2027-05-07", "2027-05-12"], "2027-05-01"),
  ).toBe("5 May – 7 May, 12 May");
});
