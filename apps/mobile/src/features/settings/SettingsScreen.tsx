import { listRestorableRecords } from "@faunaday/shared/domains/records/selectors/deletedRecords";
import { APP_VERSION } from "@faunaday/shared/http/appVersion";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import { TabHeader } from "@/components/layout/ScreenHeader";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { Card, ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { PersonSummary } from "@/components/ui/PersonSummary";
import { Section, SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { ThemeCard } from "@/features/account/ThemeCard";
import { useOpenPrivacyPolicy } from "@/features/auth/useOpenPrivacyPolicy";
import { useSignOut } from "@/features/auth/useSignOut";
import { RoleBadge } from "@/features/staff/RoleBadge";
import { SupportListItem } from "@/features/support/SupportListItem";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";
import { useSessionState } from "@/stores/session";
import { useActiveOrganisation } from "@/stores/workspace";

import { listVisibleSettings, type SettingsSection } from "./menu";

function AccountCard(): ReactNode {
  const user = useSessionState((state) => state.user);
  const { organisation, membership } = useActiveOrganisation();
  return (
    <Card onPress={() => router.push("/settings/account")}>
      <PersonSummary
        person={user}
        trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
      >
        <BadgeRow>
          <RoleBadge memberRole={membership.role} />
          <Badge label={organisation.name} />
        </BadgeRow>
      </PersonSummary>
    </Card>
  );
}

function renderSection(section: SettingsSection): ReactNode {
  return (
    <Section key={section.name} title={t(`settings.sections.${section.name}`)}>
      <ListCard>
        {section.links.map(({ name, icon, href }) => (
          <ListItem
            key={name}
            title={t(`settings.menu.${name}.title`)}
            subtitle={t(`settings.menu.${name}.description`)}
            leading={<IconBadge icon={icon} />}
            onPress={() => router.push(href)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const hasDeletedRecords = useCacheSelector((cache) => listRestorableRecords(cache).length > 0);
  const sections = listVisibleSettings(useAccess(), hasDeletedRecords);
  const firstColumnCount = Math.ceil(sections.length / 2);
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const signOut = useSignOut();

  return (
    <TwoColumnScreen
      header={<TabHeader title={t("common.tabs.settings")} />}
      firstColumn={
        <>
          <AccountCard />
          {sections.slice(0, firstColumnCount).map(renderSection)}
        </>
      }
    >
      {sections.slice(firstColumnCount).map(renderSection)}
      <SectionHeader title={t("settings.sections.app")} />
      <ThemeCard />
      <ListCard>
        <SupportListItem />
        <ListItem
          title={t("auth.privacyPolicy")}
          leading={<IconBadge icon={ShieldCheck} />}
          onPress={openPrivacyPolicy}
        />
        <ListItem
          title={t("auth.signOut")}
          titleColor="dangerText"
          leading={<IconBadge icon={LogOut} tone="danger" />}
          trailing={null}
          onPress={signOut}
        />
      </ListCard>
      <Text variant="meta" className="text-center">{`${t("common.appName")} ${APP_VERSION}`}</Text>
    </TwoColumnScreen>
  );
}
