import { formatTimeRange } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ColorDot } from "@/components/ui/ColorDot";
import { COMPACT_AVATAR_SIZE, CompactRow, RowMark } from "@/components/ui/CompactRow";
import { StatusChangeHighlight } from "@/components/ui/StatusChangeHighlight";
import { AppointmentStatusBadge } from "@/features/appointments/AppointmentStatusBadge";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";

interface DayListRowProps {
  appointment: AppointmentRead;
  onPress: (appointmentId: string) => void;
}

export function DayListRow({ appointment, onPress }: DayListRowProps): ReactNode {
  const { animal, client, staffName, treatments, timezone } = useAppointmentSummary(appointment);
  const { id, notes, place, status } = appointment;
  return (
    <StatusChangeHighlight record={appointment}>
      <CompactRow
        title={animal?.name ?? ""}
        // Without a client, the first line of the notes may name a visitor.
        titleSuffix={client ? client.lastName || client.firstName : notes.split("\n", 1)[0]}
        subtitle={joinDetails(
          formatTimeRange(appointment, timezone),
          treatments.map(({ name }) => name).join(", "),
          staffName,
        )}
        warning={animal?.alertText}
        leading={<AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
        marks={
          <>
            {treatments.map(({ colorHex }, index) => (
              <ColorDot key={index} color={colorHex} />
            ))}
            {place === "home" && (
              <RowMark icon={House} color="accentText" label={t("appointments.places.home")} />
            )}
            <UnsentMarker recordId={id} />
          </>
        }
        trailing={status !== "booked" && <AppointmentStatusBadge status={status} />}
        onPress={() => onPress(id)}
      />
    </StatusChangeHighlight>
  );
}
