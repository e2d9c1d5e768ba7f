import { undoImport } from "@faunaday/shared/api/imports";
import { t } from "@faunaday/shared/i18n/translate";
import type { ImportUndoResult } from "@faunaday/shared/types/api";
import { useMutation } from "@tanstack/react-query";

import { confirmAction, showError } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { formatRecordCounts, type RecordCounts } from "./importCounts";

type AddedRecords = RecordCounts & { id: string };

export interface ImportUndo {
  pendingImportId?: string;
  /** Set once an import has been undone. */
  result?: ImportUndoResult;
  requestUndo: (addedRecords: AddedRecords) => void;
}

export function useImportUndo(): ImportUndo {
  const { http, coordinator } = useWorkspace();
  const mutation = useMutation({
    mutationFn: async (importId: string) => {
      // The server keeps an edited or used record only if it has received that change.
      await coordinator.requestSync();
      return undoImport(http, importId);
    },
    onError: (error) => void showError(error),
    onSettled: () => void coordinator.requestSync(),
  });

  async function confirmUndo(addedRecords: AddedRecords): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("dataTransfer.undo.confirmTitle"),
      message: t("dataTransfer.undo.confirmMessage", { records: formatRecordCounts(addedRecords) }),
      confirmLabel: t("dataTransfer.undo.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(addedRecords.id);
  }

  return {
    pendingImportId: mutation.isPending ? mutation.variables : undefined,
    result: mutation.data,
    requestUndo: (addedRecords) => void confirmUndo(addedRecords),
  };
}
