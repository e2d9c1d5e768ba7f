import {
  VISIT_STEP_FIELDS,
  type VisitStep,
} from "@faunaday/shared/domains/scheduling/rules/visitProgress";
import { isCollectedByClient } from "@faunaday/shared/domains/workflows/selectors/visitSteps";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { getCurrentInstant } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { useEffect, useState } from "react";

import { composeText } from "@/features/clients/contactLinks";
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { formatClientText } from "./clientTexts";
import { finishAppointment } from "./finishAppointment";

const THROTTLE_MS = 500;

type TimedStep = keyof typeof VISIT_STEP_FIELDS;

export interface VisitStepActions {
  recordStep: (appointment: AppointmentRead, step: VisitStep) => Promise<void>;
  clearStep: (appointment: AppointmentRead, step: TimedStep) => Promise<void>;
  markDone: (appointment: AppointmentRead) => Promise<void>;
  /** Disables the controls briefly, because a double tap would reach the next step or the next row. */
  isThrottled: boolean;
}

export function useVisitStepActions(): VisitStepActions {
  const workspace = useWorkspace();
  const { cache } = workspace;
  const [isThrottled, setIsThrottled] = useState(false);

  useEffect(() => {
    if (!isThrottled) return;
    const timer = setTimeout(() => setIsThrottled(false), THROTTLE_MS);
    return () => clearTimeout(timer);
  }, [isThrottled]);

  function getAnimalName({ animalId }: AppointmentRead): string {
    return cache.getRecord("animals", animalId)?.name ?? "";
  }

  function saveTime(
    appointment: AppointmentRead,
    step: TimedStep,
    instant: string | null,
  ): Promise<boolean> {
    const current = cache.getRecord("appointments", appointment.id) ?? appointment;
    const fields = { [VISIT_STEP_FIELDS[step]]: instant };
    return reportOutcome(
      workspace.saveMutations(buildUpdateMutation("appointments", current, fields)),
    );
  }

  async function recordStep(appointment: AppointmentRead, step: VisitStep): Promise<void> {
    setIsThrottled(true);
    const message = t(`visits.stepRecorded.${step}`, { name: getAnimalName(appointment) });
    if (step === "collected") return finishAppointment(workspace, appointment, message);
    if (!(await saveTime(appointment, step, getCurrentInstant()))) return;

    const undoStep = (): void => void saveTime(appointment, step, null);
    const phone = cache.getRecord("clients", appointment.clientId)?.phone;
    if (step === "ready" && phone && isCollectedByClient(cache, appointment)) {
      const onPress = (): void => composeText(phone, formatClientText(cache, appointment, "ready"));
      showSnackbar(message, { label: t("clients.contact.text"), onPress }, undoStep);
    } else {
      showSnackbar(message, { label: t("common.undo"), onPress: undoStep });
    }
  }

  async function clearStep(appointment: AppointmentRead, step: TimedStep): Promise<void> {
    setIsThrottled(true);
    if (!(await saveTime(appointment, step, null))) return;
    showSnackbar(t(`visits.stepCleared.${step}`, { name: getAnimalName(appointment) }), {
      label: t("common.undo"),
      onPress: () => saveTime(appointment, step, appointment[VISIT_STEP_FIELDS[step]]),
    });
  }

  function markDone(appointment: AppointmentRead): Promise<void> {
    setIsThrottled(true);
    return finishAppointment(workspace, appointment);
  }

  return { recordStep, clearStep, markDone, isThrottled };
}
