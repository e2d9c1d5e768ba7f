import { compact } from "es-toolkit";

import { formatTimeRange } from "../../../formatters/dates";
import { joinDetails } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getStaffShortName } from "../../identity/selectors/staff";
import { requiresManager, type ScheduleCheck } from "../selectors/schedule";

interface ScheduleProblem {
  title: string;
  detail?: string;
}

/** Sorted by descending severity. */
export function listScheduleProblems(
  cache: RecordCache,
  check: ScheduleCheck,
  timezone: string,
): ScheduleProblem[] {
  const { slot, conflicts, timeOff, isOutsideOpeningHours, isOutsideBookableHours } = check;
  const staffName = getStaffShortName(cache, slot.staffUserId);

  return compact([
    ...conflicts.map((conflict) => {
      const animalName = cache.getRecord("animals", conflict.animalId)?.name ?? "";
      const otherLocationName =
        conflict.locationId !== slot.locationId &&
        cache.getRecord("locations", conflict.locationId)?.name;
      return {
        title: t(
          conflict.status === "noshow"
            ? "appointments.warnings.noShow"
            : "appointments.warnings.alreadyBooked",
          {
            name: conflict.staffUserId === slot.staffUserId ? staffName : animalName,
          },
        ),
        detail: joinDetails(
          `${animalName}, ${formatTimeRange(conflict, timezone)}`,
          otherLocationName,
        ),
      };
    }),
    ...timeOff.map(({ staffUserId, reason }) => ({
      title: t(staffUserId ? "appointments.warnings.timeOff" : "appointments.warnings.closure", {
        name: staffName,
      }),
      detail: reason,
    })),
    check.isOutsideWorkingHours && {
      title: t("appointments.warnings.outsideWorkingHours", { name: staffName }),
    },
    isOutsideOpeningHours && { title: t("appointments.warnings.outsideOpeningHours") },
    !isOutsideOpeningHours &&
      isOutsideBookableHours && { title: t("appointments.warnings.outsideBookableHours") },
  ]);
}

/** Why an operator may not save the slots of checks, or undefined if they may. */
export function describeBlockingProblem(
  cache: RecordCache,
  checks: readonly ScheduleCheck[],
): string | undefined {
  const check = checks.find(requiresManager);
  if (!check) return undefined;
  const timezone = cache.getRecord("locations", check.slot.locationId)?.timezone ?? "UTC";
  const [problem] = listScheduleProblems(cache, check, timezone);
  return joinDetails(problem?.title, problem?.detail);
}
