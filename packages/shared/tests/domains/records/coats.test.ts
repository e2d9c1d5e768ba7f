import { range, uniq } from "es-toolkit";

import { COATS, getCoat } from "../../../src/domains/records/rules/coats";

test.each([
  ["Black and white", "black"],
  [" WHITE/tan ", "cream"],
  ["dark chocolate", "brown"],
  ["Salt & pepper", "grey"],
  ["ginger tabby", "red"],
])("coatColor %j selects the %s coat", (coatColor, expectedCoat) => {
  expect(getCoat({ id: "animal", coatColor })).toBe(expectedCoat);
});

test("an unrecognised coatColor selects the same coat as none", () => {
  expect(getCoat({ id: "animal", coatColor: "striped" })).toBe(
    getCoat({ id: "animal", coatColor: null }),
  );
});

test("animals without a coatColor are distributed over all coats", () => {
  const coats = range(10).map((index) => getCoat({ id: `animal-${index}`, coatColor: null }));

  expect(uniq(coats)).toHaveLength(COATS.length);
});
