import { formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import {
  listMissingContents,
  sendDocumentContents,
  type DocumentContents,
} from "@faunaday/shared/offline/session/documentContents";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { useMutation } from "@tanstack/react-query";
import { uniq } from "es-toolkit";

import { confirmAction, showMessage } from "@/stores/feedback";
import { useDownload, type Download } from "@/stores/useDownload";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

import { describeChange } from "./describeChange";

const MAX_LISTED_COUNT = 6;

interface SyncedDownload {
  startDownload: (download: Download) => void;
  isDownloading: boolean;
  hasDownloaded: boolean;
}

/** Resolves to true if nothing is missing, or the user accepts a document without it. */
async function confirmMissingContents(
  workspace: Workspace,
  contents: DocumentContents,
): Promise<boolean> {
  const { mutations, media } = listMissingContents(workspace, contents);
  const names = [
    ...uniq(mutations.map((mutation) => describeChange(workspace.cache, mutation))),
    ...media.map(formatMediaName),
  ];
  if (names.length === 0) return true;

  const lines = names.slice(0, MAX_LISTED_COUNT);
  if (names.length > lines.length)
    lines.push(t("changes.incompleteDocument.more", { count: names.length - lines.length }));
  return confirmAction({
    title: t("changes.incompleteDocument.title"),
    message: t("changes.incompleteDocument.message", { lines: lines.join("\n") }),
    confirmLabel: t("changes.incompleteDocument.confirm"),
  });
}

/**
 * Downloads a document that the server builds. It first sends the changes and files in contents, and
 * names those that the server still lacks.
 */
export function useSyncedDownload(contents: DocumentContents): SyncedDownload {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const fileDownload = useDownload();
  const sync = useMutation({ mutationFn: () => sendDocumentContents(workspace, contents) });

  async function confirmAndDownload(download: Download): Promise<void> {
    if (await confirmMissingContents(workspace, contents)) fileDownload.mutate(download);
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
