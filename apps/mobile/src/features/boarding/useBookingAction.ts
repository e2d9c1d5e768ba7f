import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import { useMainActivity } from "@/stores/useMainActivity";

import { openNewStay } from "./navigation";

export interface BookingAction {
  icon: LucideIcon;
  label: string;
  shortLabel: string;
  openEditor: (animalId: string) => void;
}

export const STAY_ACTION: BookingAction = {
  icon: BedDouble,
  label: t("boarding.newStay"),
  shortLabel: t("boarding.newStay"),
  openEditor: (animalId) => openNewStay({ animalId }),
};

const APPOINTMENT_ACTION: BookingAction = {
  icon: CalendarPlus,
  label: t("clients.book"),
  shortLabel: t("home.shortcuts.book"),
  openEditor: (animalId) =>
    router.push({ pathname: "/calendar/appointments/new", params: { animalId } }),
};

/** The main action on a client's or an animal's record: a stay at a kennel, else an appointment. */
export function useBookingAction(): BookingAction {
  return useMainActivity() === "stays" ? STAY_ACTION : APPOINTMENT_ACTION;
}
