import { parseClientQuery } from "../../../src/domains/records/schemas/client";
import { searchAnimals, searchClients } from "../../../src/domains/records/selectors/search";
import { findHiddenMatch } from "../../../src/domains/records/selectors/searchMatch";
import { buildPatch } from "../../../src/offline/queue/mutationBuilders";
import { buildAnimal, buildCache, buildClient } from "../../support/records";

const DELETED_AT = "2027-05-04T08:00:00Z";

const createCache = () =>
  buildCache({
    clients: [
      buildClient({
        id: "niccolo",
        firstName: "Niccolò",
        lastName: "D'Avanzo",
        phone: "+44 7700 900123",
      }),
      buildClient({
        id: "lucja",
        firstName: "Łucja",
        lastName: "Sørby",
        phone: "07700 900456",
        email: "ls@example.com",
      }),
    ],
    animals: [buildAnimal({ clientId: "lucja", name: "Мурка", microchip: "999000012345678" })],
  });

test.each([
  ["niccolo", ["niccolo"]],
  ["d’avanzo", ["niccolo"]],
  ["sorby lucja", ["lucja"]],
  ["07700900123", ["niccolo"]],
  ["(07700) 900-123", ["niccolo"]],
  ["900123", ["niccolo"]],
  ["+44 7700 900456", ["lucja"]],
  ["LS@example.com", ["lucja"]],
  ["мурка", ["lucja"]],
  ["999 000 012 345 678", ["lucja"]],
  ["zzz", []],
  ["amp", []],
  ["example.com", ["lucja"]],
  ["", ["niccolo", "lucja"]],
])("searching %j finds %j", (query, expectedIds) => {
  expect(searchClients(createCache(), query).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ["sorby", undefined],
  ["900456", "07700 900456"],
  ["lucja ls@", "ls@example.com"],
  ["012345678", "999 000 012 345 678"],
])("the hidden match of %j is %j", (query, expectedValue) => {
  const cache = createCache();
  const client = cache.getRecord("clients", "lucja");

  expect(findHiddenMatch(cache, client, { query, visibleText: "Łucja Sørby" })).toBe(expectedValue);
});

test("a visible phone number with other spacing is not a hidden match", () => {
  const cache = createCache();
  const options = { query: "07700900456", visibleText: "Łucja Sørby · 07700 900456" };

  expect(findHiddenMatch(cache, cache.getRecord("clients", "lucja"), options)).toBeUndefined();
});

test("an animal is found by its client's name", () => {
  expect(searchAnimals(createCache(), "sorby")).toMatchObject([{ name: "Мурка" }]);
});

test("a queued rename is searchable", () => {
  const cache = createCache();
  searchClients(cache, "");

  cache.setPatches([buildPatch("clients", "lucja", { lastName: "Żmuda" })]);

  expect(searchClients(cache, "zmuda")).toMatchObject([{ id: "lucja" }]);
});

test("a client is found by the new name of a renamed animal", () => {
  const cache = createCache();
  searchClients(cache, "pepper");

  cache.setPatches([buildPatch("animals", "animal-1", { name: "Pepper" })]);

  expect(searchClients(cache, "pepper")).toMatchObject([{ id: "lucja" }]);
});

test.each([
  ["a client's rename", buildPatch("clients", "lucja", { lastName: "Adler" })],
  ["a client's deletion", buildPatch("clients", "lucja", { deletedAt: DELETED_AT })],
  ["an animal's move", buildPatch("animals", "animal-1", { clientId: "niccolo" })],
  ["an animal's move to no client", buildPatch("animals", "animal-1", { clientId: null })],
  ["an animal's deletion", buildPatch("animals", "animal-1", { deletedAt: DELETED_AT })],
])("an earlier search does not affect the results after %s", (_name, patch) => {
  const listResults = (cache) =>
    ["", "мурка", "sorby", "niccolo"].map((query) => [
      searchClients(cache, query),
      searchAnimals(cache, query),
    ]);
  const [searchedCache, newCache] = [createCache(), createCache()];
  listResults(searchedCache);

  searchedCache.setPatches([patch]);
  newCache.setPatches([patch]);

  expect(listResults(searchedCache)).toEqual(listResults(newCache));
});

test("a search stops at its limit", () => {
  expect(searchClients(createCache(), "", { limit: 1 })).toMatchObject([{ id: "niccolo" }]);
});

test("an excluded match does not count toward the limit", () => {
  const options = { limit: 1, isIncluded: ({ id }) => id !== "niccolo" };

  expect(searchClients(createCache(), "", options)).toMatchObject([{ id: "lucja" }]);
});

test("a name that starts with the query comes before one that only contains it", () => {
  const cache = buildCache({
    animals: [buildAnimal({ id: "1", name: "Annabel" }), buildAnimal({ id: "2", name: "Bella" })],
  });

  expect(searchAnimals(cache, "bel").map(({ name }) => name)).toEqual(["Bella", "Annabel"]);
});

test.each(["999*123*456", "0A1-B2C-3D4E", "985.112.000.123.456"])(
  "microchip %s is found as the record shows it",
  (microchip) => {
    const cache = buildCache({ animals: [buildAnimal({ microchip })] });

    expect(searchAnimals(cache, microchip)).toHaveLength(1);
  },
);

test.each([
  ["1-415-555-0100", { phone: "(415) 555-0100" }, 1],
  ["1-415-555-0100", { phone: "(925) 555-0100" }, 0],
  ["44 7700 900123", { phone: "07700 900123" }, 1],
  ["νικος", { firstName: "Νίκος" }, 1],
  ["ΚΩΣ", { firstName: "Κώστας" }, 1],
  ["петр", { firstName: "Пётр" }, 1],
  ["محمد", { firstName: "مُحَمَّد" }, 1],
])("searching %j among %j finds %i", (query, fields, expectedCount) => {
  const cache = buildCache({ clients: [buildClient(fields)] });

  expect(searchClients(cache, query)).toHaveLength(expectedCount);
});

test.each([
  ["999 000 012 345 678", {}],
  ["999*123*456", {}],
  ["0A1-B2C-3D4E", {}],
  ["07700 900123", { phone: "07700 900123" }],
  ["0044 7700 900123", { phone: "0044 7700 900123" }],
])("a search for %j prefills a new client with %j", (query, expectedFields) => {
  expect(parseClientQuery(query)).toEqual(expectedFields);
});
