import { isEqual, pick } from "es-toolkit";

import { buildAppointmentFields, type AppointmentFields } from "./appointments";
import { pickChangedFields } from "../../../offline/queue/mutationBuilders";
import {
  addDays,
  countDaysBetween,
  formatInstant,
  toClockTime,
  toInstantMs,
  toLocalDate,
} from "../../../time/time";
import type { AppointmentRead } from "../../../types/api";
import { retainPrices } from "../rules/itemPrices";

/** Notes belong to one visit. */
const SERIES_FIELDS = ["animalId", "clientId", "staffUserId", "place", "address"] as const;

interface AppointmentEdit {
  base: AppointmentRead;
  edited: AppointmentFields;
}

/**
 * Returns occurrence with the changes of an edit to an earlier appointment of its series. It moves
 * by the same number of days, and takes a changed clock time.
 */
export function applySeriesEdit(
  occurrence: AppointmentRead,
  { base, edited }: AppointmentEdit,
  timezone: string,
): AppointmentFields {
  const dayCount = countDaysBetween(
    toLocalDate(base.start, timezone),
    toLocalDate(edited.start, timezone),
  );
  const isClockTimeChanged =
    toClockTime(base.start, timezone) !== toClockTime(edited.start, timezone);
  const startMs = toInstantMs(
    addDays(toLocalDate(occurrence.start, timezone), dayCount),
    toClockTime(isClockTimeChanged ? edited.start : occurrence.start, timezone),
    timezone,
  );
  const hasItemChange = !isEqual(retainPrices(edited.items, base.items), base.items);
  return buildAppointmentFields({
    ...occurrence,
    ...pickChangedFields(base, pick(edited, SERIES_FIELDS)),
    items: hasItemChange ? edited.items : occurrence.items,
    start: formatInstant(startMs),
  });
}
