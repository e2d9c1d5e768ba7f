import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import FileText from "lucide-react-native/icons/file-text";
import PawPrint from "lucide-react-native/icons/paw-print";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";

import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { useAccess } from "@/stores/access";

export function HomeShortcuts(): ReactNode {
  const access = useAccess();
  if (!access.calendar) return null;

  return (
    <ShortcutRow>
      <Shortcut
        icon={CalendarPlus}
        label={t("home.shortcuts.book")}
        isPrimary
        onPress={() => router.push("/calendar/appointments/new")}
      />
      <Shortcut
        icon={UserPlus}
        label={t("clients.new")}
        onPress={() => router.push("/clients/new")}
      />
      {access.boarding && (
        <Shortcut
          icon={BedDouble}
          label={t("home.shortcuts.newStay")}
          onPress={() => router.push("/stays/new")}
        />
      )}
      {access.clinical && (
        <Shortcut
          icon={FileText}
          label={t("home.shortcuts.newReport")}
          onPress={() => router.push("/visit-reports/new")}
        />
      )}
      {access.breeding && (
        <Shortcut
          icon={PawPrint}
          label={t("home.shortcuts.breeding")}
          onPress={() => router.push("/breeding")}
        />
      )}
    </ShortcutRow>
  );
}
