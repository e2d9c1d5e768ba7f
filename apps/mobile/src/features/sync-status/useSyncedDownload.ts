import { t } from "@faunaday/shared/i18n/translate";
import {
  listMissingContents,
  sendDocumentContents,
  type DocumentContents,
} from "@faunaday/shared/offline/session/documentContents";
import { useMutation } from "@tanstack/react-query";

import { showMessage } from "@/stores/feedback";
import { useDownload, type Download } from "@/stores/useDownload";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

import { confirmMissingContents } from "./confirmMissingContents";

interface SyncedDownload {
  startDownload: (download: Download) => void;
  isDownloading: boolean;
  hasDownloaded: boolean;
}

/**
 * Downloads a document that the server builds. It first sends the changes and files in contents, and
 * names those that the server still lacks.
 */
export function useSyncedDownload(
  contents: DocumentContents,
  onDownloaded?: () => void,
): SyncedDownload {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const fileDownload = useDownload();
  const sync = useMutation({ mutationFn: () => sendDocumentContents(workspace, contents) });

  async function confirmAndDownload(download: Download): Promise<void> {
    if (await confirmMissingContents(workspace.cache, listMissingContents(workspace, contents)))
      fileDownload.mutate(download, { onSuccess: onDownloaded });
  }

  function startDownload(download: Download): void {
    if (isOffline) void showMessage(t("sync.offline"), t("common.needsConnection"));
    else sync.mutate(undefined, { onSettled: () => void confirmAndDownload(download) });
  }

  return {
    startDownload,
    isDownloading: sync.isPending || fileDownload.isPending,
    hasDownloaded: fileDownload.isSuccess,
  };
}
