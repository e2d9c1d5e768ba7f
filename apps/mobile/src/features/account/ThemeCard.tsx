import { t } from "@faunaday/shared/i18n/translate";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { reportOutcome } from "@/stores/feedback";
import { useSession, useThemePreference } from "@/stores/session";

const THEMES = ["light", "dark", "system"] as const;

export function ThemeCard(): ReactNode {
  const { profile } = useSession();
  const label = t("account.theme.title");
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBadge icon={SunMoon} />
        <Text variant="title">{label}</Text>
      </View>
      <SegmentedControl
        label={label}
        options={THEMES.map((theme) => ({ value: theme, label: t(`account.theme.${theme}`) }))}
        value={useThemePreference()}
        onChange={(theme) => reportOutcome(profile.setTheme(theme))}
      />
    </Card>
  );
}
