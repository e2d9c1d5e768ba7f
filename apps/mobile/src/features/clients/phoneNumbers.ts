import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { rawTimeZones } from "@vvo/tzdb";
import { findPhoneNumbersInText, isSupportedCountry, type CountryCode } from "libphonenumber-js";

/** The time zone says where the device is. Its language's region often does not. */
function getDeviceCountry(): CountryCode | undefined {
  const { timezone } = getDeviceLocale();
  const countryCode = rawTimeZones.find(({ group }) => group.includes(timezone))?.countryCode;
  return countryCode && isSupportedCountry(countryCode) ? countryCode : undefined;
}

/** The first phone number in free text such as "Dr Lee 020 7946 0123 (24h)", as it was typed. */
export function findPhoneNumber(text: string): string | undefined {
  const [match] = findPhoneNumbersInText(text, {
    defaultCountry: getDeviceCountry(),
    extended: true,
  });
  return match && text.slice(match.startsAt, match.endsAt);
}
