import { summariseAbsences } from "@faunaday/shared/domains/scheduling/selectors/absences";
import { listScheduledAppointments } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import { range } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useCardEdge } from "@/components/ui/Card";
import { WeekStrip } from "@/components/ui/WeekStrip";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

/** Today and the next six days, each with its number of appointments. */
export function WeekOverview(): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const days = useCacheSelector((cache) =>
    range(7).map((dayIndex) => {
      const date = addDays(today, dayIndex);
      const count = listScheduledAppointments(cache, location, date).length;
      const absences = summariseAbsences(cache, location, date);
      const emptyCaption = absences?.isUnavailable ? absences.label : "–";
      return {
        date,
        caption: count > 0 ? String(count) : emptyCaption,
        isUnavailable: absences?.isUnavailable,
        description: joinDetails(t("appointments.count", { count }), absences?.label),
      };
    }),
  );

  return (
    <View
      role="group"
      aria-label={t("home.week")}
      className="rounded-card bg-surface p-2"
      style={useCardEdge()}
    >
      <WeekStrip
        days={days}
        selectedDate={today}
        today={today}
        onSelect={(date) =>
          router.navigate({ pathname: "/calendar", params: { date, view: "day" } })
        }
      />
    </View>
  );
}
