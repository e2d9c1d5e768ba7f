import { listRejectedAttachments } from "@faunaday/shared/domains/clinical/drafts/rejectedAttachments";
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

export function RejectedAttachments({ reportId }: { reportId: string }): ReactNode {
  const attachments = useWorkspaceSelector((workspace) =>
    listRejectedAttachments(workspace, reportId),
  );
  if (attachments.length === 0) return null;
  return (
    <Section title={t("visitReports.unsaved.attachments")}>
      <ListCard>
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
