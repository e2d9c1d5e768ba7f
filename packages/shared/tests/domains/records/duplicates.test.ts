import {
  findDuplicateAnimal,
  listDuplicateClients,
} from "../../../src/domains/records/selectors/duplicates";
import { buildAnimal, buildCache, buildClient } from "../../support/records";

const cache = buildCache({
  clients: [
    buildClient({
      firstName: "Łucja",
      lastName: "Sørby",
      phone: "+44 7700 900123",
      email: "ls@example.com",
    }),
    buildClient({ id: "client-2", phone: "0000000000" }),
  ],
  animals: [buildAnimal({ microchip: "999000012345678" })],
});

const NEW_CLIENT = { id: "new", firstName: "", lastName: "", phone: "", email: "" };

test.each([
  [{ phone: "(07700) 900-123" }, ["phone"]],
  [{ email: " LS@example.com" }, ["email"]],
  [{ firstName: "sorby ", lastName: "lucja" }, ["name"]],
  [{ firstName: "Łucja", lastName: "Sørby", phone: "07700900123" }, ["phone"]],
  [{ firstName: "Łucja" }, []],
  [{ phone: "900123" }, []],
  [{ phone: "0000000000" }, []],
  [{}, []],
])("a new client with %j is a duplicate by %j", (fields, expectedReasons) => {
  const duplicates = listDuplicateClients(cache, { ...NEW_CLIENT, ...fields });

  expect(duplicates.map(({ reason }) => reason)).toEqual(expectedReasons);
});

test("duplicate detection excludes the client's own id", () => {
  expect(listDuplicateClients(cache, cache.getRecord("clients", "client-1"))).toEqual([]);
});

test("microchip matching ignores whitespace", () => {
  const duplicate = findDuplicateAnimal(cache, { id: "new", microchip: "999 000 012 345 678" });

  expect(duplicate.id).toBe("animal-1");
});
