import { t, type TranslationKey } from "@faunaday/shared/i18n/translate";
import type { DeletionEffect, DeletionOutcome } from "@faunaday/shared/types/api";
import { router, type Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { reportOutcome } from "@/stores/feedback";
import { useSession } from "@/stores/session";
import type { Tone } from "@/theme/tones";

interface OutcomePresentation {
  icon: LucideIcon;
  tone: Tone;
  link?: { labelKey: TranslationKey; href: Href };
}

const OUTCOME_PRESENTATIONS: Record<DeletionOutcome, OutcomePresentation> = {
  leave: { icon: LogOut, tone: "neutral" },
  delete: {
    icon: Trash,
    tone: "danger",
    link: { labelKey: "account.deletion.exportFirst", href: "/settings/export" },
  },
  blocked: {
    icon: Users,
    tone: "warning",
    link: { labelKey: "account.deletion.openStaff", href: "/settings/staff" },
  },
};

/** The effect of account deletion on one organisation, with a link to any prerequisite. */
export function DeletionEffectCard({ effect }: { effect: DeletionEffect }): ReactNode {
  const session = useSession();
  const { icon, tone, link } = OUTCOME_PRESENTATIONS[effect.outcome];

  async function openInOrganisation(href: Href): Promise<void> {
    if (await reportOutcome(session.selectOrganisation(effect.orgId))) router.dismissTo(href);
  }

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconBadge icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="title">{effect.organisationName}</Text>
          <Text variant="secondary">
            {t(`account.deletion.outcomes.${effect.outcome}`, { count: effect.otherMemberCount })}
          </Text>
        </View>
      </View>
      {link && (
        <Button
          label={t(link.labelKey)}
          variant="secondary"
          size="small"
          onPress={() => openInOrganisation(link.href)}
        />
      )}
    </Card>
  );
}
