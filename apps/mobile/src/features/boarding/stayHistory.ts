import { formatStayLength } from "@faunaday/shared/domains/boarding/formatters/stays";
import { getArrivalTime, listAnimalStays } from "@faunaday/shared/domains/boarding/selectors/stays";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";

import type { HistoryEntry, HistoryQuery } from "@/features/animals/HistoryEntry";

import { getStayKindIcon, getStayKindTone } from "./StayBadges";

/** Stays that have begun or were cancelled. Reservations are in the record's Stays section. */
export function listStayHistory(
  cache: RecordCache,
  { animalId, timezone, nowMs }: HistoryQuery,
): HistoryEntry[] {
  return listAnimalStays(cache, animalId)
    .filter(
      ({ status, plannedIn }) =>
        status === "out" || (status === "cancelled" && Date.parse(plannedIn) < nowMs),
    )
    .map((stay) => ({
      id: stay.id,
      occurredAt: getArrivalTime(stay),
      title: t(`boarding.kinds.${stay.kind}`),
      detail:
        stay.status === "cancelled"
          ? t("boarding.statuses.cancelled")
          : joinDetails(
              formatStayLength(stay, timezone, nowMs),
              cache.getRecord("boxes", stay.boxId)?.name,
            ),
      icon: getStayKindIcon(stay.kind),
      tone: getStayKindTone(stay.kind),
      href: `/stays/${stay.id}`,
      isCancelled: stay.status === "cancelled",
    }));
}
