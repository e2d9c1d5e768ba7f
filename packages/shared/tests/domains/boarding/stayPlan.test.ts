import { getNewStayInput } from "../../../src/domains/boarding/schemas/stay";
import {
  countScheduleVacancies,
  planGuestStays,
} from "../../../src/domains/boarding/selectors/stayPlan";
import { buildBox, buildStay } from "../../support/boardingRecords";
import { buildAnimal, buildCache, buildLocation } from "../../support/records";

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
