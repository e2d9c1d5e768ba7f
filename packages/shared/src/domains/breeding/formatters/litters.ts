import { compact } from "es-toolkit";

import { formatDate } from "../../../formatters/dates";
import { joinDetails } from "../../../formatters/names";
import { formatAge } from "../../../formatters/quantities";
import { t } from "../../../i18n/translate";
import { countDaysBetween } from "../../../time/time";
import type { Species } from "../../../types/api";
import { countYoung } from "../rules/litters";
import type { LitterSummary } from "../selectors/litters";

/** "Willow × Bracken" */
export function formatParentNames({ dam, sire }: Pick<LitterSummary, "dam" | "sire">): string {
  return compact([dam?.name, sire?.name]).join(" × ");
}

export function formatLitterName({ litter, dam, sire }: LitterSummary): string {
  if (litter.name) return litter.name;
  return sire
    ? formatParentNames({ dam, sire })
    : t("breeding.litter.defaultName", { name: dam?.name ?? "" });
}

/** "5 puppies" */
export function formatYoungCount(species: Species, count: number): string {
  return t(`breeding.young.counts.${species}`, { count });
}

/** "1 stillborn · 1 died", or an empty string. */
export function formatDeathCounts(young: LitterSummary["young"]): string {
  const { stillbornCount, diedCount } = countYoung(young);
  return joinDetails(
    stillbornCount > 0 && t("whelping.stillbornCount", { count: stillbornCount }),
    diedCount > 0 && t("whelping.diedCount", { count: diedCount }),
  );
}

/** "5 puppies · 1 stillborn" */
export function formatLitterCounts({ species, young }: LitterSummary): string {
  const { livingCount } = countYoung(young);
  return joinDetails(
    livingCount > 0 && formatYoungCount(species, livingCount),
    formatDeathCounts(young),
  );
}

/** "5 puppies · Willow × Bracken". It omits the parents of a litter that is named after them. */
export function formatLitterDetails(summary: LitterSummary): string {
  return joinDetails(
    formatLitterCounts(summary),
    summary.litter.name && formatParentNames(summary),
  );
}

/** "Puppy 3" */
export function formatYoungName(species: Species, number: number): string {
  return t(`breeding.young.names.${species}`, { number });
}

/** "Due in 9 days", "12 days old" or "Born 3 May 2026". */
export function formatLitterTiming({ litter, status }: LitterSummary, today: string): string {
  const { matedOn, dueOn, bornOn } = litter;
  if (status === "past")
    return bornOn
      ? t("breeding.timing.born", { date: formatDate(bornOn, "dayMonthYear") })
      : t("breeding.timing.noBirth");
  if (bornOn)
    return bornOn === today
      ? t("breeding.timing.bornToday")
      : t("breeding.timing.age", { age: formatAge(bornOn, today) });
  if (!dueOn) return t(matedOn ? "breeding.timing.expected" : "breeding.timing.planned");

  const dayCount = countDaysBetween(today, dueOn);
  return dayCount < 0
    ? t("breeding.timing.overdue", { count: -dayCount })
    : t("breeding.timing.due", { count: dayCount });
}
