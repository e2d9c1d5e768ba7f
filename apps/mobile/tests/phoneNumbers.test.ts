import { setDeviceLocale } from "@faunaday/shared/formatters/locale";

import { findPhoneNumber } from "@/features/clients/phoneNumbers";

test.each([
  ["Europe/London", "Dr Lee 020 7946 0123 (24h)", "020 7946 0123"],
  ["Europe/London", "07700 900123 / 01227 496000 (work)", "07700 900123"],
  ["America/Chicago", "Springfield 62704 (217) 555-0134", "(217) 555-0134"],
  ["UTC", "Sam +44 7700 900123", "+44 7700 900123"],
  ["Europe/London", "The neighbour at number 12", undefined],
])("in %s, the number in %j is %j", (timezone, text, expectedNumber) => {
  setDeviceLocale({ languageTag: "en-GB", uses24HourClock: true, firstWeekday: 0, timezone });

  expect(findPhoneNumber(text)).toBe(expectedNumber);
});
