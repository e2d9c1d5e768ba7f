import vectors from "../../../../contracts/weights.json";
import { optionalGramsField } from "../../src/domains/breeding/schemas/litterWeights";
import { resolveWeightUnit } from "../../src/domains/identity/rules/countries";
import { calculateWeightChartLayout } from "../../src/domains/records/rules/weightChartLayout";
import { createAnimalSchema, getAnimalInput } from "../../src/domains/records/schemas/animal";
import { formatWeight } from "../../src/formatters/quantities";
import { createWeightField, joinPoundsInput, WEIGHT_UNITS } from "../../src/forms/weights";
import { buildAnimal } from "../support/records";

const parsePounds = (pounds, ounces = "") =>
  createWeightField().safeParse(joinPoundsInput({ pounds, ounces }));

test.each(vectors)("$name", ({ weightKg, expected, ...organisation }) => {
  expect(formatWeight(weightKg, resolveWeightUnit(organisation))).toBe(expected);
});

test.each([
  ["1100", "", "1100 lb"],
  ["1,100", "", "1100 lb"],
  ["12,5", "", "12.5 lb"],
  ["12", "4", "12.25 lb"],
  ["12 lbs", "4 oz", "12.25 lb"],
  ["1", "3.2", "1 lb 3.2 oz"],
  ["", "13.4", "13.4 oz"],
  ["", "20", "1 lb 4 oz"],
])("pounds=%j and ounces=%j read back as %s", (pounds, ounces, expected) => {
  expect(formatWeight(parsePounds(pounds, ounces).data, "lb")).toBe(expected);
});

test.each(["0", "-3", "heavy", "11024"])(
  "pounds=%j is rejected with the limits in pounds",
  (pounds) => {
    expect(parsePounds(pounds).error.issues[0].message).toBe(
      "Enter a weight from 0.1 oz to 11023 lb.",
    );
  },
);

test.each(["31.8 kg", "31,8KG"])("text=%j is read without its unit", (text) => {
  expect(createWeightField().parse(text)).toBe(31.8);
});

test.each(WEIGHT_UNITS)("a weight shown in %s and saved again is unchanged", (unit) => {
  const animal = buildAnimal({ weightKg: 31.812345 });

  const values = createAnimalSchema("2027-05-04", animal).parse(getAnimalInput(animal, unit));

  expect(values.weightKg).toBe(31.812345);
});

test("a litter's weight can be typed in ounces", () => {
  expect(optionalGramsField.parse(joinPoundsInput({ pounds: "", ounces: "16" }))).toBeCloseTo(
    453.592,
  );
});

test.each([
  [0.38, 0.52, ["1 lb 4 oz", "1 lb 2 oz", "1 lb", "14 oz", "12 oz"]],
  [30, 33, ["75 lb", "70 lb", "65 lb"]],
])("a chart from %d to %d kg has round pounds or ounces on its axis", (minKg, maxKg, expected) => {
  const entries = [minKg, maxKg].map((weightKg) => ({ measuredOn: "2027-05-04", weightKg }));

  const { gridWeightsKg } = calculateWeightChartLayout(entries, "lb");

  expect(gridWeightsKg.map((weightKg) => formatWeight(weightKg, "lb"))).toEqual(expected);
});
