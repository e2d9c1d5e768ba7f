import { revokeMembership } from "@faunaday/shared/api/memberships";
import {
  getStaffShortName,
  listActiveStaff,
} from "@faunaday/shared/domains/identity/selectors/staff";
import {
  countReassignmentOverlaps,
  listFutureStaffAppointments,
} from "@faunaday/shared/domains/scheduling/selectors/usage";
import { formatError } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import type { MembershipRead } from "@faunaday/shared/types/api";
import { useMutation } from "@tanstack/react-query";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import UserX from "lucide-react-native/icons/user-x";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { IconBadge } from "@/components/ui/IconBadge";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useWorkspaceSelector } from "@/stores/records";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

interface ReassignmentCardProps {
  member: MembershipRead;
  assigneeUserId: string | null;
  onChange: (assigneeUserId: string | null) => void;
}

function ReassignmentCard({ member, assigneeUserId, onChange }: ReassignmentCardProps): ReactNode {
  const canReassign = useAccess().owner;
  const nowMs = useNowMs();
  const appointments = useCacheSelector((cache) =>
    listFutureStaffAppointments(cache, member.userId, nowMs),
  );
  const overlapCount = useCacheSelector((cache) =>
    assigneeUserId ? countReassignmentOverlaps(cache, appointments, assigneeUserId) : 0,
  );
  const colleagueOptions = useCacheSelector((cache) =>
    listActiveStaff(cache)
      .filter(({ id }) => id !== member.id)
      .map(({ userId }) => ({ value: userId, label: getStaffShortName(cache, userId) })),
  );
  const label = t("staff.revoke.reassignTo");

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBadge icon={CalendarDays} />
        <Text variant="title" className="flex-1">
          {t("staff.revoke.appointments", { count: appointments.length })}
        </Text>
      </View>
      {appointments.length > 0 && !canReassign && (
        <Text variant="secondary">{t("organisations.leaving.appointmentsStay")}</Text>
      )}
      {appointments.length > 0 && canReassign && (
        <Field label={label} hint={assigneeUserId ? undefined : t("staff.revoke.notReassigned")}>
          <ChipGroup
            label={label}
            options={[...colleagueOptions, { value: null, label: t("staff.revoke.nobody") }]}
            value={assigneeUserId}
            onChange={onChange}
          />
        </Field>
      )}
      {overlapCount > 0 && <Notice title={t("staff.revoke.overlaps", { count: overlapCount })} />}
    </Card>
  );
}

export function RevokeAccessButton({ member }: { member: MembershipRead }): ReactNode {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const unsentCount = useWorkspaceSelector((current) => current.countUnsentChanges());
  const [isOpen, setIsOpen] = useState(false);
  const [assigneeUserId, setAssigneeUserId] = useState<string | null>(null);
  const isSelf = member.userId === workspace.userId;
  const label = t(isSelf ? "staff.revoke.leaveAction" : "staff.revoke.action");

  async function revokeAccess(): Promise<void> {
    // Queued bookings must reach the server first, to be reassigned with the others.
    await workspace.syncRecords();
    if (isSelf) await workspace.sendUploads();
    await revokeMembership(workspace.http, member.id, { reassignToUserId: assigneeUserId });
    await workspace.syncRecords();
    if (!isSelf) showSnackbar(t("staff.revoke.done", { name: member.displayName }));
  }
  const revocation = useMutation({ mutationFn: revokeAccess });

  return (
    <>
      <Button
        label={label}
        icon={UserX}
        variant="destructive"
        className="mt-2"
        isDisabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {revocation.isError && <Notice tone="danger" title={formatError(revocation.error)} />}
            <Button
              label={t(isSelf ? "staff.revoke.confirmLeave" : "staff.revoke.confirm")}
              variant="destructive"
              isLoading={revocation.isPending}
              onPress={revocation.mutate}
            />
          </>
        }
      >
        <Text>
          {t(isSelf ? "staff.revoke.leaveMessage" : "staff.revoke.message", {
            name: member.displayName,
          })}
        </Text>
        {isSelf && unsentCount > 0 && (
          <Notice title={t("organisations.leaving.unsentChanges", { count: unsentCount })} />
        )}
        <ReassignmentCard
          member={member}
          assigneeUserId={assigneeUserId}
          onChange={setAssigneeUserId}
        />
      </BottomSheet>
    </>
  );
}
