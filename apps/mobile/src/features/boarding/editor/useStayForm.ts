import {
  getNewStayInput,
  getStayInput,
  staySchema,
  type StayFormValues,
  type StaySchedule,
} from "@faunaday/shared/domains/boarding/schemas/stay";
import { getLastCareNotes } from "@faunaday/shared/domains/boarding/selectors/stays";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { toLocalDate } from "@faunaday/shared/time/time";
import { omit } from "es-toolkit";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { useRejectedFields } from "@/components/forms/useRejectedFields";
import { useRemoteChanges } from "@/components/forms/useRemoteChanges";
import { useSchemaForm, type SchemaForm } from "@/components/forms/useSchemaForm";
import { useAnimalHistory } from "@/stores/history";
import type { RecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import type { StayPrefill } from "../navigation";

export type StayForm = SchemaForm<StayFormValues, StayFormValues>;

interface StayFormOptions {
  editor: RecordEditor<"stays">;
  prefill: StayPrefill;
  timezone: string;
}

interface StayFormState {
  form: StayForm;
  schedule: StaySchedule;
  changeValues: (changes: Partial<StayFormValues>) => void;
  selectGuests: (animalIds: string[]) => void;
}

/** An added animal starts with its last care notes and, if it is the first, with firstBoxId. */
function buildGuestValues(
  cache: RecordCache,
  values: StayFormValues,
  animalIds: string[],
  firstBoxId: string | undefined,
): Partial<StayFormValues> {
  const [firstAnimalId] = animalIds;
  const defaultBoxIds = firstAnimalId && firstBoxId ? { [firstAnimalId]: firstBoxId } : {};
  const careNotes = { ...values.careNotes };
  for (const animalId of animalIds) careNotes[animalId] ||= getLastCareNotes(cache, animalId);
  return { animalIds, careNotes, boxIds: { ...defaultBoxIds, ...values.boxIds } };
}

function buildInitialValues(
  cache: RecordCache,
  { editor, prefill, timezone }: StayFormOptions,
): StayFormValues {
  if (editor.initialRecord) return getStayInput(editor.initialRecord, timezone);
  const values = getNewStayInput(prefill.date ?? toLocalDate(Date.now(), timezone));
  if (prefill.kind === "daycare" || cache.getRecord("boxes", prefill.boxId)?.isGroupArea)
    values.kind = "daycare";
  const animal = cache.getRecord("animals", prefill.animalId);
  const animalIds = animal && !animal.deletedAt ? [animal.id] : [];
  return { ...values, ...buildGuestValues(cache, values, animalIds, prefill.boxId) };
}

export function useStayForm(options: StayFormOptions): StayFormState {
  const { editor, timezone } = options;
  const { cache } = useWorkspace();
  const [initialValues] = useState(() => buildInitialValues(cache, options));
  const form = useSchemaForm(staySchema, initialValues);
  useRejectedFields(form, editor.recordId, { plannedOut: "departureDate" });
  useRemoteChanges(form, editor, (stay) => getStayInput(stay, timezone));
  const { isSubmitted } = useFormState({ control: form.control });
  // Omits the care notes and lines, so that editing them does not recompute availability.
  const schedule = useWatch({
    control: form.control,
    compute: (values) => omit(values, ["careNotes", "careLines"]),
  });

  function changeValues(changes: Partial<StayFormValues>): void {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof StayFormValues, value, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
  }

  function selectGuests(animalIds: string[]): void {
    changeValues(buildGuestValues(cache, form.getValues(), animalIds, options.prefill.boxId));
  }

  // The last stay may predate the history cutoff, and load after the animal is selected.
  const isHistoryLoading =
    useAnimalHistory(editor.initialRecord ? [] : schedule.animalIds) === "loading";
  const wasHistoryLoadingRef = useRef(false);
  const fillCareNotes = useEffectEvent(() => selectGuests(schedule.animalIds));
  useEffect(() => {
    if (wasHistoryLoadingRef.current && !isHistoryLoading) fillCareNotes();
    wasHistoryLoadingRef.current = isHistoryLoading;
  }, [isHistoryLoading]);

  return { form, schedule, changeValues, selectGuests };
}
