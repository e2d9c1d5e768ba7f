import { compact, once } from "es-toolkit";

import { getDeviceLocale } from "./locale";
import { t } from "../i18n/translate";
import { countDaysBetween } from "../time/time";
import type { WeightUnit } from "../types/api";

export const KILOGRAMS_PER_POUND = 0.45359237;
export const OUNCES_PER_POUND = 16;
const MIN_DECIMAL_POUNDS = 5;

const getNumberFormat = once(
  () =>
    new Intl.NumberFormat(getDeviceLocale().languageTag, {
      maximumFractionDigits: 3,
      useGrouping: false,
      numberingSystem: "latn",
    }),
);

export function formatDecimal(value: number): string {
  return getNumberFormat().format(value);
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return compact([
    hours > 0 && t("units.hours", { hours }),
    (minutes > 0 || hours === 0) && t("units.minutes", { minutes }),
  ]).join(" ");
}

/** Rounded for display. From MIN_DECIMAL_POUNDS up, pounds has decimals and ounces is 0. */
export function convertToPounds(weightKg: number): { pounds: number; ounces: number } {
  const exactPounds = weightKg / KILOGRAMS_PER_POUND;
  const tenthsPerPound = OUNCES_PER_POUND * 10;
  const ounceTenths = Math.round(exactPounds * tenthsPerPound);
  const pounds = Math.floor(ounceTenths / tenthsPerPound);
  return pounds >= MIN_DECIMAL_POUNDS
    ? { pounds: Math.round(exactPounds * 100) / 100, ounces: 0 }
    : { pounds, ounces: (ounceTenths % tenthsPerPound) / 10 };
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  if (unit === "lb") {
    const { pounds, ounces } = convertToPounds(weightKg);
    return compact([
      pounds > 0 && t("units.pounds", { pounds: formatDecimal(pounds) }),
      (ounces > 0 || pounds === 0) && t("units.ounces", { ounces: formatDecimal(ounces) }),
    ]).join(" ");
  }
  const grams = Math.round(weightKg * 1000);
  return grams < 1000
    ? t("units.grams", { grams })
    : t("units.kilograms", { kilograms: formatDecimal(grams / 1000) });
}

function countMonthsBetween(startDate: string, endDate: string): number {
  const [start, end] = [new Date(startDate), new Date(endDate)];
  const monthCount =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return end.getUTCDate() < start.getUTCDate() ? monthCount - 1 : monthCount;
}

export function formatAge(birthDate: string, onDate: string): string {
  const dayCount = Math.max(0, countDaysBetween(birthDate, onDate));
  if (dayCount < 14) return t("units.days", { count: dayCount });
  const monthCount = countMonthsBetween(birthDate, onDate);
  if (monthCount < 4) return t("units.weeks", { count: Math.floor(dayCount / 7) });
  if (monthCount < 12) return t("units.months", { count: monthCount });
  const years = Math.floor(monthCount / 12);
  const months = monthCount % 12;
  return months === 0
    ? t("units.years", { count: years })
    : t("units.yearsAndMonths", { years, months });
}
