import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { MediaRead } from "@faunaday/shared/types/api";

import { useToday } from "@/stores/clock";
import { useActiveLocation } from "@/stores/workspace";

/** The returned function gives the day on which a file was added: "Today" or "13 Apr". */
export function useMediaDateFormatter(): (media: MediaRead) => string {
  const today = useToday();
  const { timezone } = useActiveLocation();
  return ({ createdAt }) => {
    const date = toLocalDate(createdAt, timezone);
    return date === today ? t("common.today") : formatNearbyDate(date, today, "dayMonth");
  };
}
