import { isUpcoming } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatDate, formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import Bell from "lucide-react-native/icons/bell";
import Car from "lucide-react-native/icons/car";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/Section";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { composeText } from "@/features/clients/contactLinks";
import { useNowMs } from "@/stores/clock";
import { useActiveOrganisation } from "@/stores/workspace";

const DROP_OFF_MODULES = ["grooming", "boarding", "clinic"] as const;

/** Opens the phone's messaging app with a prefilled text, which the user reviews and sends. */
export function TextClientSection({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const { animal, client, timezone } = useAppointmentSummary(appointment);
  const { organisation } = useActiveOrganisation();
  const nowMs = useNowMs();
  const phone = client?.phone;
  if (!animal || !phone) return null;

  const { status, place } = appointment;
  const date = toLocalDate(appointment.start, timezone);
  const isAttendedToday =
    date === toLocalDate(nowMs, timezone) && (status === "booked" || status === "done");
  const hasDropOffs = DROP_OFF_MODULES.some((module) => organisation.modules.includes(module));
  const values = {
    clientName: client.firstName,
    animalName: animal.name,
    businessName: organisation.name,
    date: formatDate(date, "long"),
    time: formatTime(appointment.start, timezone),
  };

  return (
    <Section title={t("appointments.texts.title", values)}>
      <ShortcutRow>
        {isUpcoming(appointment, nowMs) && (
          <Shortcut
            icon={Bell}
            label={t("appointments.texts.reminder")}
            onPress={() => composeText(phone, t("appointments.texts.reminderBody", values))}
          />
        )}
        {isAttendedToday && place === "home" && status === "booked" && (
          <Shortcut
            icon={Car}
            label={t("appointments.texts.onMyWay")}
            onPress={() => composeText(phone, t("appointments.texts.onMyWayBody", values))}
          />
        )}
        {isAttendedToday && place === "onsite" && hasDropOffs && (
          <Shortcut
            icon={CircleCheck}
            label={t("appointments.texts.ready")}
            onPress={() => composeText(phone, t("appointments.texts.readyBody", values))}
          />
        )}
        <Shortcut
          icon={MessageSquare}
          label={t("appointments.texts.blank")}
          onPress={() => composeText(phone)}
        />
      </ShortcutRow>
    </Section>
  );
}
