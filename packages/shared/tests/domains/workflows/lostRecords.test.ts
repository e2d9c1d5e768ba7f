import { needsRepeating, repeatRemoval } from "../../../src/domains/workflows/actions/lostRemovals";
import {
  formatLostRecords,
  sortLostRecords,
} from "../../../src/domains/workflows/formatters/lostRecords";
import { buildReport } from "../../support/clinicalRecords";
import { FeedDevice } from "../../support/feedDevice";
import { buildAnimal, buildClient } from "../../support/records";

const BACKUP_TIME = "2027-05-04T02:00:00Z";
const ERASED_CLIENT = buildClient({
  firstName: "",
  lastName: "",
  deletedAt: BACKUP_TIME,
  erasedAt: BACKUP_TIME,
});
const NEW_CLIENT = buildClient({ id: "client-2" });

let device;

beforeEach(async () => {
  device = new FeedDevice();
  await device.receiveChanges({ clients: [buildClient()] });
});
afterEach(() => device.workspace.stopSync());

/** Restores a backup that holds only the first client. */
async function restoreBackup() {
  device.serverEntries.length = 1;
  device.needsReset = true;
  device.restoredBackup = { backupTime: BACKUP_TIME, syncVersion: 1 };
  await device.workspace.syncRecords();
}

const listLostRecords = () => device.workspace.lostRecordStore.state.getState().lostRecords;

test("records newer than the backup are kept across a restart", async () => {
  await device.receiveChanges({ clients: [NEW_CLIENT] });

  await restoreBackup();
  await device.restartApp();

  expect(listLostRecords()).toMatchObject([
    { backupTime: BACKUP_TIME, record: { id: "client-2" } },
  ]);
});

test("no lost record is queued", async () => {
  await device.receiveChanges({ clients: [NEW_CLIENT] });

  await restoreBackup();

  expect(device.workspace.queue.mutations).toEqual([]);
});

test("a second restore adds to the list", async () => {
  for (const id of ["client-2", "client-3"]) {
    await device.receiveChanges({ clients: [buildClient({ id })] });
    await restoreBackup();
  }

  expect(listLostRecords()).toHaveLength(2);
});

test("a dismissed list stays empty after a restart", async () => {
  await device.receiveChanges({ clients: [NEW_CLIENT] });
  await restoreBackup();

  await device.workspace.lostRecordStore.dismissRecords();
  await device.restartApp();

  expect(listLostRecords()).toEqual([]);
});

test("the text of a lost report names its lost animal", async () => {
  await device.receiveChanges({
    animals: [buildAnimal({ name: "Tofu" })],
    visitReports: [buildReport({ therapy: "Insulin 2 IU" })],
  });
  await restoreBackup();
  const context = {
    cache: device.workspace.cache,
    lostRecordsById: new Map(listLostRecords().map(({ record }) => [record.id, record])),
    timezone: "Europe/Rome",
  };

  expect(formatLostRecords(context, listLostRecords())).toMatch(
    /New visit report · Tofu\n.*Therapy: Insulin 2 IU/s,
  );
});

test.each([true, false])("isStillborn=%s is listed only when true", (isStillborn) => {
  const context = { cache: device.workspace.cache, lostRecordsById: new Map(), timezone: "UTC" };
  const entry = { collection: "animals", record: buildAnimal({ isStillborn }) };

  expect(formatLostRecords(context, [entry]).includes("Stillborn")).toBe(isStillborn);
});

test("a lost erasure is listed first", async () => {
  await device.receiveChanges({ clients: [NEW_CLIENT, ERASED_CLIENT] });

  await restoreBackup();

  expect(sortLostRecords(listLostRecords())[0].record.id).toBe(ERASED_CLIENT.id);
});

test("repeating an erasure deletes the client, then erases it", async () => {
  await device.receiveChanges({ clients: [ERASED_CLIENT] });
  await restoreBackup();
  const [entry] = listLostRecords();

  await repeatRemoval(device.workspace, entry);

  expect(device.workspace.queue.mutations.map(({ request }) => request)).toMatchObject([
    { method: "DELETE" },
    { method: "POST", path: "/clients/client-1/erase" },
  ]);
  expect(needsRepeating(device.workspace.cache, entry)).toBe(false);
});
