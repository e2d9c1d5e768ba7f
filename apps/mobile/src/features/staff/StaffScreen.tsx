import { getEffectivePermissions } from "@faunaday/shared/domains/identity/rules/permissions";
import { listActiveStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { MembershipRead } from "@faunaday/shared/types/api";
import { sortBy } from "es-toolkit";
import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { TextButton } from "@/components/ui/TextButton";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation, useIsOffline } from "@/stores/workspace";

import { PendingInvitesSection } from "./PendingInvitesSection";
import { RoleBadge } from "./RoleBadge";

function MemberListItem({ member }: { member: MembershipRead }): ReactNode {
  const { organisation, membership } = useActiveOrganisation();
  const shownPermissions =
    member.role === "operator" ? getEffectivePermissions(member, organisation.modules) : [];
  return (
    <ListItem
      title={member.displayName}
      subtitle={formatEmail(member.email)}
      leading={<InitialsAvatar name={member.displayName} />}
      onPress={() => router.push(`/settings/staff/${member.id}`)}
    >
      <BadgeRow>
        <RoleBadge memberRole={member.role} />
        {member.id === membership.id && <Badge label={t("staff.you")} />}
        {shownPermissions.map((permission) => (
          <Badge key={permission} label={t(`staff.permissions.${permission}.name`)} />
        ))}
      </BadgeRow>
    </ListItem>
  );
}

/** The email is empty once the person has deleted their account. */
function FormerMemberListItem({
  member: { displayName, email },
}: {
  member: MembershipRead;
}): ReactNode {
  return (
    <ListItem
      title={displayName}
      titleColor="textMuted"
      leading={<IconBadge icon={UserX} tone="neutral" size={44} />}
      subtitle={formatEmail(email) || t("staff.accountDeleted")}
      action={
        email !== "" && (
          <TextButton
            label={t("staff.inviteAgain")}
            accessibilityLabel={t("staff.inviteAgainNamed", { name: displayName })}
            onPress={() => router.push({ pathname: "/settings/staff/invite", params: { email } })}
          />
        )
      }
    />
  );
}

export function StaffScreen(): ReactNode {
  const isOffline = useIsOffline();
  const members = useCacheSelector(listActiveStaff);
  const formerMembers = useCacheSelector((cache) =>
    sortBy(cache.listByField("memberships", "status", "revoked"), ["displayName"]),
  );

  return (
    <Screen
      header={<ScreenHeader title={t("staff.title")} />}
      footer={
        <ActionBar>
          <Button
            label={t("staff.invite.action")}
            icon={UserPlus}
            className="flex-1"
            isDisabled={isOffline}
            onPress={() => router.push("/settings/staff/invite")}
          />
        </ActionBar>
      }
    >
      <ListCard>
        {members.map((member) => (
          <MemberListItem key={member.id} member={member} />
        ))}
      </ListCard>
      <PendingInvitesSection hasColleagues={members.length > 1} />
      {formerMembers.length > 0 && (
        <Section title={t("staff.formerStaff")}>
          <ListCard>
            {formerMembers.map((member) => (
              <FormerMemberListItem key={member.id} member={member} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
