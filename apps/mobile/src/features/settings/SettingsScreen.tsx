import { t } from "@faunaday/shared/i18n/translate";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { useSignOut } from "@/features/auth/useSignOut";
import { SupportListItem } from "@/features/support/SupportListItem";
import { useSessionState } from "@/stores/session";

export function SettingsScreen(): ReactNode {
  const user = useSessionState((state) => state.user);
  const signOut = useSignOut();

  return (
    <Screen header={<TabHeader title={t("common.tabs.settings")} />}>
      <ListCard>
        <ListItem
          title={user.displayName}
          subtitle={user.email}
          leading={<InitialsAvatar name={user.displayName} />}
        />
      </ListCard>
      <ListCard>
        <SupportListItem />
        <ListItem
          title={t("auth.signOut")}
          titleColor="dangerText"
          leading={<IconBadge icon={LogOut} tone="danger" />}
          trailing={null}
          onPress={signOut}
        />
      </ListCard>
    </Screen>
  );
}
