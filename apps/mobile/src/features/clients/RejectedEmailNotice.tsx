import { formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import MailX from "lucide-react-native/icons/mail-x";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";

export function RejectedEmailNotice({ client }: { client: ClientRead }): ReactNode {
  // A new address hides the notice before that change has reached the server.
  if (!client.email || client.rejectedEmail !== client.email || client.deletedAt) return null;
  return (
    <Notice
      icon={MailX}
      title={t("clients.rejectedEmail.title")}
      message={t("clients.rejectedEmail.message", { email: formatEmail(client.email) })}
    >
      <Button
        label={t("clients.rejectedEmail.action")}
        size="small"
        onPress={() => router.push(`/clients/${client.id}/edit`)}
      />
    </Notice>
  );
}
