/**
 * release_0.1.0 holds a server's data and an offline device's storage, as that release wrote them.
 * Never edit it: a failure means that an upgrade loses data.
 */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";

import { DAY_MS } from "@faunaday/shared/time/time";
import { expect } from "@playwright/test";

import { findFreePort, HOST } from "../support/ports";
import { Device } from "../sync/device";

export const RELEASE_DIRECTORY = "e2e/upgrade/release_0.1.0";
export const STORAGE = JSON.parse(readFileSync(`${RELEASE_DIRECTORY}/device.json`, "utf8"));

/** The device's access token has expired by then, and its refresh token has not. */
const UPGRADE_TIME_MS = Date.parse(STORAGE.capturedAt) + DAY_MS;

/** The database is PostgreSQL if FAUNADAY_TEST_DATABASE_URL is set. */
export async function startUpgradedServer(dataDirectory) {
  const port = await findFreePort();
  const startTime = new Date(UPGRADE_TIME_MS).toISOString();
  const serverProcess = spawn(
    "server/.venv/bin/python",
    ["e2e/upgrade/serve_upgraded_data.py", RELEASE_DIRECTORY, dataDirectory, `${port}`, startTime],
    { env: { ...process.env, PYTHONPATH: "server:." }, stdio: "inherit" },
  );
  const exit = once(serverProcess, "exit");
  const url = `http://${HOST}:${port}`;
  return {
    url,
    waitUntilReady: () => expect(() => fetch(`${url}/health`)).toPass({ intervals: [200] }),
    async stopServer() {
      serverProcess.kill("SIGINT");
      await exit;
    },
  };
}

async function sendUpload({ url, headers, fields }, bytes) {
  const body = new FormData();
  for (const [name, value] of Object.entries<string>(fields)) body.set(name, value);
  body.set("file", new Blob([bytes]));
  const response = await fetch(url, { method: "POST", headers, body });
  return { status: response.status, body: await response.text() };
}

/** Launches today's app on the release's storage, without syncing. */
export async function launchUpgradedDevice(apiUrl) {
  const device = new Device(apiUrl);
  const { credentialStore, fileSystem, openStore } = device.platform;
  await credentialStore.writeCredentials(STORAGE.credentials);
  for (const [storeName, values] of Object.entries(STORAGE.stores))
    for (const [key, value] of Object.entries(values))
      await openStore(storeName).writeEntries([[key, JSON.stringify(value)]]);
  for (const [uri, content] of Object.entries<string>(STORAGE.base64FilesByUri))
    fileSystem.bytesByUri.set(uri, Buffer.from(content, "base64"));
  fileSystem.sendUpload = sendUpload;
  device.clockSkewMs = UPGRADE_TIME_MS - Date.now();
  await device.runOnDeviceClock(() => device.restartApp());
  return device;
}
