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
  /** Other top-level paths whose screens belong to this destination. */
  relatedPaths?: readonly string[];
  labelKey: TranslationKey;
  icon: LucideIcon;
  requirement?: AccessRequirement;
}

const DESTINATIONS: readonly Destination[] = [
  {
    routeName: "index",
    path: "/",
    relatedPaths: ["/booking-requests", "/breeding", "/litters", "/search"],
    labelKey: "common.tabs.home",
    icon: House,
  },
  {
    routeName: "calendar",
    path: "/calendar",
    relatedPaths: ["/buyer-visits", "/time-off"],
    labelKey: "common.tabs.calendar",
    icon: CalendarDays,
    requirement: "calendar",
  },
  {
    routeName: "boxes",
    path: "/boxes",
    relatedPaths: ["/stays", "/diary-entries", "/register"],
    labelKey: "common.tabs.boxes",
    icon: LayoutGrid,
    requirement: "boarding",
  },
  {
    routeName: "clients",
    path: "/clients",
    relatedPaths: [
      "/animals",
      "/health-records",
      "/medicines",
      "/sessions",
      "/treatment-plans",
      "/visit-reports",
      "/weight-entries",
    ],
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

export function isWithinDestination(
  pathname: string,
  { path, relatedPaths = [] }: Destination,
): boolean {
  return [path, ...relatedPaths].includes(`/${pathname.split("/")[1]}`);
}
