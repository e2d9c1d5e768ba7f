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
import type { z } from "zod";

import { ChipField } from "@/components/forms/ChipField";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { SheetProps } from "@/components/ui/BottomSheet";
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
  const { reset } = form;

  useEffect(() => {
    if (isOpen) reset(getNewAnimalInput(workspace.cache, query));
  }, [isOpen, query, reset, workspace]);

  async function saveAnimal(values: z.output<typeof newAnimalSchema>): Promise<void> {
    const { clientId, clientName, phone, email, name, species } = values;
    const animal = { id: generateId(), clientId: clientId || generateId(), name, species };
    const clientCreation = clientId
      ? undefined
      : buildClientCreation({ id: animal.clientId, ...splitFullName(clientName), phone, email });
    await workspace.saveMutations(clientCreation, buildAnimalCreation(animal));
    onCreate(animal.id);
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title={t("animals.picker.add")}
      form={form}
      submitLabel={t("animals.picker.submit")}
      onSubmit={saveAnimal}
      onClose={onClose}
    >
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
    </FormSheet>
  );
}
