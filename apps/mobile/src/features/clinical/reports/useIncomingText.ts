import type { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import type { ReportText } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { useEffect, useState } from "react";

import { useWorkspace } from "@/stores/workspace";

import type { ReportForm } from "./useReportAutosave";

/** Puts other devices' text into the form's untouched fields. Returns the text that it replaced. */
export function useIncomingText(
  draft: ReportDraft,
  { getValues, reset }: ReportForm,
): Partial<ReportText> {
  const { cache } = useWorkspace();
  const [replacedText, setReplacedText] = useState(() => draft.getReplacedText());

  useEffect(() => {
    async function showChanges(): Promise<void> {
      const changes = await draft.receiveChanges();
      if (Object.keys(changes).length === 0) return;
      reset({ ...getValues(), ...changes }, { keepErrors: true, keepIsSubmitted: true });
      setReplacedText(draft.getReplacedText());
    }
    void showChanges();
    return cache.subscribe(() => void showChanges());
  }, [cache, draft, getValues, reset]);

  return replacedText;
}
