import { listFreeColleagues } from "@faunaday/shared/domains/scheduling/selectors/reassignment";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { AppointmentRead, MembershipRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";

import type { SheetProps } from "@/components/ui/BottomSheet";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

/** Offers the colleagues who are free for the whole of appointment. */
export function ColleagueSheet({
  appointment,
  ...sheetProps
}: SheetProps & { appointment: AppointmentRead }): ReactNode {
  const workspace = useWorkspace();
  const colleagues = useCacheSelector((cache) => listFreeColleagues(cache, appointment));
  const animalName = useRecord("animals", appointment.animalId)?.name ?? "";

  function reassignAppointment({ userId, displayName }: MembershipRead): void {
    const mutation = buildUpdateMutation("appointments", appointment, { staffUserId: userId });
    void reportOutcome(
      workspace.saveMutations(mutation),
      t("timeOff.reassignment.reassigned", { animalName, staffName: displayName }),
    );
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={t("timeOff.reassignment.reassignNamed", { animalName })}
      actions={[
        ...colleagues.map((member) => ({
          icon: UserCheck,
          label: member.displayName,
          description: t("timeOff.reassignment.isFree"),
          onPress: () => reassignAppointment(member),
        })),
        {
          icon: CalendarSearch,
          label: t("timeOff.reassignment.findTime"),
          description: colleagues.length === 0 ? t("timeOff.reassignment.nobodyFree") : undefined,
          onPress: () => router.push(`/calendar/appointments/${appointment.id}/edit`),
        },
      ]}
    />
  );
}
