import { buildDocumentEmail } from "@faunaday/shared/domains/workflows/actions/documentEmail";
import {
  DOCUMENT_TYPES,
  getDocumentContents,
  type AnimalDocument,
} from "@faunaday/shared/domains/workflows/selectors/documents";
import { formatClientName, formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { listMissingContents } from "@faunaday/shared/offline/session/documentContents";
import type { ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { confirmMissingContents } from "@/features/sync-status/confirmMissingContents";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

interface EmailListItemProps {
  document: AnimalDocument;
  client: ClientRead;
  onDone: () => void;
}

function describeRecipient(client: ClientRead): string {
  const name = formatClientName(client);
  if (!client.email) return t("documents.email.noAddress", { name });
  const isRejected = client.rejectedEmail === client.email;
  return `${isRejected ? t("clients.rejectedEmail.title") : name}\n${formatEmail(client.email)}`;
}

async function confirmRecipient({ kind }: AnimalDocument, client: ClientRead): Promise<boolean> {
  const { emailWarning } = DOCUMENT_TYPES[kind];
  if (!emailWarning) return true;
  return confirmAction({
    title: t("documents.email.confirmTitle", { name: formatClientName(client) }),
    message: t(emailWarning),
    confirmLabel: t("documents.send"),
  });
}

export function EmailListItem({ document, client, onDone }: EmailListItemProps): ReactNode {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();

  async function queueEmail(email: string): Promise<void> {
    if (!(await confirmRecipient(document, client))) return;
    const { cache, uploadQueue } = workspace;
    // The email waits for this device's files, but cannot wait for another device's.
    const media = listMissingContents(workspace, getDocumentContents(cache, document)).media.filter(
      ({ id }) => !uploadQueue.findUpload(id),
    );
    if (!(await confirmMissingContents(cache, { mutations: [], media }))) return;
    await reportOutcome(
      workspace.saveMutations(buildDocumentEmail(workspace, document, client.id)),
      t(isOffline ? "documents.email.queuedOffline" : "documents.email.queued", { email }),
    );
  }

  function handlePress(): void {
    onDone();
    if (client.email) void queueEmail(client.email);
    else router.push(`/clients/${client.id}/edit`);
  }

  return (
    <ListItem
      title={t("documents.email.action")}
      leading={<IconBadge icon={Mail} />}
      trailing={client.email ? null : undefined}
      onPress={handlePress}
    >
      <Text variant="secondary">{describeRecipient(client)}</Text>
    </ListItem>
  );
}
