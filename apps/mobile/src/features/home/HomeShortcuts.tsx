import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useAccess } from "@/stores/access";
import { useMainActivity } from "@/stores/useMainActivity";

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

type ShortcutName = keyof typeof SHORTCUTS;

/** The first one is the primary action. */
export function useShortcutNames(): ShortcutName[] {
  const access = useAccess();
  const mainActivity = useMainActivity();
  if (!access.calendar) return [];

  // For a business that only breeds, Breeding is a tab.
  const isBreeder = mainActivity === "breeding";
  const primaryName = isBreeder ? "buyerVisits" : mainActivity;
  const moduleNames = compact<ShortcutName | false>([
    access.physio && "plans",
    access.clinic && "reports",
    access.breeding && !isBreeder && "breeding",
    mainActivity === "stays" && "visits",
  ]);
  // Boarding's pills leave width for one shortcut, and its form can add a client.
  if (access.boarding && moduleNames.length === 0) return [primaryName];
  return [primaryName, "clients", ...moduleNames];
}

interface HomeShortcutsProps {
  names: readonly ShortcutName[];
  className: string;
}

export function HomeShortcuts({ names, className }: HomeShortcutsProps): ReactNode {
  return (
    <View className={`max-w-full flex-row flex-wrap gap-2 ${className}`}>
      {names.map((name, index) => (
        <Button
          key={name}
          size="small"
          className="grow"
          variant={index === 0 ? "primary" : "secondary"}
          icon={index === 0 ? Plus : undefined}
          label={SHORTCUTS[name].label}
          onPress={() => router.push(SHORTCUTS[name].href)}
        />
      ))}
    </View>
  );
}
