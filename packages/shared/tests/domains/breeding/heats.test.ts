import { estimateNextHeat } from "../../../src/domains/breeding/selectors/heats";
import { listHealthRecords } from "../../../src/domains/records/selectors/health";
import { buildHeat, buildOwnAnimal } from "../../support/breeding";
import { buildCache } from "../../support/records";

test.each([
  ["dog", ["2026-01-01", "2026-01-02"], undefined],
  ["dog", ["2026-01-01", "2026-07-20", "2026-08-02"], "2027-02-05"],
  ["cat", ["2026-01-01", "2026-01-19"], "2026-02-06"],
])("after a %s's heats on %j, the estimate is %s", (species, dates, expectedDate) => {
  const cache = buildCache({ healthRecords: dates.map(buildHeat) });

  expect(estimateNextHeat(cache, buildOwnAnimal("Willow", { species }))?.date).toBe(expectedDate);
});

test("a heat is not listed as a dose", () => {
  const cache = buildCache({ healthRecords: [buildHeat("2026-01-01")] });

  expect(listHealthRecords(cache, "willow")).toEqual([]);
});
