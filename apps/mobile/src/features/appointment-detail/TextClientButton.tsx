import { isUpcoming } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import Bell from "lucide-react-native/icons/bell";
import Car from "lucide-react-native/icons/car";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { formatClientText } from "@/features/appointments/clientTexts";
import { composeText } from "@/features/clients/contactLinks";
import { useNowMs } from "@/stores/clock";
import { useRecord } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

import { useIsAttendedToday } from "./useIsAttendedToday";

const DROP_OFF_MODULES = ["grooming", "boarding", "clinic"] as const;
const TEXT_ICONS = { reminder: Bell, onMyWay: Car, ready: CircleCheck };

/** Offers the texts that apply. Each opens the phone's messaging app, where the user sends it. */
export function TextClientButton({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const client = useRecord("clients", appointment.clientId);
  const isAttendedToday = useIsAttendedToday(appointment);
  const nowMs = useNowMs();
  const [isOpen, setIsOpen] = useState(false);
  const phone = client?.phone;
  if (!phone) return null;

  const { status, place, arrivedAt } = appointment;
  const hasDropOffs = DROP_OFF_MODULES.some((module) => organisation.modules.includes(module));
  const title = t("appointments.texts.title", { clientName: client.firstName });
  const prefilledActions = compact<keyof typeof TEXT_ICONS | false>([
    isUpcoming(appointment, nowMs) && !arrivedAt && "reminder",
    isAttendedToday && place === "home" && status === "booked" && "onMyWay",
    isAttendedToday && place === "onsite" && hasDropOffs && "ready",
  ]).map((kind) => ({
    icon: TEXT_ICONS[kind],
    label: t(`appointments.texts.${kind}`),
    onPress: () => composeText(phone, formatClientText(workspace.cache, appointment, kind)),
  }));
  const blankAction = {
    icon: MessageSquare,
    label: t("appointments.texts.blank"),
    onPress: () => composeText(phone),
  };

  return (
    <>
      <IconButton
        icon={MessageSquare}
        tone="accent"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={title}
        actions={[...prefilledActions, blankAction]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
