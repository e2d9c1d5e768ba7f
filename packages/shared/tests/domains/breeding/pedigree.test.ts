import { createParentsSchema } from "../../../src/domains/breeding/schemas/parents";
import {
  getPedigree,
  listAncestors,
  listCommonAncestors,
  listParentCandidates,
  listSharedAncestors,
} from "../../../src/domains/breeding/selectors/pedigree";
import { isOwnAncestor, isSexEligible } from "../../../src/domains/records/rules/ancestry";
import { buildOwnAnimal } from "../../support/breeding";
import { loadVectors } from "../../support/contracts";
import { buildCache } from "../../support/records";

const listNames = (animals) => animals.map(({ name }) => name);

test.each(loadVectors("ancestry.json"))(
  "ancestry contract: $name",
  ({ animalId, parentIds, expected }) => {
    expect(isOwnAncestor(animalId, (id) => parentIds[id] ?? [])).toBe(expected);
  },
);

test.each(loadVectors("parent-roles.json"))(
  "parent role contract: $name",
  ({ role, sex, expected }) => {
    expect(isSexEligible(role, sex)).toBe(expected);
  },
);

test("a pedigree ends after three generations", () => {
  const animals = [
    buildOwnAnimal("Willow", { damId: "fern" }),
    buildOwnAnimal("Fern", { sireId: "oak" }),
    buildOwnAnimal("Oak", { damId: "ivy" }),
    buildOwnAnimal("Ivy", { damId: "hazel" }),
    buildOwnAnimal("Hazel"),
  ];

  const pedigree = getPedigree(buildCache({ animals }), animals[0]);

  expect(listNames(listAncestors(pedigree))).toEqual(["Fern", "Oak", "Ivy"]);
});

test("a pedigree keeps a deleted ancestor", () => {
  const animals = [
    buildOwnAnimal("Willow", { damId: "fern" }),
    buildOwnAnimal("Fern", { deletedAt: "2027-01-02T00:00:00Z" }),
  ];

  expect(getPedigree(buildCache({ animals }), animals[0]).dam.animal.name).toBe("Fern");
});

test("a sire that is also the dam's sire is a common ancestor", () => {
  const animals = [
    buildOwnAnimal("Willow", { damId: "fern", sireId: "oak" }),
    buildOwnAnimal("Fern", { sireId: "oak" }),
    buildOwnAnimal("Oak"),
  ];

  const pedigree = getPedigree(buildCache({ animals }), animals[0]);

  expect(listNames(listCommonAncestors(pedigree))).toEqual(["Oak"]);
});

describe("dam candidates", () => {
  const criteria = { role: "dam", species: "dog", childIds: ["willow"] };
  const options = { today: "2027-05-04", maxCount: 10 };
  const cache = buildCache({
    animals: [
      buildOwnAnimal("Willow", { sex: "f", birthDate: "2023-01-01" }),
      buildOwnAnimal("Tansy", { sex: "f", birthDate: "2024-01-01" }),
      buildOwnAnimal("Hazel", { sex: "f" }),
      buildOwnAnimal("Ginger", { sex: "f", damId: "willow" }),
      buildOwnAnimal("Oak", { sex: "m" }),
      buildOwnAnimal("Miso", { sex: "f", species: "cat" }),
    ],
  });

  test("suggestions omit the animal itself, descendants, younger animals, males and other species", () => {
    const candidates = listParentCandidates(cache, criteria, { ...options, query: "" });

    expect(candidates.map(({ animal }) => animal.name)).toEqual(["Hazel"]);
  });

  test("a search flags a descendant", () => {
    expect(listParentCandidates(cache, criteria, { ...options, query: "ginger" })).toMatchObject([
      { isDescendant: true },
    ]);
  });

  test("the form rejects a descendant", () => {
    const { error } = createParentsSchema(cache, "willow").safeParse({
      damId: "ginger",
      sireId: "oak",
    });

    expect(error.issues).toMatchObject([{ path: ["damId"] }]);
  });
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
