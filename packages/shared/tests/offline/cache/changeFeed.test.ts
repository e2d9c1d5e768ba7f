import { FeedDevice } from "../../support/feedDevice";
import { buildClient } from "../../support/records";

let device;

beforeEach(async () => {
  device = new FeedDevice();
  await device.receiveChanges({ clients: [buildClient()] });
});

test("startup loads the latest version of each pulled record", async () => {
  await device.receiveChanges({ clients: [buildClient({ notes: "Call first" })] });

  const { cache } = await device.restartApp();

  expect(cache.listRecords("clients")).toMatchObject([{ notes: "Call first" }]);
});

test("startup restores the feed cursor", async () => {
  const { feed } = await device.restartApp();

  expect(feed.state.getState().position.cursor).toBe("1");
});

test("startup omits records removed by a feed reset", async () => {
  Object.assign(device, { serverEntries: [], needsReset: true });
  await device.receiveChanges({});

  const { cache } = await device.restartApp();

  expect(cache.listRecords("clients")).toEqual([]);
});
