import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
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
import { AppointmentReportSection } from "@/features/clinical/AppointmentReportSection";
import { BeforeAfterSection } from "@/features/media/BeforeAfterSection";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useAccess } from "@/stores/access";
import { useRecord } from "@/stores/records";

import { AppointmentFacts, PreviousVisitNotes } from "./AppointmentFacts";
import { BookAgainSheet } from "./BookAgainSheet";
import { TextClientSection } from "./TextClientSection";
import { useStatusChange } from "./useStatusChange";

function AppointmentDetail({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const access = useAccess();
  const changeStatus = useStatusChange(appointment);
  const [isRebooking, setIsRebooking] = useState(false);
  const animal = useRecord("animals", appointment.animalId);
  const canBookAgain = animal !== undefined && isBookable(animal);
  const { id, status } = appointment;

  const header = (
    <ScreenHeader title={t("appointments.detail.title")}>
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
              onPress: () => changeStatus("cancelled"),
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
          onPress={() => changeStatus("booked")}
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
          label={t("appointments.detail.markDone")}
          className="flex-1"
          onPress={() => changeStatus("done")}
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
          <>
            <AppointmentStatusBadge status={status} />
            <UnsentMarker recordId={id} />
          </>
        }
      />
      <AppointmentFacts appointment={appointment} />
      <NotesCard record={appointment} />
      <PreviousVisitNotes appointment={appointment} />
    </>
  );

  return (
    <TwoColumnScreen header={header} footer={footer} firstColumn={firstColumn}>
      {access.clinical && <AppointmentReportSection appointment={appointment} />}
      {access.grooming && <BeforeAfterSection appointment={appointment} />}
      <TextClientSection appointment={appointment} />
      <BookAgainSheet
        appointment={appointment}
        isOpen={isRebooking}
        onClose={() => setIsRebooking(false)}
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
