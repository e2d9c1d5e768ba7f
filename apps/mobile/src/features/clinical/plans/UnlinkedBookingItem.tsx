import { buildAppointmentSession } from "@faunaday/shared/domains/clinical/actions/planSessions";
import { formatRelativeDate, formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import Calendar from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { TextButton } from "@/components/ui/TextButton";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

interface UnlinkedBookingItemProps {
  planId: string;
  appointment: AppointmentRead;
}

/** Offers to make appointment a session of the plan. */
export function UnlinkedBookingItem({ planId, appointment }: UnlinkedBookingItemProps): ReactNode {
  const workspace = useWorkspace();
  const { timezone, treatments } = useAppointmentSummary(appointment);
  const time = joinDetails(
    formatRelativeDate(toLocalDate(appointment.start, timezone), useToday()),
    formatTime(appointment.start, timezone),
  );

  async function addSession(): Promise<void> {
    const creation = buildAppointmentSession(workspace.cache, appointment, { planId, timezone });
    await reportOutcome(workspace.saveMutations(creation));
  }

  return (
    <ListItem
      title={time}
      subtitle={joinDetails(
        t("treatmentPlans.join.unlinked"),
        ...treatments.map(({ name }) => name),
      )}
      leading={<IconBadge icon={Calendar} tone="neutral" />}
      action={
        <TextButton
          label={t("treatmentPlans.join.add")}
          accessibilityLabel={t("treatmentPlans.join.addBooking", { time })}
          onPress={addSession}
        />
      }
    />
  );
}
