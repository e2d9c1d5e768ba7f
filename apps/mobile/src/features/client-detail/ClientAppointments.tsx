import {
  isUpcoming,
  listClientAppointments,
} from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { DatedAppointmentItem } from "@/features/appointments/AppointmentCard";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useNowMs } from "@/stores/clock";
import { useClientHistory, type HistoryStatus } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";

const PREVIEW_ROW_COUNT = 3;
const PERIODS = ["upcoming", "past"] as const;
const PERIOD_TITLES = { upcoming: t("animals.upcoming"), past: t("clients.pastAppointments") };

type Period = (typeof PERIODS)[number];

interface ClientAppointments extends Record<Period, AppointmentRead[]> {
  historyStatus: HistoryStatus;
}

/** Both lists start with the appointment nearest to now. */
function useClientAppointments(clientId: string): ClientAppointments {
  const nowMs = useNowMs();
  const appointments = useCacheSelector((cache) => listClientAppointments(cache, clientId));
  return {
    upcoming: appointments.filter((appointment) => isUpcoming(appointment, nowMs)),
    past: appointments.filter((appointment) => !isUpcoming(appointment, nowMs)).reverse(),
    historyStatus: useClientHistory(clientId),
  };
}

function renderAppointment(appointment: AppointmentRead): ReactNode {
  return <DatedAppointmentItem appointment={appointment} showsAnimal />;
}

export function ClientAppointmentSections({ clientId }: { clientId: string }): ReactNode {
  const appointments = useClientAppointments(clientId);
  return (
    <>
      {PERIODS.map((period) => (
        <PreviewSection
          key={period}
          title={PERIOD_TITLES[period]}
          rows={appointments[period]}
          maxRowCount={PREVIEW_ROW_COUNT}
          renderRow={renderAppointment}
          onSeeAll={() => router.push(`/clients/${clientId}/appointments?period=${period}`)}
        />
      ))}
      <HistoryNotice status={appointments.historyStatus} />
    </>
  );
}

export function ClientAppointmentsScreen({
  clientId,
  period,
}: {
  clientId: string;
  period: Period;
}): ReactNode {
  const client = useRecord("clients", clientId);
  const appointments = useClientAppointments(clientId);
  const isComplete = period === "upcoming" || appointments.historyStatus === "complete";
  if (!client) return <NotFoundScreen />;

  return (
    <CardListScreen
      title={PERIOD_TITLES[period]}
      subtitle={formatClientName(client)}
      rows={appointments[period]}
      renderRow={renderAppointment}
      listHeader={!isComplete && <HistoryNotice status={appointments.historyStatus} />}
      emptyState={
        isComplete && (
          <EmptyState
            title={t(`animals.noAppointments.${period}.title`)}
            message={t(`animals.noAppointments.${period}.message`)}
          />
        )
      }
    />
  );
}
