import { isEqual, keyBy, xor } from "es-toolkit";

import { listDivergentBalances, listWrongCharges } from "./billingInvariants";
import { listBrokenRules } from "./businessRules";
import {
  describeEdit,
  listIneffectiveCommands,
  listUnauthorisedEdits,
  listWrongValues,
} from "./editOutcomes";

export async function fetchServerRecords(user) {
  return (await user.sendRequest("GET", "/sync/changes")).changes;
}

/** Apart from pending mutations, a device's cache equals the records that its user may read. */
function listDivergences({ name, workspace: { cache, queue } }, serverRecords) {
  const patchedIds = queue.mutations
    .filter((mutation) => !mutation.rejection)
    .flatMap((mutation) => mutation.recordPatches.map(({ id }) => id));

  return Object.entries(serverRecords).flatMap(([collection, records]) => {
    const getCachedRecord = (id) =>
      patchedIds.includes(id) ? cache.applyPatches(id, []) : cache.getRecord(collection, id);
    const listUnpatchedIds = (list) =>
      list.map(({ id }) => id).filter((id) => !patchedIds.includes(id));
    const listedRecords = [
      ...cache.listRecords(collection),
      ...cache.listDeletedRecords(collection),
    ];
    const differingIds = [
      ...xor(listUnpatchedIds(listedRecords), listUnpatchedIds(records)),
      ...records
        .filter((record) => !isEqual(getCachedRecord(record.id), record))
        .map(({ id }) => id),
    ];
    return differingIds.map((id) => `${name} differs from the server in ${collection} id=${id}`);
  });
}

/** A mutation may remain only if it is rejected, or references the record of an earlier one that remains. */
function listStuckMutations({ name, workspace: { queue } }) {
  const isHeldBack = ({ request }, index) =>
    queue.mutations
      .slice(0, index)
      .flatMap(({ recordPatches }) => recordPatches)
      .some(({ id }) => JSON.stringify(request).includes(id));
  return queue.mutations
    .filter(
      (mutation, index) =>
        mutation.isAcknowledged || !(mutation.rejection || isHeldBack(mutation, index)),
    )
    .map(({ request }) => `${name} still queues ${JSON.stringify(request)}`);
}

function listLostEdits(editLog, queuedMutations) {
  const queuedIds = queuedMutations.map(({ id }) => id);
  return [...editLog.editsById.values()]
    .filter(({ id, commit }) => !commit && !queuedIds.includes(id) && !editLog.withdrawnIds.has(id))
    .map((edit) => `Lost edit: ${describeEdit(edit)}`);
}

function listLostTexts(editLog, queuedMutations, serverRecords) {
  const queuedPatches = queuedMutations.map((mutation) => mutation.recordPatches);
  const keptTexts = editLog.listTextsIn([serverRecords, queuedPatches]);
  return editLog.typedTexts
    .filter((text) => !keptTexts.includes(text) && !editLog.removedTexts.has(text))
    .map((text) => `Lost text: ${text}`);
}

/** Call it once every device has sent its queue and pulled the result. */
export async function listViolations({ devices, editLog, owner }) {
  const serverRecords = await fetchServerRecords(owner);
  const serverRecordsById = keyBy(Object.values(serverRecords).flat(), ({ id }) => id);
  const queuedMutations = devices.flatMap((device) => device.workspace.queue.mutations);
  const violations = [
    ...listBrokenRules(serverRecords),
    ...listWrongCharges(serverRecords),
    ...listUnauthorisedEdits(editLog),
    ...listWrongValues(editLog, serverRecordsById),
    ...listIneffectiveCommands(editLog, serverRecordsById),
    ...listLostEdits(editLog, queuedMutations),
    ...listLostTexts(editLog, queuedMutations, serverRecords),
    ...devices.flatMap(listStuckMutations),
  ];

  for (const device of devices) {
    const visibleRecords =
      device.user === owner ? serverRecords : await fetchServerRecords(device.user);
    violations.push(...listDivergences(device, visibleRecords));
    violations.push(...listDivergentBalances(device, visibleRecords));
    // The stored cache must agree as well as the one in memory.
    await device.restartApp();
    violations.push(...listDivergences(device, visibleRecords));
  }
  return violations;
}
