import { listBookingsToReassign } from "@faunaday/shared/domains/scheduling/selectors/reassignment";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { goBack } from "@/components/layout/navigation";
import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { ColleagueSheet } from "./ColleagueSheet";
import { ReassignmentCard } from "./ReassignmentCard";

export function ReassignmentScreen(): ReactNode {
  const nowMs = useNowMs();
  const appointments = useCacheSelector((cache) => listBookingsToReassign(cache, nowMs));
  // The selection outlives isOpen, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ appointment: AppointmentRead; isOpen: boolean }>();
  const count = appointments.length;

  return (
    <Screen header={<ScreenHeader title={t("timeOff.reassignment.title")} />} isScrollable={false}>
      <RecordList
        records={appointments}
        header={
          count > 0 && <Text variant="secondary">{t("timeOff.reassignment.hint", { count })}</Text>
        }
        emptyState={
          <EmptyState
            title={t("timeOff.reassignment.emptyTitle")}
            message={t("timeOff.reassignment.emptyMessage")}
            action={{ label: t("timeOff.reassignment.done"), onPress: goBack }}
          />
        }
        renderRecord={(appointment) => (
          <ReassignmentCard
            appointment={appointment}
            onReassign={() => setSheet({ appointment, isOpen: true })}
          />
        )}
      />
      {sheet && <ColleagueSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Screen>
  );
}
