import { rawTimeZones } from "@vvo/tzdb";
import { deburr, once, sortBy, uniqBy } from "es-toolkit";

import { getDeviceLocale } from "../../../formatters/locale";
import { findTimezone } from "../../../time/timezoneAliases";
import type { OrganisationRead, WeightUnit } from "../../../types/api";

const POUND_COUNTRY_CODES = ["AS", "GU", "LR", "MP", "PR", "UM", "US", "VI"];

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

export const listCountries = once((): Country[] =>
  sortBy(
    uniqBy(rawTimeZones, (zone) => zone.countryCode).map((zone) => ({
      code: zone.countryCode,
      name: zone.countryName,
    })),
    [(country) => deburr(country.name)],
  ),
);

export function getCountryName(countryCode: string): string {
  return listCountries().find(({ code }) => code === countryCode)?.name ?? countryCode;
}

/** Derived from the time zone, because the locale's region is often not the device's country. */
export function getDeviceCountryCode(): string | null {
  return findTimezone(getDeviceLocale().timezone)?.countryCode ?? null;
}

/** The unit that the business chose, or else that of its country. */
export function resolveWeightUnit({
  weightUnit,
  countryCode,
}: Pick<OrganisationRead, "weightUnit" | "countryCode">): WeightUnit {
  return weightUnit ?? (POUND_COUNTRY_CODES.includes(countryCode ?? "") ? "lb" : "kg");
}
