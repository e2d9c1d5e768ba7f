import {
  buildSessionCreation,
  buildSessionUpdate,
} from "@faunaday/shared/domains/clinical/actions/planSessions";
import {
  planSessionSchema,
  type PlanSessionInput,
  type PlanSessionValues,
} from "@faunaday/shared/domains/clinical/schemas/treatmentPlan";
import { findMeasuredValue } from "@faunaday/shared/domains/clinical/selectors/measures";
import { formatDecimal } from "@faunaday/shared/formatters/quantities";
import type { PlanSessionRead, TreatmentPlanRead } from "@faunaday/shared/types/api";
import { cloneDeep } from "es-toolkit";
import { useEffect, useRef } from "react";
import { useFormState } from "react-hook-form";

import { confirmDiscard } from "@/components/forms/confirmDiscard";
import { useFormDraft } from "@/components/forms/useFormDraft";
import { useRecordForm } from "@/components/forms/useRecordForm";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { useLeaveConfirmation } from "@/components/layout/useLeaveConfirmation";
import { useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import type { RecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

export type SessionForm = SchemaForm<PlanSessionInput, PlanSessionValues>;

interface SessionFormState {
  form: SessionForm;
  /** Creates the session if it is new. Resolves to false if the input is invalid or not stored. */
  saveInput: () => Promise<boolean>;
  discardInput: () => void;
}

function buildMeasurementInput(
  session: PlanSessionRead | undefined,
  measureId: string,
): PlanSessionInput["measurements"][number] {
  const value = findMeasuredValue(session, measureId);
  return { measureId, value: value === undefined ? "" : formatDecimal(value) };
}

/** The input is kept as a draft while it is typed, and saved when the screen closes. */
export function useSessionForm(
  editor: RecordEditor<"sessions">,
  plan: TreatmentPlanRead,
): SessionFormState {
  const { cache } = useWorkspace();
  const today = useToday();
  const { recordId, savedRecord, initialRecord } = editor;
  const form = useRecordForm(editor, planSessionSchema, (record) => ({
    date: record?.date ?? today,
    notes: record?.notes ?? "",
    measurements: plan.measures.map(({ measureId }) => buildMeasurementInput(record, measureId)),
  }));
  const { isDirty } = useFormState({ control: form.control });
  const { clearDraft } = useFormDraft(form, `session:${initialRecord ? recordId : plan.id}`);
  // The screen can close between a save and the next render, while isDirty is still true.
  const isEditorStaleRef = useRef(false);
  useEffect(() => {
    isEditorStaleRef.current = false;
  }, [savedRecord]);

  // The plan can gain a measure while the session is open.
  const { getValues, setValue } = form;
  useEffect(() => {
    const inputs = getValues("measurements");
    const addedInputs = plan.measures
      .filter(({ measureId }) => !inputs.some((input) => input.measureId === measureId))
      .map(({ measureId }) => buildMeasurementInput(undefined, measureId));
    if (addedInputs.length > 0) setValue("measurements", [...inputs, ...addedInputs]);
  }, [plan.measures, getValues, setValue]);

  async function saveValues(input: PlanSessionInput): Promise<void> {
    const values = planSessionSchema.parse({
      ...input,
      measurements: input.measurements.filter(({ measureId }) =>
        plan.measures.some((measure) => measure.measureId === measureId),
      ),
    });
    const appointment = cache.getRecord("appointments", initialRecord?.appointmentId);
    const appointmentId = appointment?.animalId === plan.animalId ? appointment.id : null;
    // Saving replaces a rejected change, which may have finished the session.
    const fields = { ...values, done: initialRecord?.done ?? false };
    const [mutation, otherMutation] = savedRecord
      ? buildSessionUpdate(cache, savedRecord, fields)
      : [buildSessionCreation(cache, { id: recordId, planId: plan.id, appointmentId, ...fields })];
    await editor.saveMutation(mutation, otherMutation);

    editor.restartEditing(fields);
    isEditorStaleRef.current = true;
    form.reset(input);
    clearDraft();
  }

  async function saveInput(): Promise<boolean> {
    const isValid = await form.trigger(undefined, { shouldFocus: true });
    return isValid && reportOutcome(saveValues(cloneDeep(getValues())));
  }

  function discardInput(): void {
    form.reset();
    clearDraft();
  }

  useLeaveConfirmation(isDirty, async () => {
    if (isEditorStaleRef.current || (await saveInput())) return true;
    const isDiscarded = await confirmDiscard();
    if (isDiscarded) clearDraft();
    return isDiscarded;
  });

  return { form, saveInput, discardInput };
}
