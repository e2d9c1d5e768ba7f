import { range } from "es-toolkit";

import { MemoryStore } from "./support/memoryPlatform";
import { buildCache, buildClient } from "./support/records";
import {
  COMPACTION_THRESHOLD,
  compactStoredCache,
  readStoredCache,
  writeStoredCache,
} from "../src/offline/cacheStorage";

async function createStore(syncVersions) {
  const store = new MemoryStore();
  for (const syncVersion of syncVersions) {
    await writeStoredCache(store, {
      entries: [{ collection: "clients", record: buildClient({ syncVersion }) }],
      position: { cursor: "cursor-1" },
    });
  }
  return store;
}

const createFragmentedStore = () => createStore(range(1, COMPACTION_THRESHOLD + 1));

async function readClientVersion(store) {
  const cache = buildCache({});
  cache.replaceServerRecords((await readStoredCache(store)).entries);
  return cache.getRecord("clients", "client-1").syncVersion;
}

test("a stored cache with a damaged batch is read as empty", async () => {
  const store = await createStore([1]);
  const [batchKey] = store.values.keys();
  store.values.set(batchKey, "[{damaged");

  expect(await readStoredCache(store)).toEqual({ entries: [] });
});

test("a stale record written by a second tab does not replace a newer one", async () => {
  expect(await readClientVersion(await createStore([5, 4]))).toBe(5);
});

test("a collection needs compaction at the threshold", async () => {
  expect((await readStoredCache(await createFragmentedStore())).needsCompaction).toBe(true);
});

test("compaction keeps only the latest version of a record", async () => {
  const store = await createFragmentedStore();

  await compactStoredCache(store);

  expect((await readStoredCache(store)).entries).toMatchObject([
    { record: { syncVersion: COMPACTION_THRESHOLD } },
  ]);
});

test("an interrupted compaction loses no record", async () => {
  const store = await createFragmentedStore();
  const writeEntries = store.writeEntries.bind(store);
  store.writeEntries = (entries) => writeEntries(entries.slice(0, -1));

  await compactStoredCache(store);

  expect(await readClientVersion(store)).toBe(COMPACTION_THRESHOLD);
});
