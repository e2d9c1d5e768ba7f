import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";

import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { callPhone, composeEmail, composeText } from "@/features/clients/contactLinks";

export function ContactShortcuts({ client: { phone, email } }: { client: ClientRead }): ReactNode {
  if (!phone && !email) return null;
  return (
    <ShortcutRow>
      {phone ? (
        <>
          <Shortcut
            icon={Phone}
            label={t("clients.contact.call")}
            onPress={() => callPhone(phone)}
          />
          <Shortcut
            icon={MessageSquare}
            label={t("clients.contact.text")}
            onPress={() => composeText(phone)}
          />
        </>
      ) : null}
      {email ? (
        <Shortcut
          icon={Mail}
          label={t("clients.contact.email")}
          onPress={() => composeEmail(email)}
        />
      ) : null}
    </ShortcutRow>
  );
}
