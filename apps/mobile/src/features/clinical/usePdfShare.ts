import { t } from "@faunaday/shared/i18n/translate";
import { isUnsent } from "@faunaday/shared/offline/mutation";
import { useState } from "react";

import { showMessage } from "@/stores/feedback";
import { useDownload, type Download } from "@/stores/useDownload";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

interface PdfRequest extends Omit<Download, "format"> {
  /** The records that the document prints. */
  recordIds: readonly string[];
}

/** The server builds the PDF, so this first sends the queue, and refuses if a change stays in it. */
export function usePdfShare({ recordIds, ...download }: PdfRequest): {
  sharePdf: () => void;
  isSharing: boolean;
} {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const pdfDownload = useDownload();
  const [isSyncing, setIsSyncing] = useState(false);

  function hasUnsentChanges(): boolean {
    return workspace.queue.mutations
      .filter(isUnsent)
      .some(({ recordPatches }) => recordPatches.some(({ id }) => recordIds.includes(id)));
  }

  async function sharePdf(): Promise<void> {
    if (isOffline)
      return showMessage(t("visitReports.pdf.offlineTitle"), t("visitReports.pdf.offlineMessage"));
    setIsSyncing(true);
    await workspace.coordinator.requestSync();
    setIsSyncing(false);
    if (hasUnsentChanges())
      return showMessage(
        t("visitReports.pdf.unsyncedTitle"),
        t("visitReports.pdf.unsyncedMessage"),
      );
    pdfDownload.mutate({ ...download, format: "pdf" });
  }

  return { sharePdf, isSharing: isSyncing || pdfDownload.isPending };
}
