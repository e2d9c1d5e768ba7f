import { listOfferedCareLines } from "../../../src/domains/boarding/selectors/careLines";
import { listCheckInWarnings } from "../../../src/domains/boarding/selectors/checkInWarnings";
import { buildUpdateMutation } from "../../../src/offline/queue/mutationBuilders";
import {
  buildBoardingCache,
  buildCheckedInStay,
  buildFoodLine,
  buildMayInstant,
  buildMedicineLine,
  buildStay,
} from "../../support/boardingRecords";
import { buildMedicine } from "../../support/healthRecords";
import { buildCache } from "../../support/records";

const SCHEDULE = { kind: "boarding", arrivalDate: "2027-05-20" };
const FOOD = buildFoodLine();
const MEDICINE = buildMedicineLine();
const UNCONFIRMED_MEDICINE = buildMedicineLine({ confirmedAt: null });

test("the last stay's medicine is offered unconfirmed", () => {
  const cache = buildBoardingCache([buildStay({ status: "out", careLines: [FOOD, MEDICINE] })]);

  expect(listOfferedCareLines(cache, "animal-1", SCHEDULE)).toEqual([FOOD, UNCONFIRMED_MEDICINE]);
});

test("a later reservation does not hide the last attended stay's medicine", () => {
  const cache = buildBoardingCache([
    buildStay({ status: "out", careLines: [MEDICINE] }),
    buildStay({ id: "stay-2", plannedIn: buildMayInstant(28, "09:00") }),
  ]);

  expect(listOfferedCareLines(cache, "animal-1", SCHEDULE)).toEqual([UNCONFIRMED_MEDICINE]);
});

test.each([
  ["after", 10, { directions: "6 IU", rounds: [] }],
  ["before", 1, { directions: "4 IU", rounds: ["morning"] }],
])("the offer for a medicine prescribed %s the last confirmation", (_order, day, expectedLine) => {
  const createdAt = buildMayInstant(day, "08:00");
  const cache = buildCache({
    stays: [buildStay({ status: "out", careLines: [MEDICINE] })],
    medicines: [buildMedicine({ name: "insulin", directions: "6 IU", endsOn: null, createdAt })],
  });

  expect(listOfferedCareLines(cache, "animal-1", SCHEDULE)).toMatchObject([
    { ...expectedLine, confirmedAt: null },
  ]);
});

test("a boarder's food is not offered for daycare", () => {
  const cache = buildBoardingCache([buildStay({ status: "out", careLines: [FOOD] })]);

  expect(listOfferedCareLines(cache, "animal-1", { ...SCHEDULE, kind: "daycare" })).toEqual([]);
});

test("an unconfirmed medicine warns at check-in", () => {
  const plannedIn = buildMayInstant(5, "12:00");
  const stay = buildStay({ plannedIn, careLines: [FOOD, UNCONFIRMED_MEDICINE] });

  const warnings = listCheckInWarnings(
    buildBoardingCache([stay]),
    [stay],
    "Europe/Rome",
    Date.parse(plannedIn),
  );

  expect(warnings).toMatchObject([{ kind: "medicine", medicineName: "Insulin" }]);
});

test("an edit lists only the changed line in changedKeys", () => {
  const stay = buildCheckedInStay({ careLines: [FOOD, MEDICINE] });
  const careLines = [FOOD, buildMedicineLine({ directions: "5 IU" })];

  const { recordPatches } = buildUpdateMutation("stays", stay, { careLines });

  expect(recordPatches[0].changedKeys).toEqual({ careLines: [MEDICINE.id] });
});
