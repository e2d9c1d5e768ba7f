import { createTextMatcher, foldText } from "@faunaday/shared/domains/records/rules/textSearch";
import { findTimezone } from "@faunaday/shared/time/timezoneAliases";
import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { compact, sortBy, uniq } from "es-toolkit";

export function formatTimezone(timezone: string): string {
  const city = timezone.split("/").at(-1)?.replaceAll("_", " ");
  return uniq(compact([city, findTimezone(timezone)?.countryName])).join(", ");
}

/** Without a query, the zones whose offset is nearest to the current one come first. */
export function searchTimezones(
  query: string,
  currentZone: RawTimeZone | undefined,
): RawTimeZone[] {
  const matchesText = createTextMatcher(query);
  const matches = rawTimeZones.filter((zone) =>
    matchesText(
      foldText(
        [zone.countryName, zone.alternativeName, ...zone.mainCities, ...zone.group].join(" "),
      ),
    ),
  );
  return sortBy(matches, [
    (zone) => Number(zone !== currentZone),
    (zone) => Number(zone.continentCode !== currentZone?.continentCode),
    (zone) => Math.abs(zone.rawOffsetInMinutes - (currentZone?.rawOffsetInMinutes ?? 0)),
  ]);
}
