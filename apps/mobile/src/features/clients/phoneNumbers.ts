import { getDeviceCountryCode } from "@faunaday/shared/domains/identity/rules/countries";
import {
  findPhoneNumbersInText,
  isSupportedCountry,
  type CountryCode,
} from "libphonenumber-js/core";
import metadata from "libphonenumber-js/min/metadata";

function getDeviceCountry(): CountryCode | undefined {
  const countryCode = getDeviceCountryCode() as CountryCode | null;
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
