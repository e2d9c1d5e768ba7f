import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useToday } from "@/stores/clock";

const RECHECK_DAY_COUNTS = [3, 7, 14];

export function RecheckButton({ report }: { report: VisitReportRead }): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const actions = RECHECK_DAY_COUNTS.map((count) => {
    const date = addDays(today, count);
    const params = {
      animalId: report.animalId,
      isRecheck: "true",
      recheckOfId: report.appointmentId ?? undefined,
      date,
    };
    return {
      icon: CalendarPlus,
      label: t("visitReports.recheck.inDays", { count }),
      description: formatDate(date, "long"),
      onPress: () => router.push({ pathname: "/calendar/appointments/new", params }),
    };
  });

  const label = t("visitReports.recheck.action");
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        className="flex-1"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet title={label} actions={actions} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
