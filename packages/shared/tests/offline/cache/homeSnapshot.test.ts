import { buildAppointmentCreation } from "../../../src/domains/scheduling/actions/appointments";
import { COMPACTION_THRESHOLD } from "../../../src/offline/cache/cacheCompaction";
import { readManifest, writeCacheUpdate } from "../../../src/offline/cache/cacheStorage";
import { SNAPSHOT_LIFETIME_MS } from "../../../src/offline/cache/homeSnapshot";
import { listCacheEntries } from "../../../src/offline/cache/RecordCache";
import { buildUpdateMutation } from "../../../src/offline/queue/mutationBuilders";
import { FeedDevice } from "../../support/feedDevice";
import { buildAnimal, buildAppointment, buildClient } from "../../support/records";

const NOW_MS = Date.parse("2027-05-04T07:00:00Z");
const LATE_BOOKING = buildAppointment({ id: "appointment-2", animalId: "unbooked-animal" });

let device;

const isCacheLoaded = (workspace) => workspace.feed.state.getState().isCacheLoaded;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  device = new FeedDevice();
  await device.receiveChanges({
    clients: [buildClient(), buildClient({ id: "unbooked-client" })],
    animals: [buildAnimal(), buildAnimal({ id: "unbooked-animal", clientId: "unbooked-client" })],
    appointments: [buildAppointment()],
  });
});

test("a start has the client of today's appointment", async () => {
  const { cache } = await device.restartApp();

  expect(cache.getRecord("clients", "client-1")).toBeDefined();
});

test("a start does not wait for a client without a booking", async () => {
  const { cache } = await device.restartApp();

  expect(cache.getRecord("clients", "unbooked-client")).toBeUndefined();
});

test("the first sync after a start loads the other records", async () => {
  const workspace = await device.restartApp();

  await workspace.syncRecords();

  expect(workspace.cache.getRecord("clients", "unbooked-client")).toBeDefined();
});

test("a start shows a change that arrived after the snapshot", async () => {
  await device.receiveChanges({ appointments: [buildAppointment({ status: "cancelled" })] });

  const { cache } = await device.restartApp();

  expect(cache.getRecord("appointments", "appointment-1").status).toBe("cancelled");
});

test("a start has the client of a booking that arrived after the snapshot", async () => {
  await device.receiveChanges({
    appointments: [LATE_BOOKING],
  });

  const { cache } = await device.restartApp();

  expect(cache.getRecord("clients", "unbooked-client")).toBeDefined();
});

test("a start after a compaction has the client of a late booking", async () => {
  const entries = listCacheEntries({ clients: [buildClient()] });
  for (let index = 0; index < COMPACTION_THRESHOLD; index += 1)
    await writeCacheUpdate(device.cacheStore, { entries });
  await device.receiveChanges({ appointments: [LATE_BOOKING] });
  await (await device.restartApp()).syncRecords();

  const { cache } = await device.restartApp();

  expect((await readManifest(device.cacheStore)).batches).toHaveLength(1);
  expect(cache.getRecord("clients", "unbooked-client")).toBeDefined();
});

test.each([
  ["the snapshot has expired", NOW_MS + SNAPSHOT_LIFETIME_MS + 1],
  ["the clock was set back", NOW_MS - 1],
])("a start loads the whole cache when %s", async (_cause, startMs) => {
  jest.setSystemTime(startMs);

  expect(isCacheLoaded(await device.restartApp())).toBe(true);
});

test("a queued change to today's appointment does not delay the start", async () => {
  await device.workspace.saveMutations(
    buildUpdateMutation("appointments", buildAppointment(), { status: "done" }),
  );

  expect(isCacheLoaded(await device.restartApp())).toBe(false);
});

test("a start has the client of a queued booking", async () => {
  await device.workspace.saveMutations(
    buildAppointmentCreation(LATE_BOOKING, { allowOverlap: true }),
  );

  const { cache } = await device.restartApp();

  expect(cache.getRecord("clients", "unbooked-client")).toBeDefined();
});

test("a start loads the whole cache for a queued change outside the snapshot", async () => {
  await device.workspace.saveMutations(
    buildUpdateMutation("clients", buildClient({ id: "unbooked-client" }), { notes: "Call" }),
  );

  expect(isCacheLoaded(await device.restartApp())).toBe(true);
});

test("a damaged snapshot loses no record", async () => {
  device.cacheStore.values.set("homeSnapshot", "{damaged");

  const { cache } = await device.restartApp();

  expect(cache.listRecords("clients")).toHaveLength(2);
});

test("a start shows no record that a reset has withdrawn", async () => {
  Object.assign(device, { serverEntries: [], needsReset: true });
  await device.receiveChanges({});

  const { cache } = await device.restartApp();

  expect(cache.listRecords("appointments")).toEqual([]);
});
