import { buildUpdateMutation } from "../../../src/offline/queue/mutationBuilders";
import { FeedDevice } from "../../support/feedDevice";
import { rejectFirstMutation } from "../../support/mutationQueues";
import { buildClient } from "../../support/records";

const erasedAt = "2027-05-04T08:00:00Z";
const erasedClient = buildClient({ firstName: "", lastName: "", deletedAt: erasedAt, erasedAt });

let device;

beforeEach(async () => {
  device = new FeedDevice();
  await device.receiveChanges({ clients: [buildClient()] });
});

afterEach(() => device.workspace.stopSync());

async function receiveErasure() {
  // Like the server's table, the feed holds only a record's latest version.
  device.serverEntries[0].record = erasedClient;
  await device.receiveChanges({ clients: [erasedClient] });
  await device.workspace.syncRecords();
}

test("the stored cache keeps no earlier version of an erased client", async () => {
  await receiveErasure();

  expect([...(await device.cacheStore.readEntries()).values()].join()).not.toContain("Clarke");
});

test("an erased client's form draft is removed", async () => {
  await device.workspace.drafts.saveDraft("client:client-1", { notes: "" }, { notes: "Deaf" });

  await receiveErasure();

  expect(device.workspace.drafts.listKeys()).toEqual([]);
});

test("an erased client's rejected edit is removed", async () => {
  const { queue } = device.workspace;
  await queue.enqueueMutations([buildUpdateMutation("clients", buildClient(), { notes: "Deaf" })]);
  await rejectFirstMutation(queue);

  await receiveErasure();

  expect(queue.mutations).toEqual([]);
});

test("an erased client leaves the stored list of lost records", async () => {
  const entries = [{ collection: "clients", record: buildClient() }];
  await device.workspace.lostRecordStore.addRecords(entries, erasedAt);

  await receiveErasure();

  expect((await device.restartApp()).lostRecordStore.state.getState().lostRecords).toEqual([]);
});
