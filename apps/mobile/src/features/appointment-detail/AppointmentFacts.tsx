import { listAnimalAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { calculateUsualIntervalDays } from "@faunaday/shared/domains/scheduling/selectors/rebooking";
import { formatRelativeDate, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatDuration } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { ColorDot } from "@/components/ui/ColorDot";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { SavedItemPriceButton } from "@/features/billing/prices/SavedItemPriceButton";
import { openDirections } from "@/features/clients/contactLinks";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord, useRecords } from "@/stores/records";

/** The usual number of weeks between the appointments of appointment's series, or 0 without one. */
function getRepeatWeekCount(cache: RecordCache, { animalId, seriesId }: AppointmentRead): number {
  if (!seriesId) return 0;
  const series = listAnimalAppointments(cache, [animalId]).filter(
    (other) => other.seriesId === seriesId,
  );
  return Math.round((calculateUsualIntervalDays(series) ?? 0) / 7);
}

export function AppointmentFacts({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const { staffName, treatments, timezone } = useAppointmentSummary(appointment);
  const location = useRecord("locations", appointment.locationId);
  const hasSeveralLocations = useRecords("locations").length > 1;
  const repeatWeekCount = useCacheSelector((cache) => getRepeatWeekCount(cache, appointment));
  const date = formatRelativeDate(toLocalDate(appointment.start, timezone), useToday());
  const hasPrices = useAccess().billing;
  const { address } = appointment;

  return (
    <ListCard>
      <ListItem
        title={`${date}, ${formatTimeRange(appointment, timezone)}`}
        subtitle={joinDetails(
          staffName && t("visits.withStaff", { staffName }),
          appointment.place === "home"
            ? t("appointments.places.home")
            : hasSeveralLocations && location?.name,
          repeatWeekCount > 0 && t("visits.repeats", { count: repeatWeekCount }),
        )}
        leading={<IconBadge icon={Clock} />}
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
      {treatments.map(({ name, colorHex, minutes }, index) => (
        <ListItem
          key={index}
          title={name}
          leading={<ColorDot color={colorHex} size={12} />}
          trailing={<Text variant="secondary">{formatDuration(minutes)}</Text>}
          action={hasPrices && <SavedItemPriceButton appointment={appointment} itemIndex={index} />}
        />
      ))}
    </ListCard>
  );
}
