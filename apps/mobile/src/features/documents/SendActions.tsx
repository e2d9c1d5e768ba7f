import { canMailClients } from "@faunaday/shared/domains/identity/selectors/staff";
import {
  DOCUMENT_TYPES,
  findRecipient,
  getDocumentContents,
  type AnimalDocument,
} from "@faunaday/shared/domains/workflows/selectors/documents";
import { t } from "@faunaday/shared/i18n/translate";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Spinner } from "@/components/ui/Spinner";
import { EmailConfirmationNotice } from "@/features/auth/EmailConfirmationNotice";
import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

import { EmailListItem } from "./EmailListItem";

interface SendActionsProps {
  document: AnimalDocument;
  onDone: () => void;
}

export function SendActions({ document, onDone }: SendActionsProps): ReactNode {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const today = useToday();
  const client = useCacheSelector((cache) => findRecipient(cache, document));
  const isMailEnabled = useCacheSelector(canMailClients);
  const { startDownload, isDownloading } = useSyncedDownload(
    getDocumentContents(workspace.cache, document),
    onDone,
  );

  function sharePdf(): void {
    const { title, getPath } = DOCUMENT_TYPES[document.kind];
    if (isDownloading) return;
    startDownload({
      path: getPath(document.recordId),
      title: `${document.animal.name} ${t(title).toLowerCase()} ${today}`,
      format: "pdf",
    });
  }

  return (
    <>
      <ListCard>
        {client && isMailEnabled && (
          <EmailListItem document={document} client={client} onDone={onDone} />
        )}
        <ListItem
          title={t("documents.share")}
          subtitle={t(isOffline ? "common.needsConnection" : "documents.shareHint")}
          titleColor={isOffline ? "textMuted" : undefined}
          leading={<IconBadge icon={Share} tone={isOffline ? "neutral" : "accent"} />}
          trailing={isDownloading ? <Spinner size={20} /> : null}
          onPress={sharePdf}
        />
      </ListCard>
      {client && !isMailEnabled && <EmailConfirmationNotice />}
    </>
  );
}
