/** The fixture is storage as the first release wrote it. Never edit it: add a migration instead. */
import storage from "./deviceStorage.v1.json";
import { getReportEditState } from "../../src/domains/clinical/drafts/unsavedReportInput";
import { restoreDraft } from "../../src/offline/drafts/draft";
import { SessionManager } from "../../src/offline/session/SessionManager";
import { createMemoryPlatform } from "../support/memoryPlatform";

let platform;
let session;
let workspace;
let sentRequests;

async function answerRequest(config) {
  if (config.method !== "get") sentRequests.push(config);
  const data = { changes: {}, cursor: "1", hasMore: false, serverTime: new Date().toISOString() };
  return { status: 200, data, headers: { "x-sync-version": "1" }, config };
}

async function createStoredPlatform() {
  const platform = createMemoryPlatform({ httpAdapter: answerRequest });
  await platform.credentialStore.writeCredentials(storage.credentials);
  for (const [storeName, values] of Object.entries(storage.stores)) {
    const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
    await platform.openStore(storeName).writeEntries(entries);
  }
  for (const [namespace, fileNames] of Object.entries(storage.durableFileNames)) {
    const files = platform.openFileStore(namespace, "durable");
    for (const name of fileNames) await files.importFile(name, platform.addPickedFile(name));
  }
  return platform;
}

beforeEach(async () => {
  sentRequests = [];
  platform = await createStoredPlatform();
  const sessions = new SessionManager(platform);
  await sessions.restoreSession();
  session = sessions.session;
  workspace = session.getWorkspace("org-1");
});

afterEach(() => session.stopSync());

test("the session state is restored", () => {
  expect(session.state.getState()).toMatchObject({
    user: { displayName: "Inès Moreau" },
    organisations: [{ name: "Orchard Animal Care" }],
    storedOrgIds: ["org-1"],
    activeOrgId: "org-1",
    activeLocationId: "location-1",
    unsentTheme: "dark",
  });
});

test("acknowledged and pending mutations are applied to their record", () => {
  expect(workspace.cache.getRecord("clients", "client-1")).toMatchObject({
    firstName: "Zoë",
    notes: "Call first 📞",
  });
});

test("a rejected mutation keeps its input and its reason", () => {
  expect(workspace.queue.rejectedMutations).toMatchObject([
    {
      rejection: { code: "record_deleted" },
      recordPatches: [{ fields: { notes: "Bring the muzzle" } }],
    },
  ]);
});

test("pending mutations are sent unchanged, in order and with their original keys", async () => {
  const pendingMutations = Object.values(storage.stores["user-1.org-1.queue"]).filter(
    (mutation) => !mutation.isAcknowledged && !mutation.rejection,
  );

  await workspace.syncRecords();

  expect(
    sentRequests.map(({ method, url, data, headers }) => ({
      id: headers["Idempotency-Key"],
      request: { method: method.toUpperCase(), path: url, body: data && JSON.parse(data) },
    })),
  ).toMatchObject(pendingMutations.map(({ id, request }) => ({ id, request })));
});

describe("a format 1 entry that references the rejected creation", () => {
  const fields = { id: "report-2", animalId: "animal-1", appointmentId: "appointment-1" };
  const entry = {
    formatVersion: 1,
    id: "dependent-mutation",
    sequence: 8,
    editedAtMs: 1799450368140,
    lastPullTimeMs: 1799395200000,
    serverErrorCount: 0,
    request: { method: "POST", path: "/visit-reports", body: fields },
    recordPatches: [{ collection: "visitReports", id: "report-2", fields, isCreation: true }],
  };

  beforeEach(() =>
    platform.openStore("user-1.org-1.queue").writeEntries([[entry.id, JSON.stringify(entry)]]),
  );

  test("stays queued behind the rejection", async () => {
    await workspace.syncRecords();

    expect(workspace.queue.mutations.map(({ sequence }) => sequence)).toEqual([2, 8]);
  });

  test("is sent without the reference after the creation is discarded", async () => {
    await workspace.queue.discardRejected(workspace.queue.rejectedMutations[0]);

    await workspace.syncRecords();

    expect(JSON.parse(sentRequests.at(-1).data)).toEqual({ ...fields, appointmentId: null });
  });
});

test("uploads keep their state", () => {
  expect(workspace.uploadQueue.uploads).toMatchObject([
    { fileName: "walk.jpg", failureCount: 0 },
    { fileName: "paw.jpg", rejectionCode: "record_deleted" },
  ]);
});

test("an unsent photo's file is found", async () => {
  const [media] = workspace.cache.listRecords("media");

  expect(await workspace.mediaFiles.findUri(media, "original")).toBeDefined();
});

test("a report keeps its typed text", () => {
  expect(getReportEditState(workspace, "report-1").editedReport.findings).toBe("Warm left carpus");
});

test("a form keeps its draft", () => {
  const draft = workspace.drafts.getValue("client:client-2");

  expect(restoreDraft(draft, { notes: "" })).toEqual({ notes: "Pays by card" });
});

test("six unsent mutations and the typed report count as unsent changes", async () => {
  expect(await session.countUnsentChanges()).toBe(7);
});
