import { findWeightAnomaly } from "../../../src/domains/records/selectors/weightAnomaly";
import { buildWeightEntry } from "../../support/healthRecords";
import { buildAnimal, buildCache } from "../../support/records";

function findAnomalyKind(previousWeightsKg, input, animalFields = {}) {
  const weightEntries = previousWeightsKg.map((weightKg, index) =>
    buildWeightEntry({ id: `entry-${index}`, measuredOn: "2027-03-01", weightKg }),
  );
  const animal = buildAnimal({ species: "dog", birthDate: "2021-01-01", ...animalFields });
  const cache = buildCache({ weightEntries });
  return findWeightAnomaly(cache, animal, { measuredOn: "2027-05-04", ...input })?.kind;
}

test.each([
  ["a missing decimal separator", 318],
  ["a misplaced decimal separator", 3.18],
  ["pounds typed as kilograms", 70],
])("%s is an anomaly", (_name, weightKg) => {
  expect(findAnomalyKind([31.2], { weightKg })).toBe("change");
});

test("a gain of a quarter is no anomaly", () => {
  expect(findAnomalyKind([31.2], { weightKg: 39 })).toBeUndefined();
});

test("a puppy's growth since birth is no anomaly", () => {
  expect(findAnomalyKind([0.4], { weightKg: 6 }, { birthDate: "2027-03-01" })).toBeUndefined();
});

test("a first weight is compared with the species' maximum", () => {
  expect(findAnomalyKind([], { weightKg: 42 }, { species: "cat" })).toBe("species");
});

test("the correction of a mistyped weight is no anomaly", () => {
  expect(findAnomalyKind([31.2, 318], { weightKg: 31.8 })).toBeUndefined();
});

test("an edited entry is not compared with itself", () => {
  expect(findAnomalyKind([318], { id: "entry-0", weightKg: 31.8 })).toBeUndefined();
});
