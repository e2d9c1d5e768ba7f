import { getAppointmentTotal } from "@faunaday/shared/domains/billing/selectors/prices";
import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { isOnPremises } from "@faunaday/shared/domains/scheduling/rules/visitProgress";
import { canNotifyOfRestoration } from "@faunaday/shared/domains/workflows/selectors/clientNotice";
import { listVisitSteps } from "@faunaday/shared/domains/workflows/selectors/visitSteps";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Pencil from "lucide-react-native/icons/pencil";
import UserX from "lucide-react-native/icons/user-x";
import { useState, type ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuSheet";
import { AnimalSummaryCard } from "@/features/animals/AnimalSummaryCard";
import { AppointmentStatusBadge } from "@/features/appointments/AppointmentStatusBadge";
import { CancellationSheet } from "@/features/appointments/CancellationSheet";
import { useVisitStepActions } from "@/features/appointments/useVisitStepActions";
import { DebtNotice } from "@/features/billing/DebtNotice";
import { useAmountLabel } from "@/features/billing/useCurrency";
import { AppointmentStayCard } from "@/features/boarding/AppointmentStayCard";
import { AppointmentReportSection } from "@/features/clinical/AppointmentReportSection";
import { BeforeAfterSection } from "@/features/media/BeforeAfterSection";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useAccess } from "@/stores/access";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { AppointmentFacts } from "./AppointmentFacts";
import { BookAgainSheet } from "./BookAgainSheet";
import { RestorationSheet } from "./RestorationSheet";
import { TextClientButton } from "./TextClientButton";
import { useIsAttendedToday } from "./useIsAttendedToday";
import { useStatusChange } from "./useStatusChange";
import { VisitNotesCard } from "./VisitNotesCard";
import { VisitProgress } from "./VisitProgress";

function AppointmentDetail({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const workspace = useWorkspace();
  const access = useAccess();
  const changeStatus = useStatusChange(appointment);
  const [isRebooking, setIsRebooking] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);
  const animal = useRecord("animals", appointment.animalId);
  const canBookAgain = animal !== undefined && isBookable(animal);
  const { id, status } = appointment;
  const stepActions = useVisitStepActions();
  const steps = useCacheSelector((cache) => listVisitSteps(cache, appointment));
  const isAttendedToday = useIsAttendedToday(appointment);
  const hasRecordedStep = Boolean(appointment.arrivedAt ?? appointment.readyAt);
  const showsProgress =
    steps.length > 0 &&
    (status === "booked" ? isAttendedToday : status === "done" && hasRecordedStep);
  const awaitsCollection =
    showsProgress && steps.includes("collected") && isOnPremises(appointment);
  const total = useAmountLabel((cache) => getAppointmentTotal(cache, appointment));

  async function reopenAppointment(): Promise<void> {
    if (canNotifyOfRestoration(workspace.cache, appointment, Date.now())) setIsRestoring(true);
    else await changeStatus("booked");
  }

  const header = (
    <ScreenHeader title={t("appointments.detail.title")}>
      <UnsentMarker recordId={id} />
      <IconButton
        icon={Pencil}
        label={t("appointments.edit")}
        onPress={() => router.push(`/calendar/appointments/${id}/edit`)}
      />
      {status === "booked" && (
        <MenuButton
          title={t("appointments.detail.title")}
          actions={[
            {
              icon: UserX,
              label: t("appointments.detail.markNoShow"),
              onPress: () => changeStatus("noshow"),
            },
            {
              icon: CalendarX,
              label: t("appointments.detail.cancel"),
              isDestructive: true,
              onPress: () => setIsCancelling(true),
            },
          ]}
        />
      )}
    </ScreenHeader>
  );

  const footer = (
    <ActionBar>
      {status !== "booked" && (
        <Button
          label={t(`appointments.detail.undo.${status}`)}
          variant="secondary"
          className="flex-1"
          onPress={reopenAppointment}
        />
      )}
      {canBookAgain && (
        <Button
          label={t("appointments.detail.bookAgain")}
          variant={status === "booked" ? "secondary" : "primary"}
          className="flex-1"
          onPress={() => setIsRebooking(true)}
        />
      )}
      {status === "booked" && (
        <Button
          label={joinDetails(
            t(awaitsCollection ? "visits.steps.collected" : "appointments.detail.markDone"),
            total,
          )}
          className="flex-1"
          onPress={() =>
            awaitsCollection
              ? stepActions.recordStep(appointment, "collected")
              : stepActions.markDone(appointment)
          }
        />
      )}
    </ActionBar>
  );

  const firstColumn = (
    <>
      <AnimalSummaryCard
        animalId={appointment.animalId}
        clientId={appointment.clientId}
        badges={
          (!showsProgress || status !== "booked") && <AppointmentStatusBadge status={status} />
        }
        contactAction={<TextClientButton appointment={appointment} />}
      >
        {showsProgress && (
          <VisitProgress appointment={appointment} steps={steps} stepActions={stepActions} />
        )}
      </AnimalSummaryCard>
      {status === "done" && <DebtNotice clientId={appointment.clientId} offersPayment />}
      <AppointmentFacts appointment={appointment} />
      <AppointmentStayCard appointment={appointment} />
      <VisitNotesCard appointment={appointment} />
    </>
  );

  return (
    <TwoColumnScreen hasTextInput header={header} footer={footer} firstColumn={firstColumn}>
      {access.clinical && <AppointmentReportSection appointment={appointment} />}
      {access.grooming && <BeforeAfterSection appointment={appointment} />}
      <BookAgainSheet
        appointment={appointment}
        isOpen={isRebooking}
        onClose={() => setIsRebooking(false)}
      />
      <CancellationSheet
        appointment={appointment}
        isOpen={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
      <RestorationSheet
        appointment={appointment}
        isOpen={isRestoring}
        onClose={() => setIsRestoring(false)}
      />
    </TwoColumnScreen>
  );
}

export function AppointmentDetailScreen({ appointmentId }: { appointmentId: string }): ReactNode {
  const appointment = useRecord("appointments", appointmentId);
  return appointment && !appointment.deletedAt ? (
    <AppointmentDetail appointment={appointment} />
  ) : (
    <NotFoundScreen />
  );
}
