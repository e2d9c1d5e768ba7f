import { readFileSync } from "node:fs";

import { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { expect, test } from "@playwright/test";

import { launchUpgradedDevice, RELEASE_DIRECTORY, startUpgradedServer, STORAGE } from "./release";
import { ApiUser, PASSWORD } from "../support/api";

// The tests share one upgrade.
test.describe.configure({ mode: "default" });

let server;
let device;
let owner;

const findRecord = async (path, predicate) => (await owner.listRecords(path)).find(predicate);
const findMedia = (name) => findRecord("/media", ({ fileName }) => fileName === name);

async function downloadFile(path) {
  return (await owner.request.get(path, { headers: owner.headers })).body();
}

test.beforeAll(async ({ playwright }, testInfo) => {
  server = await startUpgradedServer(testInfo.outputPath("data"));
  await server.waitUntilReady();
  device = await launchUpgradedDevice(server.url);
  await device.syncChanges();

  owner = new ApiUser(await playwright.request.newContext({ baseURL: server.url }));
  const { email } = STORAGE.credentials.user;
  owner.credentials = await owner.sendRequest("POST", "/auth/login", { email, password: PASSWORD });
  owner.orgId = device.workspace.orgId;
});

test.afterAll(async () => {
  device?.sessions.session?.stopSync();
  await server.stopServer();
});

test("the device fetches its records again in the new schema", () => {
  expect(device.workspace.cache.listRecords("animals")).toMatchObject([
    { name: "Biscuit", mergedIntoId: null },
  ]);
});

test("the device's queues are empty after one sync", () => {
  const { queue, uploadQueue } = device.workspace;

  expect([...queue.mutations, ...uploadQueue.uploads]).toEqual([]);
});

test("the queued booking is made for the animal's client", async () => {
  const [client] = await owner.listRecords("/clients");

  const booking = await findRecord("/appointments", ({ notes }) => notes === "Glucose curve");

  expect(booking).toMatchObject({ start: "2027-01-19T09:00:00Z", clientId: client.id });
});

test("the queued hours change closes Friday", async () => {
  const [{ hoursRules }] = await owner.listRecords("/locations");

  expect(new Set(hoursRules.map(({ weekday }) => weekday))).toEqual(new Set([0, 1, 2, 3, 5]));
});

test("the queued signature locks the stored and the queued text", async () => {
  expect(await findRecord("/visit-reports", ({ signedAt }) => signedAt)).toMatchObject({
    findings: "Glucose 21 mmol/L",
    therapy: "Insulin 2 IU",
    signedDetails: { clientName: "Zoë Clarke" },
  });
});

test("the queued photo is uploaded", async () => {
  const { id } = await findMedia("paw.jpg");

  const content = await downloadFile(`/media/${id}`);

  expect([content.toString("base64")]).toEqual(Object.values(STORAGE.base64FilesByUri));
});

test("the stored photo is still served", async () => {
  const { id, path } = await findMedia("walk.jpg");

  const content = await downloadFile(`/media/${id}`);

  expect(content).toEqual(readFileSync(`${RELEASE_DIRECTORY}/media/${path}`));
});

test("a report's typed text syncs when its editor saves", async () => {
  const isDraft = ({ signedAt }) => !signedAt;
  const report = await findRecord("/visit-reports", isDraft);
  const draft = new ReportDraft(device.workspace, report.id, report);
  draft.loadText();

  await device.runOnDeviceClock(() => draft.saveText());
  await device.syncChanges();

  expect((await findRecord("/visit-reports", isDraft)).findings).toBe("Warm left carpus");
});

test("a form keeps its draft", async () => {
  const [client] = await owner.listRecords("/clients");

  const draft = device.workspace.drafts.getDraft(`client:${client.id}`);

  expect(draft.changes).toEqual({ notes: "Pays by card" });
});
