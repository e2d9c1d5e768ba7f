import { formatDateRuns } from "../../../src/domains/boarding/formatters/stays";
import {
  findStayDateError,
  getNewStayInput,
  getStayInput,
  listStayPeriods,
  moveArrival,
} from "../../../src/domains/boarding/schemas/stay";
import {
  countScheduleVacancies,
  planGuestStays,
} from "../../../src/domains/boarding/selectors/stayPlan";
import { buildBox, buildStay } from "../../support/boardingRecords";
import { buildAnimal, buildCache, buildLocation } from "../../support/records";

const TIMEZONE = "Europe/Rome";
const SECOND_BOX = buildBox({ id: "box-2", name: "Box 2" });
const OTHER_CLIENT_STAY = buildStay({ animalId: "animal-3", clientId: "client-2" });
const CONTEXT = { location: buildLocation(), nowMs: Date.parse("2027-05-01") };

const buildSchedule = (fields = {}) => ({
  ...getNewStayInput("2027-05-08"),
  animalIds: ["animal-2"],
  ...fields,
});
const listBoxIds = (plans) => plans.map(({ stays }) => stays[0].boxId);

function planStays(records, fields = {}) {
  const animals = [buildAnimal(), buildAnimal({ id: "animal-2" })];
  return planGuestStays(buildCache({ animals, ...records }), buildSchedule(fields), CONTEXT);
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

test("a household gets one empty box instead of free places in other clients' boxes", () => {
  const plans = planStays(
    {
      boxes: [buildBox({ capacity: 2 }), { ...SECOND_BOX, capacity: 2 }],
      stays: [OTHER_CLIENT_STAY],
    },
    { animalIds: ["animal-1", "animal-2"] },
  );

  expect(listBoxIds(plans)).toEqual(["box-2", "box-2"]);
});

test("no box is selected when only another client's box has a free place", () => {
  const [plan] = planStays({ boxes: [buildBox({ capacity: 2 })], stays: [OTHER_CLIENT_STAY] });

  expect(plan.availability.selectedBox).toBeUndefined();
});

test("a box that is shared by choice lists the other client's stay", () => {
  const [plan] = planStays(
    { boxes: [buildBox({ capacity: 2 })], stays: [OTHER_CLIENT_STAY] },
    { boxIds: { "animal-2": "box-1" } },
  );

  expect(plan.availability.selectedBox.incompatibleStays).toEqual([OTHER_CLIENT_STAY]);
});

test("vacancies count empty boxes and daycare places separately", () => {
  const yard = buildBox({ id: "yard", capacity: 20, isGroupArea: true });
  const cache = buildCache({
    boxes: [buildBox({ capacity: 2 }), SECOND_BOX, yard],
    stays: [buildStay()],
  });

  expect(countScheduleVacancies(cache, buildSchedule({ animalIds: [] }), CONTEXT)).toEqual({
    emptyBoxCount: 1,
    daycarePlaceCount: 20,
  });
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

test("consecutive full dates are formatted as a range", () => {
  expect(
    formatDateRuns(["2027-05-05", "2027-05-06", "2027-05-07", "2027-05-12"], "2027-05-01"),
  ).toBe("5 May – 7 May, 12 May");
});
