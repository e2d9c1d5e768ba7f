import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Card, ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { PersonSummary } from "@/components/ui/PersonSummary";
import { EmailConfirmationNotice } from "@/features/auth/EmailConfirmationNotice";
import { useAccess } from "@/stores/access";
import { useSessionState } from "@/stores/session";
import { useActiveOrganisation } from "@/stores/workspace";

import { MembershipCard } from "./MembershipCard";

export function AccountScreen(): ReactNode {
  const user = useSessionState((state) => state.user);
  const { membership } = useActiveOrganisation();
  const access = useAccess();
  return (
    <Screen header={<ScreenHeader title={t("account.title")} />}>
      <EmailConfirmationNotice />
      <Card>
        <PersonSummary person={user} />
      </Card>
      <ListCard>
        <ListItem
          title={t("account.name")}
          subtitle={user.displayName}
          leading={<IconBadge icon={User} />}
          onPress={() => router.push("/settings/account/name")}
        />
        {access.clinical && (
          <ListItem
            title={t("documents.credentials.title")}
            subtitle={membership.credentials ?? t("documents.credentials.empty")}
            leading={<IconBadge icon={GraduationCap} />}
            onPress={() => router.push("/settings/account/credentials")}
          />
        )}
        <ListItem
          title={t("account.changePassword")}
          subtitle={t("account.changePasswordHint")}
          leading={<IconBadge icon={Lock} />}
          onPress={() => router.push("/settings/account/password")}
        />
      </ListCard>
      <MembershipCard />
      <ListCard>
        <ListItem
          title={t("account.deletion.title")}
          titleColor="dangerText"
          leading={<IconBadge icon={Trash} tone="danger" />}
          onPress={() => router.push("/delete-account")}
        />
      </ListCard>
    </Screen>
  );
}
