import { buildLineWithdrawal } from "../../../src/domains/clinical/actions/reportLines";
import { listWithdrawnLines } from "../../../src/domains/clinical/selectors/reportLines";
import { buildWeightEntry } from "../../support/healthRecords";
import { buildAnimal, buildCache } from "../../support/records";

let cache;

beforeEach(() => {
  const signedEntry = buildWeightEntry({
    id: "weight-2",
    measuredOn: "2027-05-04",
    weightKg: 13,
    visitReportId: "report-1",
  });
  cache = buildCache({
    animals: [buildAnimal({ weightKg: 13 })],
    weightEntries: [buildWeightEntry({ measuredOn: "2027-01-12", weightKg: 30 }), signedEntry],
  });
  const withdrawal = { reason: "Wrong animal", authorName: "Maya Ortiz" };
  cache.setPatches(
    buildLineWithdrawal(cache, "weightEntries", signedEntry, withdrawal).recordPatches,
  );
});

test("a withdrawal restores the animal's previous weight", () => {
  expect(cache.getRecord("animals", "animal-1").weightKg).toBe(30);
});

test("the report lists a withdrawn line with its author and reason", () => {
  expect(listWithdrawnLines(cache, "report-1")).toMatchObject([
    { weightKg: 13, withdrawnByName: "Maya Ortiz", withdrawalReason: "Wrong animal" },
  ]);
});
