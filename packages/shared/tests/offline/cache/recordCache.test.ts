import { buildClientCreation } from "../../../src/domains/records/actions/clients";
import { buildDeletionPatch, buildPatch } from "../../../src/offline/queue/mutationBuilders";
import { buildAnimal, buildCache, buildClient } from "../../support/records";

const mergeClient = (cache, fields) =>
  cache.mergeServerRecords([{ collection: "clients", record: buildClient(fields) }]);

test("a record is replaced only by a higher version", () => {
  const cache = buildCache({ clients: [buildClient({ syncVersion: 5 })] });

  mergeClient(cache, { syncVersion: 4, firstName: "Stale" });

  expect(cache.getRecord("clients", "client-1").firstName).toBe("Hannah");
});

test("a queued patch is reapplied to a newer server record", () => {
  const cache = buildCache({ clients: [buildClient()] });
  cache.setPatches([buildPatch("clients", "client-1", { phone: "111" })]);

  mergeClient(cache, { syncVersion: 2, firstName: "Anna" });

  expect(cache.getRecord("clients", "client-1")).toMatchObject({ firstName: "Anna", phone: "111" });
});

test("removing a creation patch removes the record", () => {
  const cache = buildCache();
  cache.setPatches(buildClientCreation({ id: "client-1", firstName: "Hannah" }).recordPatches);

  cache.setPatches([]);

  expect(cache.listRecords("clients")).toEqual([]);
});

test("a deleted record is excluded from lists but returned by getRecord", () => {
  const cache = buildCache({ clients: [buildClient()] });

  cache.setPatches([buildDeletionPatch("clients", "client-1")]);

  expect(cache.listRecords("clients")).toEqual([]);
  expect(cache.getRecord("clients", "client-1").firstName).toBe("Hannah");
});

test("an index is updated when its field changes", () => {
  const cache = buildCache({ animals: [buildAnimal()] });
  cache.listByField("animals", "clientId", "client-1");

  cache.setPatches([buildPatch("animals", "animal-1", { clientId: "client-2" })]);

  expect(cache.listByField("animals", "clientId", "client-1")).toHaveLength(0);
  expect(cache.listByField("animals", "clientId", "client-2")).toHaveLength(1);
});

test("a list that was returned earlier is not changed by a later record", () => {
  const cache = buildCache({ clients: [buildClient()] });
  const clients = cache.listByField("clients", "orgId", "org-1");

  mergeClient(cache, { id: "client-2" });

  expect(clients).toHaveLength(1);
});

test("removing a patch restores the latest server record", () => {
  const cache = buildCache({ clients: [buildClient()] });
  cache.setPatches([buildPatch("clients", "client-1", { firstName: "Local" })]);
  mergeClient(cache, { syncVersion: 9, firstName: "Remote" });

  cache.setPatches([]);

  expect(cache.getRecord("clients", "client-1").firstName).toBe("Remote");
});
