import type { TranslationKey } from "@faunaday/shared/i18n/translate";
import type { Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";

import { useAccess, type AccessRequirement } from "@/stores/access";

export interface Destination {
  /** The route's file name in the (tabs) group. */
  routeName: string;
  path: Extract<Href, string>;
  labelKey: TranslationKey;
  icon: LucideIcon;
  requirement?: AccessRequirement;
}

const DESTINATIONS: readonly Destination[] = [
  { routeName: "index", path: "/", labelKey: "common.tabs.home", icon: House },
  {
    routeName: "calendar",
    path: "/calendar",
    labelKey: "common.tabs.calendar",
    icon: CalendarDays,
    requirement: "calendar",
  },
  {
    routeName: "boxes",
    path: "/boxes",
    labelKey: "common.tabs.boxes",
    icon: LayoutGrid,
    requirement: "boarding",
  },
  {
    routeName: "clients",
    path: "/clients",
    labelKey: "common.tabs.clients",
    icon: Users,
    requirement: "calendar",
  },
  { routeName: "settings", path: "/settings", labelKey: "common.tabs.settings", icon: Settings },
];

export function useDestinations(): Destination[] {
  const access = useAccess();
  return DESTINATIONS.filter(({ requirement }) => !requirement || access[requirement]);
}
