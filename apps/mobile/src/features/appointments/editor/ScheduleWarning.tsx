import { listScheduleProblems } from "@faunaday/shared/domains/scheduling/formatters/scheduleProblems";
import type { AppointmentSlot } from "@faunaday/shared/domains/scheduling/rules/appointments";
import { listFreeDays } from "@faunaday/shared/domains/scheduling/selectors/freeTimes";
import {
  hasScheduleWarning,
  type ScheduleCheck,
} from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import { compact, uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

import { FreeDayRow } from "./FreeDayRow";

const FREE_DAY_COUNT = 2;

interface FreeTimesProps {
  slot: AppointmentSlot;
  requestId?: string;
  timezone: string;
  onSelectStart: (startMs: number) => void;
}

function FreeTimes({ slot, requestId, timezone, onSelectStart }: FreeTimesProps): ReactNode {
  const nowMs = useNowMs();
  const location = useRecord("locations", slot.locationId);
  const query = {
    staffUserIds: [slot.staffUserId],
    animalIds: [slot.animalId],
    requestId,
    durationMs: Date.parse(slot.end) - Date.parse(slot.start),
    firstDate: toLocalDate(slot.start, timezone),
    nowMs,
  };
  const freeDays = useCacheSelector((cache) =>
    location ? listFreeDays(cache, { ...query, location }, FREE_DAY_COUNT) : [],
  );
  if (freeDays.length === 0) return null;

  return (
    <View className="gap-2 pb-1">
      <Text variant="secondary" color="warningText">
        {t("appointments.warnings.freeTimes")}
      </Text>
      {freeDays.map((day) => (
        <FreeDayRow
          key={day.date}
          day={day}
          timezone={timezone}
          onSelect={({ startMs }) => onSelectStart(startMs)}
        />
      ))}
    </View>
  );
}

interface ScheduleWarningProps {
  /** One check for each appointment that saving would write. */
  checks: readonly ScheduleCheck[];
  timezone: string;
  /** The booking request that is being answered. */
  requestId?: string;
  /** If set, a warning about a single date offers free times. */
  onSelectStart?: (startMs: number) => void;
}

export function ScheduleWarning({
  checks,
  timezone,
  requestId,
  onSelectStart,
}: ScheduleWarningProps): ReactNode {
  const failedChecks = checks.filter(hasScheduleWarning);
  const problemsByCheck = useCacheSelector((cache) =>
    failedChecks.map((check) => listScheduleProblems(cache, check, timezone)),
  );
  const [firstCheck] = failedChecks;
  if (!firstCheck) return null;

  function countDates(dateChecks: readonly ScheduleCheck[]): number {
    return uniq(dateChecks.map(({ slot }) => toLocalDate(slot.start, timezone))).length;
  }

  if (countDates(checks) > 1) {
    const lines = failedChecks.map((check, index) => {
      const problem = problemsByCheck[index]?.[0];
      return `${formatDate(toLocalDate(check.slot.start, timezone), "long")}: ${joinDetails(problem?.title, problem?.detail)}`;
    });
    return (
      <Notice
        title={t("appointments.warnings.series", {
          count: countDates(failedChecks),
          total: countDates(checks),
        })}
        message={uniq(lines).join("\n")}
      />
    );
  }

  const [title = "", ...lines] = uniq(
    compact(problemsByCheck.flat().flatMap((problem) => [problem.title, problem.detail])),
  );
  return (
    <Notice title={title} message={lines.join("\n")}>
      {onSelectStart && (
        <FreeTimes
          slot={firstCheck.slot}
          requestId={requestId}
          timezone={timezone}
          onSelectStart={onSelectStart}
        />
      )}
    </Notice>
  );
}
