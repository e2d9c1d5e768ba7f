import { t } from "@faunaday/shared/i18n/translate";
import { useMutation } from "@tanstack/react-query";

import { showMessage } from "@/stores/feedback";
import { useDownload, type Download } from "@/stores/useDownload";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

interface SyncedDownload {
  startDownload: (download: Download) => void;
  isDownloading: boolean;
}

/** Sends the device's waiting changes first, so that the file includes them. */
export function useSyncedDownload({ needsUploads = false } = {}): SyncedDownload {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const fileDownload = useDownload();
  const sync = useMutation({
    mutationFn: () => (needsUploads ? workspace.syncWorkspace() : workspace.syncRecords()),
  });

  function startDownload(download: Download): void {
    if (isOffline) void showMessage(t("sync.offline"), t("common.needsConnection"));
    else sync.mutate(undefined, { onSettled: () => fileDownload.mutate(download) });
  }

  return { startDownload, isDownloading: sync.isPending || fileDownload.isPending };
}
