import { formatMeasureChange } from "../../../src/domains/clinical/formatters/measures";
import { measuredValueField } from "../../../src/domains/clinical/schemas/treatmentPlan";
import { getChangedKeys } from "../../../src/offline/cache/listFields";

test.each([
  ["0", 0],
  [" 38,5 ", 38.5],
  ["154°", 154],
  ["-5", -5],
  ["", null],
])("measured value %j parses to %j", (text, expected) => {
  expect(measuredValueField.parse(text)).toBe(expected);
});

test.each(["1,200", "2/5", "100000"])("measured value %j is rejected", (text) => {
  expect(measuredValueField.safeParse(text).success).toBe(false);
});

test("a change has no floating-point error", () => {
  const first = { ordinal: 2, date: "2027-05-04", value: 38.3 };

  expect(formatMeasureChange(first, { ...first, value: 38.1 }, "cm")).toBe(
    "−0.2 cm since session 2",
  );
});

test("an edit names only the measure that it changed", () => {
  const knee = { measureId: "knee", value: 140 };
  const measurements = [knee, { measureId: "lameness", value: 1 }];

  expect(getChangedKeys({ measurements: [knee] }, { measurements })).toEqual({
    measurements: ["lameness"],
  });
});
