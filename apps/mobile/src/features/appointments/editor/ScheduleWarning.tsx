import { getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import type { AppointmentSlot } from "@faunaday/shared/domains/scheduling/rules/appointments";
import {
  findNextFreeStarts,
  hasScheduleWarning,
  type ScheduleCheck,
} from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { formatDate, formatTime, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { countDaysBetween, toLocalDate } from "@faunaday/shared/time/time";
import { compact, uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

const SUGGESTION_COUNT = 3;

interface ScheduleProblem {
  title: string;
  detail?: string;
}

/** Sorted by descending severity. */
function listProblems(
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
        title: t("appointments.warnings.alreadyBooked", {
          name: conflict.staffUserId === slot.staffUserId ? staffName : animalName,
        }),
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

interface FreeTimesProps {
  slot: AppointmentSlot;
  timezone: string;
  onSelectStart: (startMs: number) => void;
}

function FreeTimes({ slot, timezone, onSelectStart }: FreeTimesProps): ReactNode {
  const nowMs = useNowMs();
  const freeStarts = useCacheSelector((cache) =>
    findNextFreeStarts(cache, slot, Math.max(nowMs, Date.parse(slot.start)), SUGGESTION_COUNT),
  );
  if (freeStarts.length === 0) return null;

  function formatStart(startMs: number): string {
    const date = toLocalDate(startMs, timezone);
    const dayCount = countDaysBetween(toLocalDate(slot.start, timezone), date);
    return compact([
      dayCount > 0 && formatDate(date, dayCount < 7 ? "weekday" : "dayMonth"),
      formatTime(startMs, timezone),
    ]).join(" ");
  }

  return (
    <View className="gap-2 pl-[25px]">
      <Text variant="secondary" color="warningText">
        {t("appointments.warnings.freeTimes")}
      </Text>
      <View className="flex-row flex-wrap gap-2 pb-1">
        {freeStarts.map((startMs) => (
          <Chip key={startMs} label={formatStart(startMs)} onPress={() => onSelectStart(startMs)} />
        ))}
      </View>
    </View>
  );
}

interface ScheduleWarningProps extends Omit<FreeTimesProps, "slot"> {
  /** One check for a single appointment, or one for each date of a series. */
  checks: readonly ScheduleCheck[];
}

export function ScheduleWarning({
  checks,
  timezone,
  onSelectStart,
}: ScheduleWarningProps): ReactNode {
  const failedChecks = checks.filter(hasScheduleWarning);
  const problemsByCheck = useCacheSelector((cache) =>
    failedChecks.map((check) => listProblems(cache, check, timezone)),
  );
  const [firstCheck] = failedChecks;
  if (!firstCheck) return null;

  if (checks.length > 1) {
    const lines = failedChecks.map((check, index) => {
      const problem = problemsByCheck[index]?.[0];
      return `${formatDate(toLocalDate(check.slot.start, timezone), "long")}: ${joinDetails(problem?.title, problem?.detail)}`;
    });
    return (
      <Notice
        title={t("appointments.warnings.series", {
          count: failedChecks.length,
          total: checks.length,
        })}
        message={lines.join("\n")}
      />
    );
  }

  const [title = "", ...lines] = uniq(
    compact(problemsByCheck.flat().flatMap((problem) => [problem.title, problem.detail])),
  );
  return (
    <Notice title={title} message={lines.join("\n")}>
      <FreeTimes slot={firstCheck.slot} timezone={timezone} onSelectStart={onSelectStart} />
    </Notice>
  );
}
