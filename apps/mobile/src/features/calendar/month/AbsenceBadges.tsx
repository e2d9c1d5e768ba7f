import { getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import { listAbsences } from "@faunaday/shared/domains/scheduling/selectors/absences";
import { formatTimeRange } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";

import { Badge, BadgeRow } from "@/components/ui/Badge";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

export function AbsenceBadges({ date }: { date: string }): ReactNode {
  const location = useActiveLocation();
  const labels = useCacheSelector((cache) =>
    listAbsences(cache, location, date).map(({ staffUserId, label, isAllDay, startMs, endMs }) =>
      joinDetails(
        getStaffShortName(cache, staffUserId),
        label,
        !isAllDay && formatTimeRange({ start: startMs, end: endMs }, location.timezone),
      ),
    ),
  );
  if (labels.length === 0) return null;

  return (
    <BadgeRow>
      {labels.map((label, index) => (
        <Badge key={index} icon={CalendarOff} label={label} />
      ))}
    </BadgeRow>
  );
}
