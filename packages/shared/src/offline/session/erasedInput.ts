import { isEqual } from "es-toolkit";

import type { AnyRecord } from "../../types/records";
import type { LostRecord, LostRecordStore } from "../cache/LostRecordStore";
import type { RecordCache } from "../cache/RecordCache";
import type { DraftStore } from "../drafts/DraftStore";
import { getTargetPatch } from "../queue/mutation";
import type { MutationQueue } from "../queue/MutationQueue";

interface InputStores {
  cache: RecordCache;
  queue: MutationQueue;
  drafts: DraftStore;
  lostRecordStore: LostRecordStore;
}

function getClientId(record: AnyRecord): string {
  if ("clientId" in record) return record.clientId ?? "";
  if ("recordId" in record) return record.recordId;
  return ("mergedIntoId" in record && record.mergedIntoId) || record.id;
}

/** Returns what the server's erasure keeps of a record that belongs to the erased client. */
function eraseDetails(entry: LostRecord): LostRecord[] {
  const { collection, record } = entry;
  if ("erasedAt" in record) return record.erasedAt ? [entry] : [];
  if (["bookingRequests", "litterBuyers", "textConflicts"].includes(collection)) return [];
  if ("keptAtAddress" in record) return [{ ...entry, record: { ...record, keptAtAddress: null } }];
  if ("place" in record) return [{ ...entry, record: { ...record, address: null } }];
  if (!("signedDetails" in record && record.signedDetails)) return [entry];
  const signedDetails = { ...record.signedDetails, clientAddress: null, clientPhone: null };
  return [{ ...entry, record: { ...record, signedDetails } }];
}

/** Removes erased clients' details from the form drafts, rejected changes and lost records. */
export async function discardErasedInput({
  cache,
  queue,
  drafts,
  lostRecordStore,
}: InputStores): Promise<void> {
  const erasedIds = cache
    .listDeletedRecords("clients")
    .filter(({ erasedAt }) => erasedAt)
    .map(({ id }) => id);
  for (const key of drafts.listKeys())
    if (erasedIds.some((id) => key.includes(id))) await drafts.removeValue(key);
  for (const mutation of queue.rejectedMutations)
    if (erasedIds.includes(getTargetPatch(mutation).id)) await queue.discardRejected(mutation);

  const { lostRecords } = lostRecordStore.state.getState();
  const retainedRecords = lostRecords.flatMap((entry) =>
    erasedIds.includes(getClientId(entry.record)) ? eraseDetails(entry) : entry,
  );
  if (!isEqual(retainedRecords, lostRecords)) await lostRecordStore.replaceRecords(retainedRecords);
}
