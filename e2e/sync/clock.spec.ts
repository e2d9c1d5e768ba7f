import { DAY_MS } from "@faunaday/shared/time/time";
import { expect } from "@playwright/test";

import { FAULTS, test } from "./device";

test("an edit replaces its base value, although the clock was corrected before the sync", async ({
  createDevice,
  owner,
}) => {
  const { id } = await owner.createClient();
  await owner.sendRequest("PATCH", `/clients/${id}`, { phone: "111" });
  const device = Object.assign(await createDevice(owner), { clockSkewMs: -DAY_MS });
  await device.queueEdit("clients", id, { phone: "222" });

  device.clockSkewMs = 0;
  await device.syncChanges();

  expect(await owner.listRecords("/clients")).toMatchObject([{ phone: "222" }]);
});

test("a device's edits keep their order across a restart and a clock change", async ({
  createDevice,
  owner,
}) => {
  const { id } = await owner.createClient();
  const device = await createDevice(owner);
  await device.queueEdit("clients", id, { phone: "111" });
  await device.queueEdit("clients", id, { phone: "222" });
  device.faults = { [`/clients/${id}`]: FAULTS.loseResponse };
  await device.syncChanges();

  await device.restartApp();
  Object.assign(device, { faults: {}, clockSkewMs: DAY_MS });
  await device.syncChanges();

  expect(await owner.listRecords("/clients")).toMatchObject([{ phone: "222" }]);
});

test("a clock set forward since the last sync gives an older edit no precedence", async ({
  createDevice,
  owner,
}) => {
  const { id } = await owner.createClient();
  const device = Object.assign(await createDevice(owner), { clockSkewMs: DAY_MS });
  await device.queueEdit("clients", id, { phone: "111" });
  await owner.sendRequest("PATCH", `/clients/${id}`, { phone: "222" });

  device.clockSkewMs += 60_000;
  await device.syncChanges();

  expect(await owner.listRecords("/clients")).toMatchObject([{ phone: "222" }]);
});
