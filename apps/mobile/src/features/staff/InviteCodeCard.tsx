import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { InviteRead, IssuedInvite } from "@faunaday/shared/types/api";
import Copy from "lucide-react-native/icons/copy";
import MailCheck from "lucide-react-native/icons/mail-check";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { copyText } from "@/components/ui/copyText";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useActiveOrganisation } from "@/stores/workspace";

export function formatInviteExpiry(invite: InviteRead, timezone: string): string {
  return formatDate(toLocalDate(invite.expiresAt, timezone), "dayMonth");
}

export function InviteCodeCard({ invite }: { invite: IssuedInvite }): ReactNode {
  const { services } = useRuntime();
  const { organisation, location } = useActiveOrganisation();
  const { code, email, url } = invite;

  async function shareInvite(): Promise<void> {
    const message = t("staff.invite.shareMessage", { name: organisation.name, code, email, url });
    if ((await services.shareText(message)) === "copied") showSnackbar(t("common.copied"));
  }

  return (
    <Card>
      <View className="items-center gap-3 px-2 pt-2">
        <IconBadge icon={MailCheck} tone="success" size={64} />
        <Text className="max-w-full text-center">
          {t("staff.invite.sentMessage", { email: formatEmail(email) })}
        </Text>
      </View>
      <View className="rounded-input bg-accentSoft px-3 py-4">
        <Text variant="metric" color="accentText" selectable className="text-center">
          {code}
        </Text>
      </View>
      <Text variant="secondary" className="text-center">
        {t("staff.invite.validity", { date: formatInviteExpiry(invite, location.timezone) })}
      </Text>
      <View className="flex-row gap-2.5">
        <Button
          label={t("common.copy")}
          icon={Copy}
          variant="secondary"
          className="flex-1"
          onPress={() => copyText(code)}
        />
        <Button
          label={t("common.share")}
          icon={Share2}
          variant="secondary"
          className="flex-1"
          onPress={() => reportOutcome(shareInvite())}
        />
      </View>
    </Card>
  );
}
