import {
  buildLitterWeighing,
  buildYoungUpdates,
} from "../../../src/domains/breeding/actions/litters";
import { formatAgeLabels } from "../../../src/domains/breeding/formatters/growth";
import { optionalGramsField } from "../../../src/domains/breeding/schemas/litterWeights";
import { getGrowth } from "../../../src/domains/breeding/selectors/growth";
import { listWeighingWarnings } from "../../../src/domains/breeding/selectors/weighingWarnings";
import { buildDailyWeightRecording } from "../../../src/domains/records/actions/health";
import { calculateWeightChartLayout } from "../../../src/domains/records/rules/weightChartLayout";
import { buildLitter, buildPuppy } from "../../support/breeding";
import { buildWeightEntry } from "../../support/healthRecords";
import { applyMutations, buildCache } from "../../support/records";

const BIRTH_DATE = "2027-05-01";

function buildNewbornCache() {
  return buildCache({
    animals: [buildPuppy("Red")],
    weightEntries: [
      buildWeightEntry({
        animalId: "red",
        measuredOn: BIRTH_DATE,
        weightKg: 0.41,
        isBirthWeight: true,
      }),
    ],
  });
}

function buildWeighing(cache, clockTime, grams) {
  return buildLitterWeighing(
    cache,
    { measuredOn: BIRTH_DATE, clockTime, gramsByAnimalId: { red: grams } },
    "Europe/London",
  );
}

test("a weighing on the birth date keeps the birth weight and shows the loss", () => {
  const cache = buildNewbornCache();

  applyMutations(cache, buildWeighing(cache, "20:00", 372));

  expect(getGrowth(cache, "red")).toMatchObject({ birthEntry: { weightKg: 0.41 }, gainGrams: -38 });
});

test("weighings of one date are ordered by their time", () => {
  const cache = buildNewbornCache();

  applyMutations(cache, [
    ...buildWeighing(cache, "20:00", 384),
    ...buildWeighing(cache, "08:00", 390),
  ]);

  expect(getGrowth(cache, "red").gainGrams).toBe(-6);
});

test("a corrected birth date moves the birth weight", () => {
  const cache = buildNewbornCache();

  applyMutations(cache, buildYoungUpdates(cache, buildLitter(), { bornOn: "2027-04-30" }));

  expect(getGrowth(cache, "red").birthEntry.measuredOn).toBe("2027-04-30");
});

test("a weight from the animal's form does not replace the birth weight", () => {
  const mutation = buildDailyWeightRecording(buildNewbornCache(), {
    animalId: "red",
    measuredOn: BIRTH_DATE,
    weightKg: 0.372,
  });

  expect(mutation.request.method).toBe("POST");
});

test.each([
  [BIRTH_DATE, BIRTH_DATE, ["Birth", "Day 1"]],
  [BIRTH_DATE, "2027-05-04", ["Birth", "Day 2", "Day 3", "Day 4"]],
  [BIRTH_DATE, "2027-05-22", ["Birth", "Day 8", "Day 15", "Day 22"]],
  ["2027-05-03", "2027-05-04", ["Day 3", "Day 4"]],
])("a litter's chart from %s to %s has the labels %j", (firstDate, lastDate, expected) => {
  const layout = calculateWeightChartLayout(
    [
      { measuredOn: firstDate, clockTime: "01:10", weightKg: 0.41 },
      { measuredOn: lastDate, clockTime: "19:00", weightKg: 0.5 },
    ],
    "kg",
  );

  expect(formatAgeLabels(layout, BIRTH_DATE)).toEqual(expected);
});

test.each(["0", "1,250", "1.25", "-5", "heavy", "1000000"])(
  "%s is not a weight in grams",
  (text) => {
    expect(optionalGramsField.safeParse(text).success).toBe(false);
  },
);

test.each(["380", " 380 g", "380G"])("%j is 380 grams", (text) => {
  expect(optionalGramsField.parse(text)).toBe(380);
});

test.each([
  [4150, "2027-05-02", ["Red: 4.15 kg (last time 410 g)"]],
  [41, "2027-05-02", ["Red: 41 g (last time 410 g)"]],
  [370, "2027-05-02", []],
  [6500, "2027-06-26", []],
])("the warnings for %i g on %s are %j", (grams, measuredOn, expected) => {
  const values = { measuredOn, gramsByAnimalId: { red: grams } };

  expect(listWeighingWarnings(buildNewbornCache(), values, "kg")).toEqual(expected);
});
