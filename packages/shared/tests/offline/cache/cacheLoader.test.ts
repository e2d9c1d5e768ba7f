import { buildClientCreation } from "../../../src/domains/records/actions/clients";
import { CACHE_LIFETIME_MS } from "../../../src/offline/cache/ChangeFeed";
import { FeedDevice } from "../../support/feedDevice";
import { buildAppointment, buildClient, buildLocation } from "../../support/records";

let device;

const listRecords = (collection) => device.workspace.cache.listRecords(collection);

beforeEach(async () => {
  jest.useFakeTimers();
  device = new FeedDevice();
  await device.receiveChanges({
    appointments: [buildAppointment()],
    clients: [buildClient({ erasedAt: null })],
    locations: [buildLocation()],
  });
});

describe("a released cache", () => {
  beforeEach(async () => {
    device.workspace.releaseRecords();
    await device.workspace.syncRecords();
  });

  test("keeps only its summary in memory", () => {
    expect(listRecords("clients")).toEqual([]);
    expect(listRecords("locations")).toHaveLength(1);
  });

  test("pulls changes without reading the stored batches", async () => {
    const readEntries = jest.spyOn(device.cacheStore, "readEntries");

    await device.receiveChanges({ locations: [buildLocation({ name: "Mill Lane" })] });

    expect(listRecords("locations")).toMatchObject([{ name: "Mill Lane" }]);
    expect(readEntries).not.toHaveBeenCalled();
  });

  test("has the old and the pulled records when it is loaded again", async () => {
    await device.receiveChanges({ clients: [buildClient({ id: "client-2" })] });

    await device.workspace.loadFromStorage();

    expect(listRecords("clients")).toHaveLength(2);
  });

  test("applies a feed reset to the store", async () => {
    device.serverEntries = [];
    await device.receiveChanges({});

    await device.workspace.loadFromStorage();

    expect(listRecords("clients")).toEqual([]);
  });

  test("removes an erased client's earlier versions from the store", async () => {
    device.serverEntries[1].record.firstName = "";

    await device.receiveChanges({
      clients: [buildClient({ firstName: "", erasedAt: "2027-05-04T08:00:00Z" })],
    });

    expect([...device.cacheStore.values.values()].join()).not.toContain("Hannah");
  });

  test("is loaded while a mutation is queued", async () => {
    await device.workspace.saveMutations(buildClientCreation({ id: "client-2", firstName: "Sam" }));

    await device.workspace.syncRecords();

    expect(listRecords("clients")).toHaveLength(2);
  });
});

describe("history that a first sync would omit", () => {
  async function restartAfter(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    await device.receiveChanges({ clients: [buildClient()] });
    device.historyCutoff = { date: "2027-06-01", omittedEntryCount: 1 };
    await (await device.restartApp()).syncRecords();
  }

  test("stays in a recent cache", async () => {
    await restartAfter(CACHE_LIFETIME_MS);

    expect(listRecords("appointments")).toHaveLength(1);
  });

  test("is evicted from an expired cache", async () => {
    await restartAfter(CACHE_LIFETIME_MS + 1);

    await device.restartApp();

    expect(listRecords("appointments")).toEqual([]);
    expect(listRecords("clients")).toHaveLength(1);
  });

  test("is marked as missing after its eviction, so that screens fetch it", async () => {
    await restartAfter(CACHE_LIFETIME_MS + 1);

    expect(device.workspace.feed.state.getState().position.historyCutoffDate).toBe("2027-06-01");
  });
});
