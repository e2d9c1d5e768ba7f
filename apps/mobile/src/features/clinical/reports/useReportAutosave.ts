import type { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import type { ReportText } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { isEqual } from "es-toolkit";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { confirmDiscard } from "@/components/forms/confirmDiscard";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { useLeaveConfirmation } from "@/components/layout/useLeaveConfirmation";
import { showError } from "@/stores/feedback";
import { useHasSyncFailed } from "@/stores/workspace";

const AUTOSAVE_INTERVAL_MS = 2_000;

export type ReportForm = SchemaForm<ReportText, ReportText>;

/**
 * Stores the form's text on every change, and queues it periodically and when the screen or the app
 * is left. Returns whether the device failed to store the text. Leaving then asks first.
 */
export function useReportAutosave(
  draft: ReportDraft,
  { subscribe, getValues, reset }: ReportForm,
  isNewReport: boolean,
): boolean {
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const hasSyncFailed = useHasSyncFailed();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          draft.setText(values).then(
            () => setHasStorageFailed(false),
            () => setHasStorageFailed(true),
          );
        },
      }),
    [subscribe, draft],
  );

  useFocusEffect(
    useCallback(() => {
      // A screen above this one may have edited the same report.
      const text = draft.loadText();
      if (!isEqual(text, getValues())) reset(text);

      const saveTypedText = (): void => void draft.saveTypedText().catch(showError);
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "background") saveTypedText();
      });
      return () => {
        subscription.remove();
        saveTypedText();
      };
    }, [draft, getValues, reset]),
  );

  // Offline, each interval would add a mutation that cannot be sent.
  useFocusEffect(
    useCallback(() => {
      if (hasSyncFailed) return;
      const timer = setInterval(
        () => void draft.saveTypedText().catch(() => setHasStorageFailed(true)),
        AUTOSAVE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [draft, hasSyncFailed]),
  );

  useEffect(() => {
    if (isNewReport) return () => void draft.deleteIfEmpty().catch(showError);
  }, [draft, isNewReport]);

  useLeaveConfirmation(hasStorageFailed, confirmDiscard);

  return hasStorageFailed;
}
