import { formatTreatmentNames } from "@faunaday/shared/domains/boarding/formatters/appointments";
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import { listStayAppointments } from "@faunaday/shared/domains/boarding/selectors/stayAppointments";
import { listCompanionStays } from "@faunaday/shared/domains/boarding/selectors/stays";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead, StayRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Scissors from "lucide-react-native/icons/scissors";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { COMPACT_AVATAR_SIZE, CompactRow } from "@/components/ui/CompactRow";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { AppointmentStatusBadge } from "@/features/appointments/AppointmentStatusBadge";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

import { HouseholdRow } from "../HouseholdRow";
import { getGroomEditorRoute } from "../navigation";
import { StayStatusBadge } from "../StayBadges";

function AppointmentItem({
  appointment,
  timezone,
}: {
  appointment: AppointmentRead;
  timezone: string;
}): ReactNode {
  const title = useCacheSelector((cache) => formatTreatmentNames(cache, appointment));
  return (
    <CompactRow
      title={title}
      subtitle={formatDateTime(appointment.start, timezone)}
      leading={
        <IconBadge
          icon={useAccess().grooming ? Scissors : CalendarClock}
          size={COMPACT_AVATAR_SIZE}
        />
      }
      trailing={<AppointmentStatusBadge status={appointment.status} />}
      onPress={() => router.push(`/calendar/appointments/${appointment.id}`)}
    />
  );
}

/** The client's other guests, and the guest's appointments during the stay. */
export function RelatedBookingsCard({
  stay,
  timezone,
}: {
  stay: StayRead;
  timezone: string;
}): ReactNode {
  const access = useAccess();
  const { companionStays, appointments } = useCacheSelector((cache) => ({
    companionStays: listCompanionStays(cache, stay),
    appointments: listStayAppointments(cache, stay, timezone),
  }));
  const canAddGroom =
    access.grooming &&
    access.calendar &&
    isOpenStay(stay) &&
    !appointments.some(({ status }) => status === "booked");
  if (companionStays.length === 0 && appointments.length === 0 && !canAddGroom) return null;

  return (
    <ListCard>
      {companionStays.map((companionStay) => (
        <HouseholdRow
          key={companionStay.id}
          stays={[companionStay]}
          subtitle={t("boarding.editor.companions")}
          trailing={<StayStatusBadge stay={companionStay} />}
        />
      ))}
      {appointments.map((appointment) => (
        <AppointmentItem key={appointment.id} appointment={appointment} timezone={timezone} />
      ))}
      {canAddGroom && (
        <CompactRow
          title={t("boarding.detail.addGroom")}
          subtitle={t("boarding.detail.addGroomHint")}
          leading={<IconBadge icon={Scissors} size={COMPACT_AVATAR_SIZE} />}
          trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
          onPress={() => router.push(getGroomEditorRoute(stay, timezone))}
        />
      )}
    </ListCard>
  );
}
