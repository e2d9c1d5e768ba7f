import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { SectionHeader } from "@/components/ui/Section";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import type { HistoryStatus } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { AbsenceBadges } from "./AbsenceBadges";
import { DayListRow } from "./DayListRow";
import { MonthCalendar } from "./MonthCalendar";
import { BreedingEventPills } from "../BreedingEventPills";

interface MonthViewProps {
  date: string;
  historyStatus: HistoryStatus;
  onSelectDate: (date: string) => void;
  onOpenDay: () => void;
  onOpenAppointment: (appointmentId: string) => void;
}

export function MonthView({
  date,
  historyStatus,
  onSelectDate,
  onOpenDay,
  onOpenAppointment,
}: MonthViewProps): ReactNode {
  const location = useActiveLocation();
  const appointments = useCacheSelector((cache) =>
    listScheduledAppointments(cache, location, date),
  );

  const header = (
    <>
      <MonthCalendar date={date} onSelectDate={onSelectDate} />
      <SectionHeader
        title={formatDate(date, "long")}
        action={{ label: t("calendar.openDay"), onPress: onOpenDay }}
      />
      <AbsenceBadges date={date} />
      <BreedingEventPills date={date} />
      <HistoryNotice status={historyStatus} />
    </>
  );
  const emptyState = historyStatus === "complete" && (
    <ListCard>
      <ListItem
        title={t("calendar.emptyDay.title")}
        subtitle={t("calendar.emptyDay.message")}
        leading={<IconBadge icon={CalendarDays} tone="neutral" />}
      />
    </ListCard>
  );

  return (
    <RecordList
      isOneCard
      records={appointments}
      header={header}
      emptyState={emptyState}
      renderRecord={(appointment) => (
        <DayListRow appointment={appointment} onPress={onOpenAppointment} />
      )}
    />
  );
}
