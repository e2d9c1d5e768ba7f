import { searchAnimals, searchClients } from "../../../src/domains/records/selectors/search";
import { buildPatch } from "../../../src/offline/queue/mutationBuilders";
import { buildAnimal, buildCache, buildClient } from "../../support/records";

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
  ["", ["lucja", "niccolo"]],
])("searching %j finds %j", (query, expectedIds) => {
  expect(searchClients(createCache(), query).map(({ id }) => id)).toEqual(expectedIds);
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

test("a search stops at its limit", () => {
  expect(searchClients(createCache(), "", { limit: 1 })).toMatchObject([{ id: "lucja" }]);
});

test("an excluded match does not count toward the limit", () => {
  const options = { limit: 1, isIncluded: ({ id }) => id !== "lucja" };

  expect(searchClients(createCache(), "", options)).toMatchObject([{ id: "niccolo" }]);
});

test("a name that starts with the query comes before one that only contains it", () => {
  const cache = buildCache({
    animals: [buildAnimal({ id: "1", name: "Annabel" }), buildAnimal({ id: "2", name: "Bella" })],
  });

  expect(searchAnimals(cache, "bel").map(({ name }) => name)).toEqual(["Bella", "Annabel"]);
});
