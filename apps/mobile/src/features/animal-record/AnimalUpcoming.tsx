import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import {
  isUpcoming,
  listAnimalAppointments,
} from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { CardListScreen } from "@/components/layout/CardListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { EmptyState } from "@/components/ui/EmptyState";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { DatedAppointmentItem } from "@/features/appointments/AppointmentCard";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

const PREVIEW_ROW_COUNT = 2;

function useUpcomingAppointments(animalId: string): AppointmentRead[] {
  const nowMs = useNowMs();
  return useCacheSelector((cache) =>
    listAnimalAppointments(cache, [animalId]).filter((appointment) =>
      isUpcoming(appointment, nowMs),
    ),
  );
}

function renderAppointment(appointment: AppointmentRead): ReactNode {
  return <DatedAppointmentItem appointment={appointment} />;
}

export function AnimalUpcomingSection({ animalId }: { animalId: string }): ReactNode {
  return (
    <PreviewSection
      title={t("animals.upcoming")}
      rows={useUpcomingAppointments(animalId)}
      maxRowCount={PREVIEW_ROW_COUNT}
      renderRow={renderAppointment}
      onSeeAll={() => router.push(`/animals/${animalId}/upcoming`)}
    />
  );
}

export function AnimalUpcomingScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  const appointments = useUpcomingAppointments(animalId);
  if (!animal) return <NotFoundScreen />;

  const bookAction = {
    label: t("clients.book"),
    icon: Plus,
    onPress: () => router.push({ pathname: "/calendar/appointments/new", params: { animalId } }),
  };
  return (
    <CardListScreen
      title={t("animals.upcoming")}
      subtitle={animal.name}
      rows={appointments}
      renderRow={renderAppointment}
      emptyState={
        <EmptyState
          artwork={animal.species}
          title={t("animals.noAppointments.upcoming.title")}
          message={t("animals.noAppointments.upcoming.message")}
          action={isBookable(animal) ? bookAction : undefined}
        />
      }
    />
  );
}
