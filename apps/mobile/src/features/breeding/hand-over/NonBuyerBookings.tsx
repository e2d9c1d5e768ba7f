import { buildStatusChange } from "@faunaday/shared/domains/workflows/actions/appointmentStatus";
import { listNonBuyerBookings } from "@faunaday/shared/domains/workflows/selectors/handOverBookings";
import { formatRelativeDate, formatTime } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AnimalRead, AppointmentRead } from "@faunaday/shared/types/api";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { CallButton } from "@/features/clients/CallButton";
import { useNowMs, useToday } from "@/stores/clock";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

function BookingNotice({
  appointment,
  animalName,
}: {
  appointment: AppointmentRead;
  animalName: string;
}): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const visitor = useRecord("clients", appointment.clientId);
  const { timezone } = useAppointmentSummary(appointment);
  const details = joinDetails(
    formatRelativeDate(toLocalDate(appointment.start, timezone), today),
    formatTime(appointment.start, timezone),
    visitor ? formatClientName(visitor) : t("breeding.handOver.booking.own"),
  );

  async function cancelBooking(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("breeding.handOver.booking.cancelTitle"),
      message: details,
      confirmLabel: t("breeding.handOver.booking.cancel"),
      cancelLabel: t("breeding.handOver.booking.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportOutcome(
      workspace.saveMutations(...buildStatusChange(workspace.cache, appointment, "cancelled")),
      t("breeding.handOver.booking.cancelled"),
    );
  }

  return (
    <Notice
      icon={CalendarX}
      title={t("breeding.handOver.booking.title", { name: animalName })}
      message={details}
      trailing={visitor && <CallButton client={visitor} />}
    >
      <Button
        label={t("breeding.handOver.booking.cancel")}
        variant="secondary"
        size="small"
        onPress={cancelBooking}
      />
    </Notice>
  );
}

/** Offers to cancel each booking that did not pass to the animal's buyer. */
export function NonBuyerBookings({ animal }: { animal: AnimalRead }): ReactNode {
  const nowMs = useNowMs();
  const appointments = useCacheSelector((cache) => listNonBuyerBookings(cache, animal, nowMs));
  return appointments.map((appointment) => (
    <BookingNotice key={appointment.id} appointment={appointment} animalName={animal.name} />
  ));
}
