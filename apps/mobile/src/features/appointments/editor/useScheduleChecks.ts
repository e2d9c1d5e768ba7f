import { describeBlockingProblem } from "@faunaday/shared/domains/scheduling/formatters/scheduleProblems";
import type { AppointmentSlot } from "@faunaday/shared/domains/scheduling/rules/appointments";
import {
  checkSchedules,
  hasScheduleWarning,
  type ScheduleCheck,
} from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { t } from "@faunaday/shared/i18n/translate";

import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

export interface ScheduleCheckResult {
  checks: ScheduleCheck[];
  /** "Save anyway" when a manager is overriding a warning. */
  submitLabel: string;
  /** Set when an operator may not save. It names the cause, whose warning may be out of view. */
  disabledReason?: string;
  /** Whether the overlap warning for the slot at start has been displayed. */
  allowsOverlap(start: string): boolean;
}

export function useScheduleChecks(slots: readonly AppointmentSlot[]): ScheduleCheckResult {
  const checks = useCacheSelector((cache) => checkSchedules(cache, slots));
  const isManager = useAccess().manager;
  const blockingProblem = useCacheSelector((cache) =>
    isManager ? undefined : describeBlockingProblem(cache, checks),
  );
  return {
    checks,
    submitLabel: t(
      checks.some(hasScheduleWarning) && !blockingProblem
        ? "appointments.editor.saveAnyway"
        : "common.save",
    ),
    disabledReason:
      blockingProblem && `${blockingProblem}\n${t("appointments.editor.managerOnly")}`,
    allowsOverlap: (start) =>
      checks.some(({ slot, conflicts }) => slot.start === start && conflicts.length > 0),
  };
}
