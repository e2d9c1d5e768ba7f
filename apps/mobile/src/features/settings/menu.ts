import type { settings } from "@faunaday/shared/i18n/en/settings";
import type { Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Bell from "lucide-react-native/icons/bell";
import Blocks from "lucide-react-native/icons/blocks";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Clock from "lucide-react-native/icons/clock";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Globe from "lucide-react-native/icons/globe";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MapPin from "lucide-react-native/icons/map-pin";
import Palette from "lucide-react-native/icons/palette";
import Store from "lucide-react-native/icons/store";
import Tag from "lucide-react-native/icons/tag";
import Upload from "lucide-react-native/icons/upload";
import Users from "lucide-react-native/icons/users";

import type { Access, AccessRequirement } from "@/stores/access";

interface SettingsLink {
  name: keyof typeof settings.menu;
  icon: LucideIcon;
  href: Href;
  /** The member must meet all of them. */
  requirements: readonly AccessRequirement[];
}

export interface SettingsSection {
  name: keyof typeof settings.sections;
  links: readonly SettingsLink[];
}

const SETTINGS_MENU: readonly SettingsSection[] = [
  {
    name: "booking",
    links: [
      {
        name: "treatments",
        icon: Palette,
        href: "/settings/treatments",
        requirements: ["manager"],
      },
      { name: "hours", icon: Clock, href: "/settings/hours", requirements: ["manager"] },
      {
        name: "onlineBooking",
        icon: Globe,
        href: "/settings/online-booking",
        requirements: ["manager"],
      },
      { name: "reminders", icon: Bell, href: "/settings/reminders", requirements: ["manager"] },
    ],
  },
  {
    name: "billing",
    links: [
      {
        name: "takings",
        icon: ChartColumn,
        href: "/takings",
        requirements: ["billing", "manager"],
      },
      { name: "prices", icon: Tag, href: "/settings/prices", requirements: ["billing", "owner"] },
    ],
  },
  {
    name: "boarding",
    links: [
      {
        name: "boxes",
        icon: LayoutGrid,
        href: "/settings/boxes",
        requirements: ["boarding", "manager"],
      },
      { name: "register", icon: ClipboardList, href: "/register", requirements: ["register"] },
    ],
  },
  {
    name: "business",
    links: [
      { name: "staff", icon: Users, href: "/settings/staff", requirements: ["owner"] },
      { name: "locations", icon: MapPin, href: "/settings/locations", requirements: ["manager"] },
      { name: "modules", icon: Blocks, href: "/settings/modules", requirements: ["manager"] },
      { name: "business", icon: Store, href: "/settings/business", requirements: ["manager"] },
      {
        name: "letterhead",
        icon: FileText,
        href: "/settings/letterhead",
        requirements: ["manager"],
      },
    ],
  },
  {
    name: "data",
    links: [
      {
        name: "import",
        icon: Upload,
        href: "/settings/import",
        requirements: ["calendar", "manager"],
      },
      { name: "export", icon: Download, href: "/settings/export", requirements: ["owner"] },
      {
        name: "recentlyDeleted",
        icon: ArchiveRestore,
        href: "/settings/recently-deleted",
        requirements: ["calendar", "manager"],
      },
    ],
  },
];

export function listVisibleSettings(access: Access, hasDeletedRecords: boolean): SettingsSection[] {
  function isVisible({ name, requirements }: SettingsLink): boolean {
    if (name === "recentlyDeleted" && !hasDeletedRecords) return false;
    return requirements.every((requirement) => access[requirement]);
  }

  return SETTINGS_MENU.map(({ name, links }) => ({
    name,
    links: links.filter(isVisible),
  })).filter(({ links }) => links.length > 0);
}
