import {
  listAllClientAnimalIds,
  listRestorableRecords,
} from "../../../src/domains/records/selectors/deletedRecords";
import {
  buildAnimalRestoration,
  buildClientDeletion,
  buildClientRestoration,
} from "../../../src/domains/workflows/actions/deletion";
import { buildAnimal, buildCache, buildClient } from "../../support/records";

const deletedAt = "2020-05-04T08:00:00Z";
const deletedClient = buildClient({ deletedAt });
const deletedAnimal = buildAnimal({ deletedAt });
const earlierDeletedAnimal = buildAnimal({ id: "animal-2", deletedAt: "2020-01-01T08:00:00Z" });

const createCache = () =>
  buildCache({ clients: [deletedClient], animals: [deletedAnimal, earlierDeletedAnimal] });
const listIds = (records) => records.map(({ id }) => id);

test("an animal deleted with its client is not listed separately", () => {
  expect(listIds(listRestorableRecords(createCache()))).toEqual(["client-1", "animal-2"]);
});

test("a queued client deletion is listed as one record", () => {
  const cache = buildCache({ clients: [buildClient()], animals: [buildAnimal()] });

  cache.setPatches(buildClientDeletion(cache, "client-1").recordPatches);

  expect(listIds(listRestorableRecords(cache))).toEqual(["client-1"]);
});

test("restoring a client restores only the animals deleted with them", () => {
  const cache = createCache();

  cache.setPatches(buildClientRestoration(cache, deletedClient).recordPatches);

  expect(listIds(cache.listRecords("animals"))).toEqual(["animal-1"]);
});

test("restoring an animal restores its client", () => {
  const cache = createCache();

  cache.setPatches(buildAnimalRestoration(earlierDeletedAnimal).recordPatches);

  expect(listIds(cache.listRecords("clients"))).toEqual(["client-1"]);
});

test("a client's history includes their deleted animals", () => {
  const cache = buildCache({ animals: [buildAnimal(), earlierDeletedAnimal] });

  expect(listAllClientAnimalIds(cache, "client-1")).toEqual(["animal-1", "animal-2"]);
});
