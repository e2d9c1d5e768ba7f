import { formatBoxNames, formatGuestNames, formatHouseholdName } from "./guests";
import { formatStayDates } from "./stays";
import { formatNearbyDate, formatTime } from "../../../formatters/dates";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import { isStayOverdue, type StayFields } from "../rules/stays";
import type { CheckInWarning } from "../selectors/checkInWarnings";
import type { VaccinationWarning } from "../selectors/vaccinations";

const MAX_NAMED_OCCUPANT_COUNT = 3;

export function formatVaccinationWarning(
  { name, dose }: VaccinationWarning,
  guestName: string,
  today: string,
): string {
  if (!dose) return t("stayMovements.warnings.vaccinationMissing", { name, guestName });
  const key = dose.nextDueOn < today ? "vaccinationExpired" : "vaccinationExpires";
  const date = formatNearbyDate(dose.nextDueOn, today, "dayMonth");
  return t(`stayMovements.warnings.${key}`, { name, guestName, date });
}

/** "Bella Smith is in Box 27 until 11:00" */
function formatOccupant(
  cache: RecordCache,
  stay: StayFields,
  timezone: string,
  nowMs: number,
): string {
  const today = toLocalDate(nowMs, timezone);
  const names = { name: formatHouseholdName(cache, [stay]), box: formatBoxNames(cache, [stay]) };
  if (stay.status !== "in")
    return t("stayMovements.warnings.occupantExpected", {
      ...names,
      dates: formatStayDates(stay, timezone, today),
    });
  if (isStayOverdue(stay, nowMs)) return t("stayMovements.warnings.occupantOverdue", names);

  const departureDate = toLocalDate(stay.plannedOut, timezone);
  const departure =
    departureDate === today
      ? formatTime(stay.plannedOut, timezone)
      : formatNearbyDate(departureDate, today);
  return t("stayMovements.warnings.occupantPresent", { ...names, departure });
}

/** One line for each of the first few stays. */
export function formatOccupants(
  cache: RecordCache,
  stays: readonly StayFields[],
  timezone: string,
  nowMs: number,
): string {
  const lines = stays
    .slice(0, MAX_NAMED_OCCUPANT_COUNT)
    .map((stay) => formatOccupant(cache, stay, timezone, nowMs));
  const count = stays.length - lines.length;
  if (count > 0) lines.push(t("stayMovements.warnings.moreOccupants", { count }));
  return lines.join("\n");
}

/** A few words for a row: "Vaccine expired". */
export function formatWarningLabel(warning: CheckInWarning): string {
  switch (warning.kind) {
    case "vaccination":
      return t(
        `stayMovements.labels.${warning.vaccination.dose ? "vaccinationExpired" : "vaccinationMissing"}`,
      );
    case "boxOccupied":
      return t(`stayMovements.labels.${warning.isFull ? "boxFull" : "boxOccupied"}`);
    default:
      return t(`stayMovements.labels.${warning.kind}`);
  }
}

export function formatCheckInWarning(
  cache: RecordCache,
  warning: CheckInWarning,
  timezone: string,
  nowMs: number,
): string {
  const today = toLocalDate(nowMs, timezone);
  const name = formatGuestNames(cache, [warning.stay]);
  switch (warning.kind) {
    case "vaccination":
      return formatVaccinationWarning(warning.vaccination, name, today);
    case "boxOccupied":
      return formatOccupants(cache, warning.otherStays, timezone, nowMs);
    case "medicine":
      return t("round.care.confirmTitle", { name, medicine: warning.medicineName });
    case "alreadyIn":
      return t("stayMovements.warnings.alreadyIn", {
        name,
        box: formatBoxNames(cache, [warning.otherStay]),
      });
    default:
      return t(`stayMovements.warnings.${warning.kind}`, {
        dates: formatStayDates(warning.stay, timezone, today),
      });
  }
}
