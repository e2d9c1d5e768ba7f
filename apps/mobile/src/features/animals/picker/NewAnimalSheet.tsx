import { buildAnimalCreation } from "@faunaday/shared/domains/records/actions/animals";
import { buildClientCreation } from "@faunaday/shared/domains/records/actions/clients";
import { splitFullName } from "@faunaday/shared/domains/records/schemas/client";
import {
  getNewAnimalInput,
  newAnimalSchema,
} from "@faunaday/shared/domains/records/schemas/newAnimal";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { useEffect, type ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { ChipField } from "@/components/forms/ChipField";
import { confirmDiscard } from "@/components/forms/confirmDiscard";
import { SubmitFormContext } from "@/components/forms/SubmitFormContext";
import { TextField } from "@/components/forms/TextField";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useWorkspace } from "@/stores/workspace";

import { ClientFields } from "./ClientFields";
import { SPECIES_OPTIONS } from "../animalOptions";

interface NewAnimalSheetProps extends SheetProps {
  query: string;
  onCreate: (animalId: string) => void;
}

/** Creates an animal, and its client if they are new, without leaving the form underneath. */
export function NewAnimalSheet({
  isOpen,
  onClose,
  query,
  onCreate,
}: NewAnimalSheetProps): ReactNode {
  const workspace = useWorkspace();
  const form = useSchemaForm(newAnimalSchema, getNewAnimalInput(workspace.cache, ""));
  const { isDirty } = useFormState({ control: form.control });
  const { reset } = form;

  useEffect(() => {
    if (isOpen) reset(getNewAnimalInput(workspace.cache, query));
  }, [isOpen, query, reset, workspace]);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ clientId, clientName, phone, email, name, species }) => {
      if (!isOpen) return;
      const animal = { id: generateId(), clientId: clientId || generateId(), name, species };
      const clientCreation = clientId
        ? undefined
        : buildClientCreation({ id: animal.clientId, ...splitFullName(clientName), phone, email });
      await workspace.saveMutations(clientCreation, buildAnimalCreation(animal));
      onClose();
      onCreate(animal.id);
    },
  );

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t("animals.picker.add")}
      onClose={closeSheet}
      footer={
        <Button label={t("animals.picker.submit")} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <SubmitFormContext value={submitForm}>
        <TextField
          control={form.control}
          name="name"
          kind="name"
          label={t("animals.picker.animalName")}
        />
        <ChipField
          control={form.control}
          name="species"
          label={t("animals.fields.species")}
          options={SPECIES_OPTIONS}
          isGrid
        />
        <ClientFields form={form} />
      </SubmitFormContext>
      {errorMessage !== undefined && <Notice tone="danger" title={errorMessage} />}
    </BottomSheet>
  );
}
