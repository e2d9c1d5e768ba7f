import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { findPreviousVisit } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatNearbyDate, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatDuration } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";

import { Card, ListCard } from "@/components/ui/Card";
import { ColorDot } from "@/components/ui/ColorDot";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { openDirections } from "@/features/clients/contactLinks";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

export function AppointmentFacts({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const { treatments, timezone } = useAppointmentSummary(appointment);
  const staffName = useCacheSelector((cache) => getStaffName(cache, appointment.staffUserId));
  const location = useRecord("locations", appointment.locationId);
  const today = useToday();
  const { address } = appointment;

  return (
    <>
      <ListCard>
        <ListItem
          title={formatTimeRange(appointment, timezone)}
          subtitle={formatNearbyDate(toLocalDate(appointment.start, timezone), today, "long")}
          leading={<IconBadge icon={Clock} />}
        />
        <ListItem
          title={staffName}
          subtitle={joinDetails(
            t(`appointments.places.${appointment.place}`),
            appointment.place === "onsite" && location?.name,
          )}
          leading={<IconBadge icon={User} />}
        />
        {appointment.place === "home" && address ? (
          <ListItem
            title={address}
            subtitle={t("appointments.detail.directions")}
            leading={<IconBadge icon={MapPin} />}
            trailing={<Icon icon={Navigation} color="accentText" />}
            onPress={() => openDirections(address)}
          />
        ) : null}
      </ListCard>
      <ListCard>
        {treatments.map(({ name, colorHex, minutes }, index) => (
          <ListItem
            key={index}
            title={name}
            leading={<ColorDot color={colorHex} size={12} />}
            trailing={<Text variant="secondary">{formatDuration(minutes)}</Text>}
          />
        ))}
      </ListCard>
    </>
  );
}

export function PreviousVisitNotes({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const previousVisit = useCacheSelector((cache) =>
    findPreviousVisit(cache, appointment.animalId, Date.parse(appointment.start)),
  );
  const { timezone } = useAppointmentSummary(previousVisit ?? appointment);
  const today = useToday();
  if (!previousVisit?.notes) return null;

  const date = formatNearbyDate(toLocalDate(previousVisit.start, timezone), today, "dayMonth");
  return (
    <Card>
      <LabelledValue
        label={t("appointments.detail.lastTime", { date })}
        value={previousVisit.notes}
        isParagraph
      />
    </Card>
  );
}
