import { uniqBy } from "es-toolkit";

import { listUnavailablePeriods, type UnavailablePeriod } from "./availability";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { hasOverlap, subtractIntervals, type TimeInterval } from "../../../time/intervals";
import type { LocationRead } from "../../../types/api";
import { listHoursIntervals } from "../../identity/rules/hours";
import { getStaffShortName, listAppointmentStaff } from "../../identity/selectors/staff";

export interface Absence extends UnavailablePeriod {
  /** Null for a closure of the location. */
  staffUserId: string | null;
  /** Whether it covers all of the date's opening hours. */
  isAllDay: boolean;
}

export interface AbsenceSummary {
  /** Short enough for a day's cell: "Closed", "Holiday", "2 off" or, for part of the day, "Ben out". */
  label: string;
  /** Whether nobody can be booked on the date. */
  isUnavailable: boolean;
}

function coversAll(period: TimeInterval, intervals: readonly TimeInterval[]): boolean {
  return intervals.every((interval) => subtractIntervals(interval, [period]).length === 0);
}

/** The closures, time off and days off, within opening hours, of those who take appointments. */
export function listAbsences(cache: RecordCache, location: LocationRead, date: string): Absence[] {
  const openingIntervals = listHoursIntervals(location, "opening", date);
  const absences = listAppointmentStaff(cache).flatMap(({ userId }) =>
    listUnavailablePeriods(cache, location, userId, date)
      .filter((period) => openingIntervals.some((interval) => hasOverlap(interval, period)))
      .map((period) => ({
        ...period,
        staffUserId: period.timeOff ? period.timeOff.staffUserId : userId,
        isAllDay: coversAll(period, openingIntervals),
      })),
  );
  // Every person's periods include the same closure.
  return uniqBy(absences, (absence) => absence.timeOff ?? absence).filter(
    ({ timeOff, isAllDay }) => timeOff !== undefined || isAllDay,
  );
}

export function summariseAbsences(
  cache: RecordCache,
  location: LocationRead,
  date: string,
): AbsenceSummary | undefined {
  const absences = listAbsences(cache, location, date);
  const allDayUserIds = absences
    .filter(({ isAllDay }) => isAllDay)
    .map(({ staffUserId }) => staffUserId);
  if (listHoursIntervals(location, "opening", date).length === 0 || allDayUserIds.includes(null))
    return { label: t("calendar.closed"), isUnavailable: true };

  const [firstAbsence] = absences;
  if (!firstAbsence) return undefined;
  const staff = listAppointmentStaff(cache);
  const absentStaff = staff.filter(({ userId }) =>
    absences.some(({ staffUserId }) => staffUserId === userId),
  );
  const [firstMember] = absentStaff;
  return {
    label:
      staff.length > 1 && firstMember
        ? t(allDayUserIds.length > 0 ? "calendar.staffOff" : "calendar.staffOut", {
            count: absentStaff.length,
            name: getStaffShortName(cache, firstMember.userId),
          })
        : firstAbsence.label,
    isUnavailable: staff.every(({ userId }) => allDayUserIds.includes(userId)),
  };
}
