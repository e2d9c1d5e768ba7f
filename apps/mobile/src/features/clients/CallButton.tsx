import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";

import { callPhone } from "./contactLinks";

export function CallButton({ client }: { client: ClientRead | undefined }): ReactNode {
  const phone = client?.phone;
  if (!phone) return null;
  return (
    <IconButton
      icon={Phone}
      tone="accent"
      label={t("clients.contact.callName", { name: formatClientName(client) })}
      onPress={() => callPhone(phone)}
    />
  );
}
