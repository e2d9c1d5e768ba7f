import { buildAnimalCreation } from "@faunaday/shared/actions/animals";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/ids";
import { PARENT_SEXES } from "@faunaday/shared/rules/ancestry";
import {
  newParentSchema,
  type NewParentInput,
  type NewParentValues,
} from "@faunaday/shared/schemas/parents";
import type { ParentCriteria } from "@faunaday/shared/selectors/pedigree";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { View } from "react-native";

import { ChipField } from "@/components/forms/ChipField";
import { confirmDiscard } from "@/components/forms/confirmDiscard";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm, type SchemaForm } from "@/components/forms/useSchemaForm";
import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { SPECIES_OPTIONS } from "@/features/animals/animalOptions";
import { useWorkspace } from "@/stores/workspace";

import { ParentSearch } from "./ParentSearch";

interface NewParentFieldsProps {
  form: SchemaForm<NewParentInput, NewParentValues>;
  hasSpeciesField: boolean;
}

function NewParentFields({ form: { control }, hasSpeciesField }: NewParentFieldsProps): ReactNode {
  return (
    <>
      <TextField control={control} name="name" kind="name" label={t("animals.fields.name")} />
      {hasSpeciesField && (
        <ChipField
          control={control}
          name="species"
          label={t("animals.fields.species")}
          options={SPECIES_OPTIONS}
        />
      )}
      <TextField
        control={control}
        name="registrationNumber"
        kind="code"
        label={t("animals.fields.registrationNumber")}
      />
      <View className="flex-row gap-2.5">
        <TextField
          control={control}
          name="breed"
          kind="name"
          label={t("animals.fields.breed")}
          className="flex-1"
        />
        <TextField
          control={control}
          name="coatColor"
          label={t("breeding.colour")}
          className="flex-1"
        />
      </View>
      <SwitchField
        control={control}
        name="isExternal"
        label={t("breeding.parents.external")}
        description={t("breeding.parents.externalHint")}
      />
    </>
  );
}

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

  // The sheet keeps its content while it slides out, and starts with the search when it reopens.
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
