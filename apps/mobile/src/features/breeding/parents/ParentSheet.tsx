import {
  newParentSchema,
  type NewParentInput,
} from "@faunaday/shared/domains/breeding/schemas/parents";
import type { ParentCriteria } from "@faunaday/shared/domains/breeding/selectors/pedigree";
import { buildAnimalCreation } from "@faunaday/shared/domains/records/actions/animals";
import { PARENT_SEXES } from "@faunaday/shared/domains/records/rules/ancestry";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { confirmDiscard } from "@/components/forms/confirmDiscard";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useWorkspace } from "@/stores/workspace";

import { NewParentFields } from "./NewParentFields";
import { ParentSearch } from "./ParentSearch";

export interface ParentSheetProps extends SheetProps {
  title: string;
  criteria: ParentCriteria;
  /** Prefills the form for a parent that is not recorded yet. */
  newParentDefaults: Pick<AnimalRead, "breed"> & { isExternal: boolean };
  onSelect: (animalId: string) => void;
}

/** Chooses a dam or a sire, or creates one, without leaving the screen underneath. */
export function ParentSheet({
  isOpen,
  onClose,
  title,
  criteria,
  newParentDefaults,
  onSelect,
}: ParentSheetProps): ReactNode {
  const workspace = useWorkspace();
  const initialInput: NewParentInput = {
    name: "",
    species: criteria.species ?? "dog",
    breed: newParentDefaults.breed ?? "",
    coatColor: "",
    registrationNumber: "",
    isExternal: newParentDefaults.isExternal,
  };
  const form = useSchemaForm(newParentSchema, initialInput);
  const { isDirty } = useFormState({ control: form.control });
  const [isAdding, setIsAdding] = useState(false);

  // The content persists during the exit animation, and resets to the search on reopening.
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setIsAdding(false);
  }

  function selectParent(animalId: string): void {
    onClose();
    onSelect(animalId);
  }

  function startAdding(name: string): void {
    form.reset({ ...initialInput, name });
    setIsAdding(true);
  }

  async function closeSheet(): Promise<void> {
    if (!isAdding || !isDirty || (await confirmDiscard())) onClose();
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    if (!isOpen) return;
    const id = generateId();
    await workspace.saveMutations(
      buildAnimalCreation({ id, clientId: null, sex: PARENT_SEXES[criteria.role], ...values }),
    );
    selectParent(id);
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      onClose={closeSheet}
      footer={
        isAdding && (
          <Button
            label={t("breeding.parents.submit")}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      {isAdding ? (
        <>
          <NewParentFields form={form} hasSpeciesField={criteria.species === undefined} />
          {errorMessage !== undefined && <Notice tone="danger" title={errorMessage} />}
        </>
      ) : (
        <ParentSearch criteria={criteria} onSelect={selectParent} onAdd={startAdding} />
      )}
    </BottomSheet>
  );
}
