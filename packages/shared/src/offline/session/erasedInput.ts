import type { RecordCache } from "../cache/RecordCache";
import type { DraftStore } from "../drafts/DraftStore";
import { getTargetPatch } from "../queue/mutation";
import type { MutationQueue } from "../queue/MutationQueue";

interface InputStores {
  cache: RecordCache;
  queue: MutationQueue;
  drafts: DraftStore;
}

/** Removes the rejected changes and the form drafts of erased clients, which hold their details. */
export async function discardErasedInput({ cache, queue, drafts }: InputStores): Promise<void> {
  const erasedIds = cache
    .listDeletedRecords("clients")
    .filter(({ erasedAt }) => erasedAt)
    .map(({ id }) => id);
  for (const key of drafts.listKeys())
    if (erasedIds.some((id) => key.includes(id))) await drafts.removeValue(key);
  for (const mutation of queue.rejectedMutations)
    if (erasedIds.includes(getTargetPatch(mutation).id)) await queue.discardRejected(mutation);
}
