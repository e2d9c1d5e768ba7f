import { t } from "@faunaday/shared/i18n/translate";
import { compact, uniq } from "es-toolkit";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useAccess } from "@/stores/access";
import { useMainActivity, type MainActivity } from "@/stores/useMainActivity";

const SHORTCUTS = {
  appointments: { label: t("home.shortcuts.book"), href: "/calendar/appointments/new" },
  visits: { label: t("home.shortcuts.bookVisit"), href: "/calendar/appointments/new" },
  buyerVisits: { label: t("breeding.visit.title"), href: "/buyer-visits/new" },
  clients: { label: t("clients.new"), href: "/clients/new" },
  stays: { label: t("boarding.newStay"), href: "/stays/new" },
  plans: { label: t("treatmentPlans.new"), href: "/treatment-plans/new" },
  reports: { label: t("visitReports.new"), href: "/visit-reports/new" },
  breeding: { label: t("breeding.title"), href: "/breeding" },
} as const;

interface HomeShortcutsProps {
  /** Its shortcut is the primary one. */
  firstTradeName: MainActivity;
  className?: string;
}

export function HomeShortcuts({ firstTradeName, className = "" }: HomeShortcutsProps): ReactNode {
  const access = useAccess();
  const mainActivity = useMainActivity();
  if (!access.calendar) return null;

  // For a business that only breeds, Breeding is a tab.
  const isBreeder = mainActivity === "breeding";
  const firstName = isBreeder ? "buyerVisits" : firstTradeName;
  const names = compact<keyof typeof SHORTCUTS | false>([
    firstName,
    "clients",
    !isBreeder && mainActivity,
    access.boarding && "stays",
    access.physio && "plans",
    access.clinic && "reports",
    access.breeding && !isBreeder && "breeding",
    mainActivity === "stays" && "visits",
  ]);
  return (
    <View className={`max-w-full flex-row flex-wrap gap-2 ${className}`}>
      {uniq(names).map((name) => (
        <Button
          key={name}
          size="small"
          className="grow"
          variant={name === firstName ? "primary" : "secondary"}
          icon={name === firstName && name !== "breeding" ? Plus : undefined}
          label={SHORTCUTS[name].label}
          onPress={() => router.push(SHORTCUTS[name].href)}
        />
      ))}
    </View>
  );
}
