import type { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { t } from "@faunaday/shared/i18n/translate";
import Paperclip from "lucide-react-native/icons/paperclip";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { AttachmentList } from "@/features/media/AttachmentList";
import { MediaSourceSheet } from "@/features/media/MediaSourceSheet";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";

export function ReportAttachments({
  draft,
  animalId,
}: {
  draft: ReportDraft;
  animalId: string;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const attachments = useCacheSelector((cache) =>
    cache.listByField("media", "visitReportId", draft.reportId),
  );
  const target = { animalId, visitReportId: draft.reportId };

  async function openPicker(): Promise<void> {
    // Android may kill the app while the camera is open, so the report must exist beforehand.
    if (await reportOutcome(draft.ensureCreated())) setIsPicking(true);
  }

  return (
    <Section title={t("visitReports.groups.attachments")}>
      <AttachmentList media={attachments} />
      <Button
        label={t("visitReports.addAttachment")}
        icon={Paperclip}
        variant="secondary"
        onPress={openPicker}
      />
      <MediaSourceSheet isOpen={isPicking} target={target} onClose={() => setIsPicking(false)} />
    </Section>
  );
}
