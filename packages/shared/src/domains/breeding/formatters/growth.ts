import { clamp, range } from "es-toolkit";

import { formatYoungCount } from "./litters";
import { formatNearbyDate } from "../../../formatters/dates";
import { formatWeight } from "../../../formatters/quantities";
import { t } from "../../../i18n/translate";
import { addDays, countDaysBetween, toClockTime } from "../../../time/time";
import type { WeightEntryRead, WeightUnit } from "../../../types/api";
import type { WeightChartLayout } from "../../records/rules/weightChartLayout";
import { getDayOfLife } from "../rules/litters";
import type { Growth, WeightLoss } from "../selectors/growth";

const MAX_AGE_LABEL_COUNT = 4;

/** "+24 g" or "−18 g" */
export function formatWeightChange(gainGrams: number, unit: WeightUnit): string {
  return `${gainGrams < 0 ? "−" : "+"}${formatWeight(Math.abs(gainGrams) / 1000, unit)}`;
}

/** "Born 380 g · now 388 g" */
export function formatGrowth({ birthEntry, latestEntry }: Growth, unit: WeightUnit): string {
  if (!latestEntry) return t("breeding.weights.notWeighed");
  const weight = formatWeight(latestEntry.weightKg, unit);
  if (!birthEntry) return weight;
  return birthEntry.id === latestEntry.id
    ? t("breeding.weights.birthWeight", { weight })
    : t("breeding.weights.birthAndLatest", {
        birthWeight: formatWeight(birthEntry.weightKg, unit),
        weight,
      });
}

/** "Pink has lost 18 g" */
export function formatWeightLoss({ animal, lostGrams }: WeightLoss, unit: WeightUnit): string {
  return t("breeding.weights.loss", {
    name: animal.name,
    weight: formatWeight(lostGrams / 1000, unit),
  });
}

/** Names a single loss and counts several. Undefined without any. */
export function summariseWeightLosses(
  losses: readonly WeightLoss[],
  unit: WeightUnit,
): string | undefined {
  const [firstLoss] = losses;
  if (!firstLoss) return undefined;
  return losses.length === 1
    ? formatWeightLoss(firstLoss, unit)
    : t("breeding.weights.losses", {
        young: formatYoungCount(firstLoss.animal.species, losses.length),
      });
}

/** "since this morning" */
export function formatTimeSince(
  { isBirthWeight, measuredOn, measuredAt }: WeightEntryRead,
  today: string,
  timezone: string,
): string {
  if (isBirthWeight) return t("breeding.weights.since.birth");
  if (measuredOn === addDays(today, -1)) return t("breeding.weights.since.yesterday");
  if (measuredOn !== today)
    return t("breeding.weights.since.date", {
      date: formatNearbyDate(measuredOn, today, "dayMonth"),
    });
  const isMorning = measuredAt && toClockTime(measuredAt, timezone) < "12:00";
  return t(isMorning ? "breeding.weights.since.morning" : "breeding.weights.since.today");
}

/** Evenly spaced labels for a chart's x axis: "Birth", "Day 2", "Day 3". */
export function formatAgeLabels(layout: WeightChartLayout, bornOn: string): string[] {
  const dateCount = countDaysBetween(layout.firstDate, layout.lastDate) + 1;
  const labelCount = clamp(dateCount, 2, MAX_AGE_LABEL_COUNT);
  return range(labelCount).map((index) => {
    const number = getDayOfLife(bornOn, layout.getDate(index / (labelCount - 1)));
    return index === 0 && number <= 1
      ? t("whelping.axis.birth")
      : t("whelping.axis.day", { number });
  });
}
