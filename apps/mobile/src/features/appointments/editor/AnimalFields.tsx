import type { AppointmentItemInput } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { AnimalPicker } from "@/features/animals/picker/AnimalPicker";
import { CompanionChips } from "@/features/animals/picker/CompanionChips";
import { DebtNotice } from "@/features/billing/DebtNotice";
import { useNowMs } from "@/stores/clock";
import { useWorkspace } from "@/stores/workspace";

import { suggestAddress } from "./editorValues";
import { NoShowNotice } from "./NoShowNotice";
import { TreatmentSection } from "./TreatmentSection";
import type { AppointmentFormState } from "./useAppointmentForm";

interface AnimalFieldsProps {
  formState: AppointmentFormState;
  isNew: boolean;
}

interface AnimalErrors {
  animalError?: string;
  itemsError?: string;
  companionErrors?: (string | undefined)[];
}

function useAnimalErrors({ form, values }: AppointmentFormState): AnimalErrors {
  // react-hook-form mutates errors in place, so its identity does not signal a change.
  "use no memo";
  const { errors, isSubmitted } = useFormState({ control: form.control });
  return {
    animalError: errors.animalId?.message,
    itemsError: errors.items?.message,
    companionErrors: isSubmitted
      ? values.companions.map((_, index) => errors.companions?.[index]?.items?.message)
      : undefined,
  };
}

/** The animal and its treatments. A new booking can add the same client's other animals. */
export function AnimalFields({ formState, isNew }: AnimalFieldsProps): ReactNode {
  const { values, appointments, changeValues } = formState;
  const { companions } = values;
  const { cache } = useWorkspace();
  const { animalError, itemsError, companionErrors } = useAnimalErrors(formState);
  const nowMs = useNowMs();
  const startMs = appointments[0] ? Date.parse(appointments[0].start) : nowMs;
  const companionIds = companions.map(({ animalId }) => animalId);
  const sectionProps = {
    namesAnimal: companions.length > 0,
    previousVisitBeforeMs: isNew ? Math.min(nowMs, startMs) : undefined,
  };

  function selectAnimal(animalId: string): void {
    changeValues({ animalId, companions: [] });
    if (values.address === suggestAddress(cache, values.animalId))
      changeValues({ address: suggestAddress(cache, animalId) });
  }

  function toggleCompanion(animalId: string): void {
    changeValues({
      companions: companionIds.includes(animalId)
        ? companions.filter((companion) => companion.animalId !== animalId)
        : [...companions, { animalId, items: [] }],
    });
  }

  function setCompanionItems(animalId: string, items: AppointmentItemInput[]): void {
    changeValues({
      companions: companions.map((companion) =>
        companion.animalId === animalId ? { animalId, items } : companion,
      ),
    });
  }

  return (
    <>
      <AnimalPicker animalId={values.animalId} error={animalError} onChange={selectAnimal}>
        {isNew && (
          <CompanionChips
            animalId={values.animalId}
            selectedIds={companionIds}
            onToggle={toggleCompanion}
          />
        )}
      </AnimalPicker>
      {isNew && <NoShowNotice animalId={values.animalId} />}
      {isNew && <DebtNotice clientId={appointments[0]?.clientId} />}
      <TreatmentSection
        {...sectionProps}
        animalId={values.animalId}
        appointmentId={appointments[0]?.id}
        items={values.items}
        error={itemsError}
        onChange={(items) => changeValues({ items })}
      />
      {companions.map(({ animalId, items }, index) => (
        <TreatmentSection
          key={animalId}
          {...sectionProps}
          animalId={animalId}
          showsAlert
          items={items}
          error={companionErrors?.[index]}
          onChange={(changedItems) => setCompanionItems(animalId, changedItems)}
        />
      ))}
    </>
  );
}
