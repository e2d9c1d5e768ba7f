import { listAppointmentStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ListCard } from "@/components/ui/Card";
import { CompactButton } from "@/components/ui/CompactButton";
import { COMPACT_AVATAR_SIZE, CompactRow } from "@/components/ui/CompactRow";
import { openAppointment } from "@/features/appointments/AppointmentCard";
import { composeClientText } from "@/features/appointments/clientTexts";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

interface ReassignmentCardProps {
  appointment: AppointmentRead;
  onReassign: () => void;
}

export function ReassignmentCard({ appointment, onReassign }: ReassignmentCardProps): ReactNode {
  const workspace = useWorkspace();
  const { animal, client, staffName, treatments, timezone } = useAppointmentSummary(appointment);
  const hasColleagues = useCacheSelector((cache) =>
    listAppointmentStaff(cache).some(({ userId }) => userId !== appointment.staffUserId),
  );
  const animalName = animal?.name ?? "";

  return (
    <ListCard>
      <CompactRow
        title={animalName}
        titleSuffix={client?.lastName}
        subtitle={joinDetails(
          formatDateTime(appointment.start, timezone),
          treatments.map(({ name }) => name).join(", "),
          staffName,
        )}
        leading={<AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
        onPress={() => openAppointment(appointment.id)}
      />
      <View className="flex-row flex-wrap gap-x-2 px-cardPadding py-1.5">
        {hasColleagues && (
          <CompactButton
            variant="primary"
            label={t("timeOff.reassignment.reassign")}
            accessibilityLabel={t("timeOff.reassignment.reassignNamed", { animalName })}
            onPress={onReassign}
          />
        )}
        <CompactButton
          label={t("timeOff.reassignment.move")}
          accessibilityLabel={t("timeOff.reassignment.moveNamed", { animalName })}
          onPress={() => router.push(`/calendar/appointments/${appointment.id}/edit`)}
        />
        {client?.phone ? (
          <CompactButton
            label={t("timeOff.reassignment.text")}
            accessibilityLabel={t("timeOff.reassignment.textNamed", {
              clientName: formatClientName(client),
            })}
            onPress={() => composeClientText(workspace.cache, appointment, "reschedule")}
          />
        ) : null}
      </View>
    </ListCard>
  );
}
