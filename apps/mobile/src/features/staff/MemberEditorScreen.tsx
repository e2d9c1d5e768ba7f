import { updateMembership } from "@faunaday/shared/api/memberships";
import {
  memberSchema,
  ROLES,
  type MemberValues,
} from "@faunaday/shared/domains/identity/schemas/staff";
import { listActiveStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { t } from "@faunaday/shared/i18n/translate";
import { getChangedKeys } from "@faunaday/shared/offline/cache/listFields";
import { pickChangedFields } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { MembershipRead, Role } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect, useState, type ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { PersonSummary } from "@/components/ui/PersonSummary";
import { confirmAction, showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

import { MemberAccessField } from "./MemberAccessField";
import { RevokeAccessButton } from "./RevokeAccessButton";
import { MemberScheduleCard } from "./schedule/MemberScheduleCard";

/** Confirms granting the owner role, and removing it from the current user. */
async function confirmRoleChange(
  member: MembershipRead,
  role: Role,
  isSelf: boolean,
): Promise<boolean> {
  if (role === member.role || (role !== "owner" && !isSelf)) return true;
  const change = isSelf ? "stepDown" : "promote";
  return confirmAction({
    title: t(`staff.member.${change}Title`, { name: member.displayName }),
    message: t(`staff.member.${change}Message`),
    confirmLabel: t(`staff.member.${change}`),
  });
}

function MemberForm({ member }: { member: MembershipRead }): ReactNode {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const [initialAccess] = useState({ role: member.role, permissions: member.permissions });
  const form = useSchemaForm(memberSchema, { access: initialAccess });
  const isSelf = member.userId === workspace.userId;

  async function saveAccess({ access }: MemberValues): Promise<false | void> {
    const changes = pickChangedFields(initialAccess, access);
    if (changes.role && !(await confirmRoleChange(member, changes.role, isSelf))) return false;
    // A request with only a role would reset the permissions to that role's defaults.
    const body = changes.role
      ? access
      : { ...changes, changedKeys: getChangedKeys(initialAccess, changes) };
    await updateMembership(workspace.http, member.id, body);
    void workspace.syncRecords();
    showSnackbar(t("staff.member.saved"));
    if (isSelf && changes.role) router.dismissTo("/settings");
    else goBack();
  }

  return (
    <FormScreen
      title={t("staff.member.title")}
      form={form}
      disabledReason={isOffline ? t("common.needsConnection") : undefined}
      onSubmit={saveAccess}
    >
      <Card>
        <PersonSummary person={member} />
      </Card>
      <MemberScheduleCard member={member} />
      <MemberAccessField control={form.control} name="access" roles={ROLES} />
      <RevokeAccessButton member={member} />
    </FormScreen>
  );
}

export function MemberEditorScreen({ membershipId }: { membershipId: string }): ReactNode {
  const member = useRecord("memberships", membershipId);
  const hasOtherOwner = useCacheSelector((cache) =>
    listActiveStaff(cache).some(({ id, role }) => role === "owner" && id !== membershipId),
  );
  const isRevoked = member?.status === "revoked";

  // A revocation closes the editor, whether it was made here or by another owner.
  useEffect(() => {
    if (isRevoked) router.dismissTo("/settings/staff");
  }, [isRevoked]);

  if (!member) return <NotFoundScreen />;
  if (hasOtherOwner && !isRevoked) return <MemberForm member={member} />;
  return (
    <Screen header={<ScreenHeader title={t("staff.member.title")} />}>
      <Card>
        <PersonSummary person={member} />
      </Card>
      <MemberScheduleCard member={member} />
      {!hasOtherOwner && (
        <Notice
          tone="accent"
          icon={ShieldCheck}
          title={t("staff.member.onlyOwnerTitle")}
          message={t("staff.member.onlyOwnerMessage")}
        />
      )}
    </Screen>
  );
}
