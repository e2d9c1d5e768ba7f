import { listRestorableRecords } from "../../../src/domains/records/selectors/deletedRecords";
import { buildClientDeletion } from "../../../src/domains/workflows/actions/deletion";
import { buildAnimal, buildCache, buildClient, listIds } from "../../support/records";

const deletedAt = "2020-05-04T08:00:00Z";
const deletedClient = buildClient({ deletedAt });
const deletedAnimal = buildAnimal({ deletedAt });
const earlierDeletedAnimal = buildAnimal({ id: "animal-2", deletedAt: "2020-01-01T08:00:00Z" });

const createCache = () =>
  buildCache({ clients: [deletedClient], animals: [deletedAnimal, earlierDeletedAnimal] });

test("an animal deleted with its client is not listed separately", () => {
  expect(listIds(listRestorableRecords(createCache()))).toEqual(["client-1", "animal-2"]);
});

test("a queued client deletion is listed as one record", () => {
  const cache = buildCache({ clients: [buildClient()], animals: [buildAnimal()] });

  cache.setPatches(buildClientDeletion(cache, "client-1").recordPatches);

  expect(listIds(listRestorableRecords(cache))).toEqual(["client-1"]);
});

test("merged records, erased clients and their animals are not restorable", () => {
  const cache = buildCache({
    clients: [
      { ...deletedClient, erasedAt: deletedAt },
      buildClient({ id: "client-2", deletedAt, mergedIntoId: "client-3" }),
    ],
    animals: [earlierDeletedAnimal],
  });

  expect(listRestorableRecords(cache)).toEqual([]);
});
