import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead, StayKind } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import CircleCheck from "lucide-react-native/icons/circle-check";
import House from "lucide-react-native/icons/house";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";

import type { AppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import type { ColorName } from "@/theme/tokens";

export interface EventMark {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

export function listEventMarks(
  { status, place }: AppointmentRead,
  { animal }: AppointmentSummary,
  { needsReassignment, stayKind }: { needsReassignment: boolean; stayKind?: StayKind },
): EventMark[] {
  return compact<EventMark | false | null>([
    status === "done" && {
      icon: CircleCheck,
      color: "successText",
      label: t("appointments.statuses.done"),
    },
    status === "noshow" && {
      icon: UserX,
      color: "warningText",
      label: t("appointments.statuses.noshow"),
    },
    needsReassignment && {
      icon: CalendarOff,
      color: "warningText",
      label: t("calendar.toReassign"),
    },
    place === "home" && { icon: House, color: "accentText", label: t("appointments.places.home") },
    stayKind === "boarding" && {
      icon: Moon,
      color: "boardingText",
      label: t("boarding.kinds.boarding"),
    },
    stayKind === "daycare" && {
      icon: Sun,
      color: "daycareText",
      label: t("boarding.kinds.daycare"),
    },
    animal?.alertText
      ? { icon: TriangleAlert, color: "dangerText", label: animal.alertText }
      : null,
  ]);
}
