import { range } from "es-toolkit";

import {
  COMPACTION_THRESHOLD,
  compactStoredCache,
} from "../../../src/offline/cache/cacheCompaction";
import { CachePersister } from "../../../src/offline/cache/CachePersister";
import {
  readBatches,
  readManifest,
  writeCacheUpdate,
} from "../../../src/offline/cache/cacheStorage";
import { MemoryStore } from "../../support/memoryPlatform";
import { buildCache, buildClient } from "../../support/records";

const LATEST_VERSION = COMPACTION_THRESHOLD + 1;

async function createStore(syncVersions) {
  const store = new MemoryStore();
  for (const syncVersion of syncVersions) {
    await writeCacheUpdate(store, {
      entries: [{ collection: "clients", record: buildClient({ syncVersion }) }],
      cacheId: "cache-1",
      position: { cursor: "cursor-1" },
    });
  }
  return store;
}

const createFragmentedStore = () => createStore(range(1, LATEST_VERSION + 1));

async function loadCache(store) {
  const cache = buildCache();
  await new CachePersister(cache, store).loadAllRecords();
  return cache;
}

async function readClientVersion(store) {
  return (await loadCache(store)).getRecord("clients", "client-1").syncVersion;
}

async function listStoredVersions(store) {
  const entries = await readBatches(store, (await readManifest(store)).batches);
  return entries.map(({ record }) => record.syncVersion);
}

test("a stored cache with a damaged batch is cleared", async () => {
  const store = await createStore([1]);
  const [batchKey] = store.values.keys();
  store.values.set(batchKey, "[{damaged");

  await loadCache(store);

  expect(store.values.size).toBe(0);
});

test("a stale record written by a second tab does not replace a newer one", async () => {
  expect(await readClientVersion(await createStore([5, 4]))).toBe(5);
});

test("a tab writes nothing to a store that another tab has cleared", async () => {
  const store = await createStore([1]);
  const persister = new CachePersister(buildCache(), store);
  await persister.loadAllRecords();
  await store.clearEntries();

  await persister.saveUpdate({ entries: [], position: { cursor: "cursor-2" } });

  expect(store.values.size).toBe(0);
});

test("compaction keeps only the latest version of a record", async () => {
  const store = await createFragmentedStore();

  await compactStoredCache(store, await loadCache(store));

  expect(await listStoredVersions(store)).toEqual([LATEST_VERSION]);
});

test("compaction keeps one copy of a record that was stored repeatedly", async () => {
  const store = await createStore(range(LATEST_VERSION).map(() => 7));

  await compactStoredCache(store, await loadCache(store));

  expect(await listStoredVersions(store)).toEqual([7]);
});

test("an interrupted compaction loses no record", async () => {
  const store = await createFragmentedStore();
  const writeEntries = store.writeEntries.bind(store);
  store.writeEntries = (entries) => writeEntries(entries.slice(0, -1));

  await compactStoredCache(store, await loadCache(store));

  expect(await readClientVersion(store)).toBe(LATEST_VERSION);
});

test("a load survives another tab's compaction", async () => {
  const store = await createFragmentedStore();
  const keysBeforeCompaction = await store.listKeys();
  await compactStoredCache(store, await loadCache(store));
  jest.spyOn(store, "listKeys").mockResolvedValueOnce(keysBeforeCompaction);

  expect(await readClientVersion(store)).toBe(LATEST_VERSION);
});
