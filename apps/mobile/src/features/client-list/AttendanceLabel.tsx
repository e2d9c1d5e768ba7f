import { getAttendance } from "@faunaday/shared/domains/workflows/selectors/attendance";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { getStayKindIcon, getStayKindTone } from "@/features/boarding/StayBadges";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { isAnimal, type ListedRecord } from "./listedRecords";

/** Where the client or the animal is now, or else the date of the next or the last visit. */
export function AttendanceLabel({ record }: { record: ListedRecord }): ReactNode {
  const query = { location: useActiveLocation(), nowMs: useNowMs() };
  const today = useToday();
  const attendance = useCacheSelector((cache) =>
    getAttendance(cache, isAnimal(record) ? "animalId" : "clientId", record.id, query),
  );
  const box = useRecord("boxes", attendance?.kind === "staying" ? attendance.stay.boxId : null);
  if (!attendance) return null;

  const badgeProps = { label: box?.name ?? t("visits.here"), maxFontScale: MAX_HEADER_FONT_SCALE };
  if (attendance.kind === "here") return <Badge tone="accent" {...badgeProps} />;
  if (attendance.kind === "staying") {
    const { kind } = attendance.stay;
    return <Badge tone={getStayKindTone(kind)} icon={getStayKindIcon(kind)} {...badgeProps} />;
  }

  const textProps = { maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE, className: "text-right" };
  if ("date" in attendance) {
    const date = formatNearbyDate(attendance.date, today, "dayMonth");
    return (
      <Text variant="secondary" {...textProps}>
        {t(`clientList.attendance.${attendance.kind}`, { date })}
      </Text>
    );
  }
  return (
    <Text variant="label" color="accentText" {...textProps}>
      {t(attendance.kind === "dueNow" ? "clientList.attendance.dueNow" : "common.today")}
    </Text>
  );
}
