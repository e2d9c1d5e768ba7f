import { formatBoxNames, formatGuestNames } from "./guests";
import { formatRelativeDate, formatTime } from "../../../formatters/dates";
import { joinDetails } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { DiaryEntryRead } from "../../../types/api";
import { getStaffShortName } from "../../identity/selectors/staff";
import type { ShiftNote } from "../selectors/shiftNotes";

/** "Dev, 18:05 · Anna, 18:07" */
export function formatEntryAuthors(
  cache: RecordCache,
  entries: readonly DiaryEntryRead[],
  timezone: string,
): string {
  return joinDetails(
    ...entries.map(
      ({ authorId, at }) => `${getStaffShortName(cache, authorId)}, ${formatTime(at, timezone)}`,
    ),
  );
}

/** "12" for "Box 12". Any other name is unchanged. */
export function abbreviateBoxName(name: string): string {
  return name.replace(/^box\s+(?=\d)/i, "");
}

export function formatShiftNote(
  cache: RecordCache,
  { kind, stay, entries, datedRound, medicineName = "", missedDoseCount = 0, timeMs }: ShiftNote,
  timezone: string,
  today: string,
): { title: string; details: string } {
  const name = formatGuestNames(cache, [stay]);
  const title =
    kind === "health"
      ? `${name}: ${entries[0]?.text || t("boarding.diary.photo")}`
      : t(`round.notes.${kind}`, { name, medicine: medicineName, count: entries.length });
  const timeText = datedRound
    ? t(`round.notes.${datedRound.date === today ? "today" : "yesterday"}.${datedRound.round}`)
    : undefined;
  return {
    title: timeText ? `${title} ${timeText}` : title,
    details: joinDetails(
      formatBoxNames(cache, [stay]),
      missedDoseCount > 1 && t("round.notes.missedDoseCount", { count: missedDoseCount }),
      kind === "health" && formatRelativeDate(toLocalDate(timeMs, timezone), today),
      formatEntryAuthors(cache, entries, timezone),
    ),
  };
}
