import type { AppointmentFormInput } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { dateField } from "@faunaday/shared/forms/fields";
import { toClockTime, toLocalDate } from "@faunaday/shared/time/time";
import type { LocationRead } from "@faunaday/shared/types/api";
import { useRef } from "react";

import { useWorkspace } from "@/stores/workspace";

import type { AppointmentForm, AppointmentPrefill } from "./editorValues";
import { suggestStaffUserId, suggestStartMs } from "./suggestions";

type SuggestedName = "staffUserId" | "date" | "clockTime";

/**
 * Returns the function that fits a new booking's person and start to its animals and treatments.
 * It leaves alone whatever the user, a link or a restored draft has set.
 */
export function useSuggestedSchedule(
  form: AppointmentForm,
  initialInput: AppointmentFormInput,
  prefill: AppointmentPrefill,
  location: LocationRead,
): () => void {
  const workspace = useWorkspace();
  const suggestedInputRef = useRef<Pick<AppointmentFormInput, SuggestedName>>(initialInput);

  function isSuggested(name: SuggestedName): boolean {
    return (
      !form.getFieldState(name).isTouched &&
      form.getValues(name) === suggestedInputRef.current[name]
    );
  }

  function setSuggestion(name: SuggestedName, value: string): void {
    suggestedInputRef.current = { ...suggestedInputRef.current, [name]: value };
    form.setValue(name, value);
  }

  return () => {
    if (!prefill.staffUserId && isSuggested("staffUserId"))
      setSuggestion("staffUserId", suggestStaffUserId(workspace, form.getValues("animalId")));
    if (prefill.clockTime || !isSuggested("date") || !isSuggested("clockTime")) return;

    const date = dateField.safeParse(prefill.date).data;
    const startMs = suggestStartMs(workspace.cache, location, form.getValues(), date);
    setSuggestion("date", toLocalDate(startMs, location.timezone));
    setSuggestion("clockTime", toClockTime(startMs, location.timezone));
  };
}
