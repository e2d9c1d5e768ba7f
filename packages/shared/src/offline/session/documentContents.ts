import { uniq } from "es-toolkit";

import { listUnsentUploads } from "./uploadLifecycle";
import type { Workspace } from "./Workspace";
import type { MediaRead } from "../../types/api";
import type { AnyRecord, CollectionName, RecordOf } from "../../types/records";
import {
  changesRecord,
  getPatchedRecord,
  getTargetPatch,
  isUnacknowledged,
  type QueuedMutation,
} from "../queue/mutation";

/** The records that a document built by the server shows. true stands for a whole collection. */
export type DocumentContents =
  "all" | { [C in CollectionName]?: true | ((record: RecordOf<C>) => boolean) };

export interface MissingContents {
  mutations: QueuedMutation[];
  /** Files that this or another device has not uploaded. */
  media: MediaRead[];
  /** The shown records that either list concerns. */
  recordIds: string[];
}

function isShown(
  contents: DocumentContents,
  collection: CollectionName,
  record: AnyRecord | undefined,
): boolean {
  const filter = contents === "all" || contents[collection];
  if (typeof filter !== "function") return filter === true;
  return record !== undefined && (filter as (record: AnyRecord) => boolean)(record);
}

export function listMissingContents(
  { cache, queue }: Workspace,
  contents: DocumentContents,
): MissingContents {
  const listShownIds = ({ recordPatches }: QueuedMutation): string[] =>
    recordPatches
      .filter(changesRecord)
      .filter((patch) => isShown(contents, patch.collection, getPatchedRecord(cache, patch)))
      .map(({ id }) => id);
  const mutations = queue.mutations
    .filter(isUnacknowledged)
    .filter((mutation) => listShownIds(mutation).length > 0);
  const media = (["pending", "failed"] as const)
    .flatMap((uploadState) => cache.listByField("media", "uploadState", uploadState))
    .filter((record) => isShown(contents, "media", record))
    .filter(({ id }) => !mutations.some((mutation) => getTargetPatch(mutation).id === id));
  const recordIds = uniq([...mutations.flatMap(listShownIds), ...media.map(({ id }) => id)]);
  return { mutations, media, recordIds };
}

/** Resolves once this device has sent all of contents that it can. Other files are not awaited. */
export async function sendDocumentContents(
  workspace: Workspace,
  contents: DocumentContents,
): Promise<void> {
  const hasUnsentFile = (): boolean =>
    listUnsentUploads(workspace).some(({ media }) => isShown(contents, "media", media));

  await workspace.syncRecords();
  if (!hasUnsentFile()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = workspace.state.subscribe(() => {
      if (!hasUnsentFile()) stopWaiting();
    });
    function stopWaiting(): void {
      unsubscribe();
      resolve();
    }
    void workspace.sendUploads().then(stopWaiting);
  });
  await workspace.syncRecords();
}
