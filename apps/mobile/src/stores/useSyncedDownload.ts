import { t } from "@faunaday/shared/i18n/translate";
import { isUnacknowledged } from "@faunaday/shared/offline/queue/mutation";
import { useMutation } from "@tanstack/react-query";

import { showMessage } from "./feedback";
import { useDownload, type Download } from "./useDownload";
import { useIsOffline, useWorkspace } from "./workspace";

interface SyncedDownloadOptions {
  /** Also waits for pending media, for a file that prints photos. */
  needsUploads?: boolean;
  /** The download is rejected while a change to one of these records stays in the queue. */
  recordIds?: readonly string[];
}

interface SyncedDownload {
  startDownload: (download: Download) => void;
  isDownloading: boolean;
}

/** Sends the device's waiting changes first, so that the server's file includes them. */
export function useSyncedDownload({
  needsUploads = false,
  recordIds = [],
}: SyncedDownloadOptions = {}): SyncedDownload {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const fileDownload = useDownload();
  const sync = useMutation({
    mutationFn: () => (needsUploads ? workspace.syncWorkspace() : workspace.syncRecords()),
  });

  function downloadIfSynced(download: Download): void {
    const hasUnsentChanges = workspace.queue.mutations
      .filter(isUnacknowledged)
      .some(({ recordPatches }) => recordPatches.some(({ id }) => recordIds.includes(id)));
    if (hasUnsentChanges) void showMessage(t("sync.staleFile.title"), t("sync.staleFile.message"));
    else fileDownload.mutate(download);
  }

  function startDownload(download: Download): void {
    if (isOffline) void showMessage(t("sync.offline"), t("common.needsConnection"));
    else sync.mutate(undefined, { onSettled: () => downloadIfSynced(download) });
  }

  return { startDownload, isDownloading: sync.isPending || fileDownload.isPending };
}
