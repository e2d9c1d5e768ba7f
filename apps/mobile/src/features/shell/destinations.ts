import type { TranslationKey } from "@faunaday/shared/i18n/translate";
import type { Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import PawPrint from "lucide-react-native/icons/paw-print";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";

import { useAccess, type AccessRequirement } from "@/stores/access";
import { useMainActivity } from "@/stores/useMainActivity";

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

const BREEDING_PATHS = ["/breeding", "/buyer-advice", "/litter-buyers", "/litters"];

const DESTINATIONS: readonly Destination[] = [
  {
    routeName: "index",
    path: "/",
    relatedPaths: ["/booking-requests", "/search"],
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
    routeName: "litters",
    path: "/litters",
    labelKey: "breeding.title",
    icon: PawPrint,
    requirement: "calendar",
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
  // Breeding has its own tab only where it is the main activity. Elsewhere it belongs to Home.
  const breedingRouteName = useMainActivity() === "breeding" ? "litters" : "index";
  return DESTINATIONS.filter(({ requirement }) => !requirement || access[requirement])
    .filter(({ routeName }) => routeName !== "litters" || routeName === breedingRouteName)
    .map(({ relatedPaths = [], ...destination }) => ({
      ...destination,
      relatedPaths:
        destination.routeName === breedingRouteName
          ? [...relatedPaths, ...BREEDING_PATHS]
          : relatedPaths,
    }));
}

export function isWithinDestination(
  pathname: string,
  { path, relatedPaths = [] }: Destination,
): boolean {
  return [path, ...relatedPaths].includes(`/${pathname.split("/")[1]}`);
}
