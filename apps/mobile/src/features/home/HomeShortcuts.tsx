import { t } from "@faunaday/shared/i18n/translate";
import { compact, uniq } from "es-toolkit";
import { router } from "expo-router";
import Activity from "lucide-react-native/icons/activity";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import FileText from "lucide-react-native/icons/file-text";
import PawPrint from "lucide-react-native/icons/paw-print";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";

import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { useAccess } from "@/stores/access";
import { useMainActivity } from "@/stores/useMainActivity";

const SHORTCUTS = {
  appointments: {
    icon: CalendarPlus,
    label: t("home.shortcuts.book"),
    href: "/calendar/appointments/new",
  },
  visits: {
    icon: CalendarPlus,
    label: t("home.shortcuts.bookVisit"),
    href: "/calendar/appointments/new",
  },
  buyerVisits: { icon: CalendarPlus, label: t("breeding.visit.title"), href: "/buyer-visits/new" },
  clients: { icon: UserPlus, label: t("clients.new"), href: "/clients/new" },
  stays: { icon: BedDouble, label: t("boarding.newStay"), href: "/stays/new" },
  plans: { icon: Activity, label: t("treatmentPlans.new"), href: "/treatment-plans/new" },
  reports: { icon: FileText, label: t("visitReports.new"), href: "/visit-reports/new" },
  breeding: { icon: PawPrint, label: t("breeding.title"), href: "/breeding" },
} as const;

export function HomeShortcuts(): ReactNode {
  const access = useAccess();
  const mainActivity = useMainActivity();
  if (!access.calendar) return null;

  const names = compact<keyof typeof SHORTCUTS | false>([
    mainActivity,
    "clients",
    access.boarding && "stays",
    access.physio && "plans",
    access.clinic && "reports",
    access.breeding && "breeding",
    mainActivity === "stays" && "visits",
    mainActivity === "breeding" && "buyerVisits",
  ]);
  return (
    <ShortcutRow>
      {uniq(names).map((name) => (
        <Shortcut
          key={name}
          icon={SHORTCUTS[name].icon}
          label={SHORTCUTS[name].label}
          isPrimary={name === mainActivity}
          onPress={() => router.push(SHORTCUTS[name].href)}
        />
      ))}
    </ShortcutRow>
  );
}
