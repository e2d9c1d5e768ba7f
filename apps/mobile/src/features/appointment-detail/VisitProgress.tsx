import {
  getVisitStep,
  listRemainingSteps,
  VISIT_STEP_FIELDS,
  type VisitStep,
} from "@faunaday/shared/domains/scheduling/rules/visitProgress";
import { formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import type { VisitStepActions } from "@/features/appointments/useVisitStepActions";
import { MAX_BUTTON_FONT_SCALE } from "@/theme/fontScale";

import { useIsAttendedToday } from "./useIsAttendedToday";

interface VisitProgressProps {
  appointment: AppointmentRead;
  steps: readonly VisitStep[];
  stepActions: VisitStepActions;
}

/** Each step is a checkbox, so that any one can be recorded, skipped or cleared. */
export function VisitProgress({ appointment, steps, stepActions }: VisitProgressProps): ReactNode {
  const { animal, timezone } = useAppointmentSummary(appointment);
  const isEditable = useIsAttendedToday(appointment) && appointment.status === "booked";
  const remainingSteps = listRemainingSteps(appointment, steps);

  function renderStep(step: VisitStep): ReactNode {
    const instant = step === "collected" ? null : appointment[VISIT_STEP_FIELDS[step]];
    const time = instant && formatTime(instant, timezone);
    const label = t(`visits.steps.${step}`);
    const isReached = !remainingSteps.includes(step);
    const isNext = isEditable && step === remainingSteps[0];
    const isDisabled = !isEditable || stepActions.isThrottled;

    function toggleStep(): void {
      if (isDisabled) return;
      if (instant && step !== "collected") void stepActions.clearStep(appointment, step);
      else void stepActions.recordStep(appointment, step);
    }

    if (steps.length === 1 && isEditable)
      return (
        <Chip
          key={step}
          role="checkbox"
          label={
            isReached
              ? joinDetails(label, time)
              : t(`visits.markStep.${step}`, { name: animal?.name ?? "" })
          }
          isSelected={isReached}
          onPress={toggleStep}
        />
      );
    return (
      <Touchable
        key={step}
        role="checkbox"
        aria-label={joinDetails(label, time)}
        aria-checked={Boolean(instant) || step === getVisitStep(appointment)}
        disabled={isDisabled}
        className="min-h-11 flex-1"
        onPress={toggleStep}
      >
        <View
          className={`mb-1.5 h-1.5 rounded-badge ${isReached ? "bg-accent" : "bg-surfaceMuted"}`}
        />
        <Text
          variant={isReached ? "smallTitle" : "secondary"}
          maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
        >
          {label}
        </Text>
        <Text
          variant="meta"
          color={isNext ? "accentText" : undefined}
          maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
        >
          {isNext ? t("visits.nextStepHint") : time}
        </Text>
      </Touchable>
    );
  }

  return <View className="flex-row gap-1.5">{steps.map(renderStep)}</View>;
}
