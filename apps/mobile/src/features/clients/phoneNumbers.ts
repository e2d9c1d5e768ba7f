import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { findTimezone } from "@faunaday/shared/time/timezoneAliases";
import {
  findPhoneNumbersInText,
  isSupportedCountry,
  type CountryCode,
} from "libphonenumber-js/core";
import metadata from "libphonenumber-js/min/metadata";

/** Derived from the time zone, because the locale's region is often not the device's country. */
function getDeviceCountry(): CountryCode | undefined {
  const countryCode = findTimezone(getDeviceLocale().timezone)?.countryCode as
    CountryCode | undefined;
  return countryCode && isSupportedCountry(countryCode, metadata) ? countryCode : undefined;
}

/** The first phone number in free text such as "Dr Lee 020 7946 0123 (24h)", as it was typed. */
export function findPhoneNumber(text: string): string | undefined {
  const [match] = findPhoneNumbersInText(
    text,
    {
      defaultCountry: getDeviceCountry(),
      extended: true,
    },
    metadata,
  );
  return match && text.slice(match.startsAt, match.endsAt);
}
