import type { home } from "@faunaday/shared/i18n/en/home";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { LocationRead, OrganisationRead } from "@faunaday/shared/types/api";
import type { CollectionName } from "@faunaday/shared/types/records";
import { compact } from "es-toolkit";
import type { Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import BedDouble from "lucide-react-native/icons/bed-double";
import Bell from "lucide-react-native/icons/bell";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Clock from "lucide-react-native/icons/clock";
import Heart from "lucide-react-native/icons/heart";
import MapPin from "lucide-react-native/icons/map-pin";
import Palette from "lucide-react-native/icons/palette";
import PawPrint from "lucide-react-native/icons/paw-print";
import Tag from "lucide-react-native/icons/tag";
import Upload from "lucide-react-native/icons/upload";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";

import type { Access } from "@/stores/access";
import type { MainActivity } from "@/stores/useMainActivity";

export interface SetupStep {
  name: keyof typeof home.setup.steps;
  icon: LucideIcon;
  href: Href;
}

interface FirstRecordStep extends SetupStep {
  /** The step is complete once this collection has a record. */
  collection: CollectionName;
}

const CLIENT_STEP: FirstRecordStep = {
  name: "client",
  icon: UserPlus,
  href: "/clients/new",
  collection: "clients",
};

export const FIRST_RECORD_STEPS: Record<MainActivity, readonly FirstRecordStep[]> = {
  appointments: [
    CLIENT_STEP,
    {
      name: "appointment",
      icon: CalendarPlus,
      href: "/calendar/appointments/new",
      collection: "appointments",
    },
  ],
  stays: [CLIENT_STEP, { name: "stay", icon: BedDouble, href: "/stays/new", collection: "stays" }],
  breeding: [
    { name: "animal", icon: PawPrint, href: "/animals/new", collection: "animals" },
    { name: "litter", icon: Heart, href: "/litters/new", collection: "litters" },
  ],
};

interface SetupContext {
  organisation: OrganisationRead;
  location: LocationRead;
  access: Access;
  mainActivity: MainActivity;
}

/** The optional settings that a manager may open, without those that already have a value. */
export function listSettingSteps(
  cache: RecordCache,
  { organisation, location, access, mainActivity }: SetupContext,
): SetupStep[] {
  const takesAppointments = mainActivity === "appointments";
  const hasColleagues = cache.listRecords("memberships").length > 1;
  return compact<SetupStep | false>([
    access.calendar && { name: "import", icon: Upload, href: "/settings/import" },
    takesAppointments && { name: "treatments", icon: Palette, href: "/settings/treatments" },
    access.billing && access.owner && { name: "prices", icon: Tag, href: "/settings/prices" },
    takesAppointments && { name: "hours", icon: Clock, href: "/settings/hours" },
    access.owner &&
      !hasColleagues && { name: "staff", icon: Users, href: "/settings/staff/invite" },
    !organisation.areRemindersEnabled && {
      name: "reminders",
      icon: Bell,
      href: "/settings/reminders",
    },
    !location.address && {
      name: "address",
      icon: MapPin,
      href: `/settings/locations/${location.id}/edit`,
    },
  ]);
}
