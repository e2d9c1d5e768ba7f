import { buildAnimalCreation } from "@faunaday/shared/actions/animals";
import { buildClientCreation } from "@faunaday/shared/actions/clients";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/ids";
import { splitFullName } from "@faunaday/shared/schemas/client";
import {
  getNewAnimalInput,
  newAnimalSchema,
  type NewAnimalInput,
  type NewAnimalValues,
} from "@faunaday/shared/schemas/newAnimal";
import { searchClients } from "@faunaday/shared/selectors/search";
import type { ClientRead } from "@faunaday/shared/types/api";
import { useEffect, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { ChipField } from "@/components/forms/ChipField";
import { confirmDiscard } from "@/components/forms/confirmDiscard";
import { TextField } from "@/components/forms/TextField";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm, type SchemaForm } from "@/components/forms/useSchemaForm";
import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { TextButton, type TextButtonProps } from "@/components/ui/TextButton";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { SPECIES_OPTIONS } from "../animalOptions";

const MAX_SUGGESTION_COUNT = 3;

type NewAnimalForm = SchemaForm<NewAnimalInput, NewAnimalValues>;

/** Typing a name suggests existing clients, so that a second animal does not duplicate its owner. */
function OwnerFields({ form }: { form: NewAnimalForm }): ReactNode {
  const [clientId, clientName] = useWatch({
    control: form.control,
    name: ["clientId", "clientName"],
  });
  const selectedClient = useRecord("clients", clientId);
  const suggestions = useCacheSelector((cache) =>
    clientName.trim().length > 1
      ? searchClients(cache, clientName).slice(0, MAX_SUGGESTION_COUNT)
      : [],
  );

  function selectClient(id: string): void {
    form.setValue("clientId", id, { shouldDirty: true });
  }

  function renderClient(client: ClientRead, action: TextButtonProps): ReactNode {
    const name = formatClientName(client);
    return (
      <ListItem
        key={client.id}
        title={name}
        subtitle={client.phone}
        leading={<InitialsAvatar name={name} />}
        action={<TextButton {...action} />}
      />
    );
  }

  if (selectedClient)
    return (
      <ListCard>
        {renderClient(selectedClient, {
          label: t("common.change"),
          onPress: () => selectClient(""),
        })}
      </ListCard>
    );
  return (
    <>
      <TextField
        control={form.control}
        name="clientName"
        kind="name"
        label={t("animals.picker.clientName")}
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((client) =>
            renderClient(client, {
              label: t("animals.picker.useClient"),
              onPress: () => selectClient(client.id),
            }),
          )}
        </ListCard>
      )}
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t("clients.fields.phone")}
      />
    </>
  );
}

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
    async ({ clientId, clientName, phone, name, species }) => {
      if (!isOpen) return;
      const animal = { id: generateId(), clientId: clientId || generateId(), name, species };
      const clientCreation = clientId
        ? undefined
        : buildClientCreation({ id: animal.clientId, ...splitFullName(clientName), phone });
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
      />
      <OwnerFields form={form} />
      {errorMessage !== undefined && <Notice tone="danger" title={errorMessage} />}
    </BottomSheet>
  );
}
