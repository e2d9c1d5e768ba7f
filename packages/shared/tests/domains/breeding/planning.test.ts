import { listBreedingEvents } from "../../../src/domains/breeding/selectors/events";
import { listSharedAncestors } from "../../../src/domains/breeding/selectors/pedigree";
import { listHealthRecords } from "../../../src/domains/records/selectors/health";
import { buildLitter, buildOwnAnimal } from "../../support/breeding";
import { buildCache, buildRecord } from "../../support/records";

const records = {
  animals: [buildOwnAnimal("Willow")],
  litters: [buildLitter(), buildLitter({ id: "litter-2", bornOn: null, dueOn: "2027-12-01" })],
  healthRecords: ["2026-01-01", "2026-07-20"].map((givenOn) =>
    buildRecord({ id: givenOn, animalId: "willow", kind: "heat", name: "Heat", givenOn }),
  ),
};

test.each([
  ["2026-07-20", "heat"],
  ["2027-02-05", "expectedHeat"],
  ["2027-06-26", "leaving"],
  ["2027-12-01", "due"],
])("the calendar's event on %s is %s", (date, kind) => {
  expect(listBreedingEvents(buildCache(records), date)).toMatchObject([{ kind }]);
});

test("a heat is not listed as a dose", () => {
  expect(listHealthRecords(buildCache(records), "willow")).toEqual([]);
});

test.each([
  ["a father and his daughter", "oak", ["Oak"]],
  ["half-siblings", "elm", ["Elm"]],
  ["unrelated animals", null, []],
])("the shared ancestors of %s are the nearest ones", (_description, sireId, expectedNames) => {
  const cache = buildCache({
    animals: [
      buildOwnAnimal("Elm"),
      buildOwnAnimal("Oak", { sireId: "elm" }),
      buildOwnAnimal("Fern", { sireId }),
    ],
  });

  const ancestors = listSharedAncestors(
    cache,
    cache.getRecord("animals", "fern"),
    cache.getRecord("animals", "oak"),
  );

  expect(ancestors.map(({ name }) => name)).toEqual(expectedNames);
});
