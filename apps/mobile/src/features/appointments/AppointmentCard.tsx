import { formatDate, formatTime, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren, ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { ListCard } from "@/components/ui/Card";
import { ColorDot } from "@/components/ui/ColorDot";
import { ListItem } from "@/components/ui/ListItem";
import { StatisticTile } from "@/components/ui/StatisticTile";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import { useFontScale } from "@/theme/fontScale";

import { AppointmentStatusBadge } from "./AppointmentStatusBadge";
import { useAppointmentSummary, type TreatmentSummary } from "./useAppointmentSummary";

const MAX_FONT_SCALE_WITH_AVATAR = 1.3;

function AppointmentBadges({
  appointment,
  treatments,
  alertText,
  hidesPlace,
}: {
  appointment: AppointmentRead;
  treatments: TreatmentSummary[];
  alertText?: string | null;
  hidesPlace?: boolean;
}): ReactNode {
  return (
    <BadgeRow>
      {treatments.map(({ name, colorHex }, index) => (
        <Badge key={index} label={name} leading={<ColorDot color={colorHex} />} />
      ))}
      {appointment.place === "home" && !hidesPlace && (
        <Badge tone="accent" icon={House} label={t("appointments.places.home")} />
      )}
      {appointment.status !== "booked" && <AppointmentStatusBadge status={appointment.status} />}
      {alertText ? <Badge tone="danger" icon={TriangleAlert} label={alertText} /> : null}
      <UnsentMarker recordId={appointment.id} />
    </BadgeRow>
  );
}

export function openAppointment(appointmentId: string): void {
  router.push(`/calendar/appointments/${appointmentId}`);
}

interface AppointmentCardProps extends PropsWithChildren {
  appointment: AppointmentRead;
  isHighlighted?: boolean;
  onPress?: (appointmentId: string) => void;
}

/** A row in one day's list, titled by time and animal. children describe the place. */
export function AppointmentCard({
  appointment,
  isHighlighted,
  onPress = openAppointment,
  children,
}: AppointmentCardProps): ReactNode {
  const { animal, client, staffName, treatments, timezone } = useAppointmentSummary(appointment);
  const hasWidthForAvatar = useFontScale() <= MAX_FONT_SCALE_WITH_AVATAR;
  return (
    <ListCard>
      <ListItem
        title={animal?.name ?? ""}
        subtitle={joinDetails(
          // Without a client, the first line of the notes may name a visitor.
          client ? formatClientName(client) : appointment.notes.split("\n", 1)[0],
          staffName && t("appointments.withStaff", { staffName }),
        )}
        leading={
          <StatisticTile
            figure={formatTime(appointment.start, timezone)}
            caption={formatTime(appointment.end, timezone)}
            isWide={!getDeviceLocale().uses24HourClock}
            isHighlighted={isHighlighted}
          />
        }
        trailing={hasWidthForAvatar && <AnimalAvatar animal={animal} />}
        statusRecord={appointment}
        onPress={() => onPress(appointment.id)}
      >
        <AppointmentBadges
          appointment={appointment}
          treatments={treatments}
          alertText={animal?.alertText}
          hidesPlace={children !== undefined}
        />
      </ListItem>
      {children}
    </ListCard>
  );
}

/** A row in an animal's or a client's list, with the date first. */
export function DatedAppointmentItem({
  appointment,
  showsAnimal,
}: {
  appointment: AppointmentRead;
  showsAnimal?: boolean;
}): ReactNode {
  const { animal, staffName, treatments, timezone } = useAppointmentSummary(appointment);
  const today = useToday();
  const date = toLocalDate(appointment.start, timezone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const timeAndStaff = compact([
    formatTimeRange(appointment, timezone),
    staffName && t("appointments.withStaff", { staffName }),
  ]).join(" ");

  return (
    <ListItem
      title={showsAnimal && animal ? animal.name : timeAndStaff}
      subtitle={joinDetails(!isThisYear && date.slice(0, 4), showsAnimal && timeAndStaff)}
      leading={
        <StatisticTile
          figure={formatDate(date, "day")}
          caption={formatDate(date, "month")}
          isHighlighted={date >= today && appointment.status === "booked"}
        />
      }
      statusRecord={appointment}
      onPress={() => openAppointment(appointment.id)}
    >
      <AppointmentBadges appointment={appointment} treatments={treatments} />
    </ListItem>
  );
}
