import { noop, range } from "es-toolkit";

import { CachePersister, COMPACTION_THRESHOLD } from "../../../src/offline/cache/CachePersister";
import { parseStoredCache, serialiseCacheUpdate } from "../../../src/offline/cache/cacheStorage";
import { buildPatch } from "../../../src/offline/queue/mutationBuilders";
import { MemoryStore } from "../../support/memoryPlatform";
import { buildCache, buildClient } from "../../support/records";

const LATEST_VERSION = COMPACTION_THRESHOLD;

async function createStore(syncVersions) {
  const store = new MemoryStore();
  for (const syncVersion of syncVersions) {
    const entries = [{ collection: "clients", record: buildClient({ syncVersion }) }];
    await store.writeEntries(
      serialiseCacheUpdate({ entries, cacheId: "cache-1", position: { cursor: "cursor-1" } }),
    );
  }
  return store;
}

const createFragmentedStore = () => createStore(range(1, LATEST_VERSION + 1));

async function loadClient(store, cache = buildCache()) {
  await new CachePersister(cache, store).loadRecords();
  return cache.getRecord("clients", "client-1");
}

function listStoredRecords(store) {
  const { batches } = parseStoredCache(store.values);
  return batches.flatMap(({ entries }) => entries).map(({ record }) => record);
}

afterEach(() => jest.restoreAllMocks());

test("a load clears a store with a corrupt batch", async () => {
  jest.spyOn(console, "error").mockImplementation(noop);
  const store = await createStore([1]);
  const [batchKey] = store.values.keys();
  store.values.set(batchKey, "[{corrupt");

  await loadClient(store);

  expect(store.values.size).toBe(0);
});

test("a failed write is logged", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(noop);
  const store = Object.assign(new MemoryStore(), { isFull: true });

  await new CachePersister(buildCache(), store).saveUpdate({ entries: [] });

  expect(consoleError).toHaveBeenCalledWith(expect.stringContaining("cache"), expect.any(Error));
});

test("a stale record written by a second tab does not replace a newer one", async () => {
  expect(await loadClient(await createStore([5, 4]))).toMatchObject({ syncVersion: 5 });
});

test("a tab writes nothing to a store that another tab has cleared", async () => {
  const store = await createStore([1]);
  const persister = new CachePersister(buildCache(), store);
  await persister.loadRecords();
  await store.clearEntries();

  await persister.saveUpdate({ entries: [], position: { cursor: "cursor-2" } });

  expect(store.values.size).toBe(0);
});

test("compaction keeps only the latest version of a record", async () => {
  const store = await createFragmentedStore();

  await loadClient(store);

  expect(listStoredRecords(store)).toMatchObject([{ syncVersion: LATEST_VERSION }]);
});

test("compaction removes duplicates of one record version", async () => {
  const store = await createStore(range(COMPACTION_THRESHOLD).map(() => 7));

  await loadClient(store);

  expect(listStoredRecords(store)).toMatchObject([{ syncVersion: 7 }]);
});

test("compaction stores the server's version of a patched record", async () => {
  const store = await createFragmentedStore();
  const cache = buildCache();
  cache.setPatches([buildPatch("clients", "client-1", { notes: "Queued" })]);

  await loadClient(store, cache);

  expect(listStoredRecords(store)).toMatchObject([{ notes: "" }]);
});

test("an interrupted compaction loses no record", async () => {
  const store = await createFragmentedStore();
  const writeEntries = store.writeEntries.bind(store);
  store.writeEntries = (entries) => writeEntries(entries.slice(0, -1));

  await loadClient(store);

  expect(await loadClient(store)).toMatchObject({ syncVersion: LATEST_VERSION });
});
