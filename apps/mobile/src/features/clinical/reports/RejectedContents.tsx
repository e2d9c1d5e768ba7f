import { listRejectedAttachments } from "@faunaday/shared/domains/clinical/drafts/rejectedAttachments";
import { listRejectedLines } from "@faunaday/shared/domains/clinical/drafts/rejectedLines";
import { formatReportLine } from "@faunaday/shared/domains/clinical/formatters/reportLines";
import { formatFileSize, formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { LocalFileThumbnail } from "@/features/media/LocalFileThumbnail";
import { useWorkspaceSelector } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";

export function RejectedContents({ reportId }: { reportId: string }): ReactNode {
  const weightUnit = useWeightUnit();
  const attachments = useWorkspaceSelector((workspace) =>
    listRejectedAttachments(workspace, reportId),
  );
  const lines = useWorkspaceSelector((workspace) =>
    listRejectedLines(workspace, reportId)
      .map(({ line }) => line)
      .filter(({ deletedAt }) => !deletedAt),
  );
  if (lines.length + attachments.length === 0) return null;
  return (
    <Section title={t("visitReports.unsaved.contents")}>
      <ListCard>
        {lines.map((line) => (
          <ListItem key={line.id} title={formatReportLine(line, weightUnit)} />
        ))}
        {attachments.map((attachment) => (
          <ListItem
            key={attachment.id}
            title={formatMediaName(attachment)}
            subtitle={formatFileSize(attachment.sizeBytes)}
            leading={
              attachment.kind === "photo" ? (
                <LocalFileThumbnail file={attachment} size={44} />
              ) : (
                <IconBadge icon={Paperclip} size={44} />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
