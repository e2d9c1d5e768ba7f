import type { home } from "@faunaday/shared/i18n/en/home";
import type { CollectionName } from "@faunaday/shared/types/records";
import type { Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Clock from "lucide-react-native/icons/clock";
import Heart from "lucide-react-native/icons/heart";
import Palette from "lucide-react-native/icons/palette";
import PawPrint from "lucide-react-native/icons/paw-print";
import UserPlus from "lucide-react-native/icons/user-plus";

import type { MainActivity } from "@/stores/useMainActivity";

export interface SetupStep {
  name: keyof typeof home.setup.steps;
  icon: LucideIcon;
  href: Href;
  /** The step is complete once this collection has a record. If unset, once it is opened. */
  collection?: CollectionName;
}

const CLIENT_STEP: SetupStep = {
  name: "client",
  icon: UserPlus,
  href: "/clients/new",
  collection: "clients",
};

export const SETUP_STEPS: Record<MainActivity, readonly SetupStep[]> = {
  appointments: [
    CLIENT_STEP,
    {
      name: "appointment",
      icon: CalendarPlus,
      href: "/calendar/appointments/new",
      collection: "appointments",
    },
    { name: "treatments", icon: Palette, href: "/settings/treatments" },
    { name: "hours", icon: Clock, href: "/settings/hours" },
  ],
  stays: [CLIENT_STEP, { name: "stay", icon: BedDouble, href: "/stays/new", collection: "stays" }],
  breeding: [
    { name: "animal", icon: PawPrint, href: "/animals/new", collection: "animals" },
    { name: "litter", icon: Heart, href: "/litters/new", collection: "litters" },
  ],
};
