import { findAppointmentStay } from "@faunaday/shared/domains/boarding/selectors/stayAppointments";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { useAccess } from "@/stores/access";
import { useCacheSelector, useRecord } from "@/stores/records";

import { openStay } from "./navigation";
import { getStayKindIcon, getStayKindTone } from "./StayBadges";

/** Links an appointment to the stay during which it takes place, if there is one. */
export function AppointmentStayCard({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const { timezone } = useAppointmentSummary(appointment);
  const stay = useCacheSelector((cache) => findAppointmentStay(cache, appointment, timezone));
  const box = useRecord("boxes", stay?.boxId);
  if (!useAccess().boarding || !stay || !box) return null;
  return (
    <ListCard>
      <ListItem
        title={t("boarding.detail.stayingIn", { box: box.name })}
        subtitle={t("boarding.detail.leavesAt", {
          time: formatDateTime(stay.plannedOut, timezone),
        })}
        leading={<IconBadge icon={getStayKindIcon(stay.kind)} tone={getStayKindTone(stay.kind)} />}
        onPress={() => openStay(stay.id)}
      />
    </ListCard>
  );
}
