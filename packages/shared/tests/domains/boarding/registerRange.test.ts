import {
  findRegisterRangeError,
  getPresetRanges,
} from "../../../src/domains/boarding/rules/registerRange";

test("last month in January is the previous December", () => {
  expect(getPresetRanges("2027-01-31").lastMonth).toEqual({ from: "2026-12-01", to: "2026-12-31" });
});

test.each([
  ["2027-12-31", "register_range_reversed"],
  ["2028-01-01", undefined],
  ["2028-12-31", undefined],
  ["2029-01-01", "register_range_too_long"],
])("a range from 2028-01-01 to %s has the error %s", (to, expectedCode) => {
  expect(findRegisterRangeError({ from: "2028-01-01", to })).toBe(expectedCode);
});
