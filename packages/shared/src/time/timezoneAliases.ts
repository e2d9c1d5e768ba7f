import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { memoize } from "es-toolkit";

/** Accepts any IANA name. A zone's group lists its aliases and the zones that share its rules. */
export function findTimezone(timezone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(({ name }) => name === timezone) ??
    rawTimeZones.find(({ group }) => group.includes(timezone))
  );
}

function isTimezoneSupported(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

/** A name outside every group is an alias of UTC, or has an inverted sign: Etc/GMT+5 is -05:00. */
function formatFixedOffset(timezone: string): string {
  const hours = -Number(/GMT([+-]\d+)$/.exec(timezone)?.[1] ?? 0);
  return `${hours < 0 ? "-" : "+"}${String(Math.abs(hours)).padStart(2, "0")}:00`;
}

/** Hermes on iOS accepts one name for each zone: for some the current one, for others an alias. */
export const getSupportedTimezoneName = memoize((timezone: string): string => {
  if (isTimezoneSupported(timezone)) return timezone;
  const zone = findTimezone(timezone);
  if (!zone) return formatFixedOffset(timezone);
  return [zone.name, ...zone.group].find(isTimezoneSupported) ?? timezone;
});
