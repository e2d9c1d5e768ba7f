import { formatDate, formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays, countDaysBetween, toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactNode } from "react";

import type { SheetProps } from "@/components/ui/BottomSheet";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { useToday } from "@/stores/clock";

const WEEK_COUNTS = [2, 4, 6, 8];

export function BookAgainSheet({
  appointment,
  ...sheetProps
}: SheetProps & { appointment: AppointmentRead }): ReactNode {
  const { timezone } = useAppointmentSummary(appointment);
  const today = useToday();
  const appointmentDate = toLocalDate(appointment.start, timezone);
  // For a past appointment, the base date is its latest weekday, so every option is future.
  const elapsedWeeks = Math.max(0, Math.floor(countDaysBetween(appointmentDate, today) / 7));

  function openEditor(date: string): void {
    router.push({
      pathname: "/calendar/appointments/new",
      params: { copyOfId: appointment.id, date },
    });
  }

  const weekActions = WEEK_COUNTS.map((weekCount) => {
    const date = addDays(appointmentDate, (elapsedWeeks + weekCount) * 7);
    return {
      icon: CalendarPlus,
      label: t("appointments.detail.inWeeks", { weekCount }),
      description: `${formatDate(date, "long")}, ${formatTime(appointment.start, timezone)}`,
      onPress: () => openEditor(date),
    };
  });

  const otherDateAction = {
    icon: CalendarSearch,
    label: t("appointments.detail.otherDate"),
    onPress: () => openEditor(addDays(today, 1)),
  };

  return (
    <MenuSheet
      title={t("appointments.detail.bookAgain")}
      actions={[...weekActions, otherDateAction]}
      {...sheetProps}
    />
  );
}
