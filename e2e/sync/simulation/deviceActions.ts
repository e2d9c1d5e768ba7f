import { getTargetPatch, isFormEdit } from "@faunaday/shared/offline/queue/mutation";
import { DAY_MS } from "@faunaday/shared/time/time";
import { noop } from "es-toolkit";

import { sendOverHttp } from "../device";
import { FORMS, submitForm } from "./recordActions";
import { openReport } from "./reportActions";
import { ALL_PERMISSIONS } from "./SimulatedDevice";

const CLOCK_SKEWS_MS = [0, -90_000, 90_000, -DAY_MS, DAY_MS];

export function syncDevice({ device }) {
  return device.workspace.syncRecords();
}

export function toggleConnection({ device }) {
  device.isOnline = !device.isOnline;
  return device.workspace.syncRecords();
}

export async function restartApp({ device }) {
  await device.restartApp();
  await device.workspace.syncRecords();
}

export function setClock({ device, random, editLog }) {
  device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
  editLog.recordClockChange(device.workspace.queue.mutations);
}

export function expireAccessToken({ device }) {
  return device.expireAccessToken();
}

/** The network delivers a copy of a committed request, long after the original. */
export async function replayRequest({ random, editLog }) {
  const edit = random.pickItem(editLog.committedEdits);
  if (edit) await sendOverHttp(edit.commit.request).catch(noop);
}

export async function changePermissions({ device, random, owner }) {
  if (device.user === owner) return;
  const id = await owner.fetchMembershipId(device.user);
  const permissions = ALL_PERMISSIONS.filter(() => random.drawBoolean(70));
  // The server rejects a module without "calendar".
  device.permissions = permissions.includes("calendar") ? permissions : [];
  await owner.sendRequest("PATCH", `/memberships/${id}`, { permissions: device.permissions });
}

/** Presses Retry, Discard or Edit on a change under "Needs attention". */
export async function resolveRejection(context) {
  const { device, random, editLog } = context;
  const { queue, coordinator } = device.workspace;
  const mutation = random.pickItem(queue.rejectedMutations);
  const { collection, id } = getTargetPatch(mutation);
  const button = random.pickItem(["retry", "discard", "edit", "edit"]);

  if (button === "edit" && collection === "visitReports") return openReport(context, id);
  if (button === "edit" && isFormEdit(mutation) && collection in FORMS)
    return submitForm(context, collection, id);
  if (button === "retry") {
    if (mutation.rejection.code === "record_changed") editLog.recordOverride(device, mutation);
    await queue.retryRejected(mutation);
  } else {
    editLog.recordDiscard([mutation, ...queue.previewDiscard(mutation).dependentMutations]);
    await queue.discardRejected(mutation);
  }
  await coordinator.requestSync();
}
