import type {
  NewAnimalInput,
  NewAnimalValues,
} from "@faunaday/shared/domains/records/schemas/newAnimal";
import { searchClients } from "@faunaday/shared/domains/records/selectors/search";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { ListCard } from "@/components/ui/Card";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { TextButton, type TextButtonProps } from "@/components/ui/TextButton";
import { useCacheSelector, useRecord } from "@/stores/records";

const MAX_SUGGESTION_COUNT = 3;

type NewAnimalForm = SchemaForm<NewAnimalInput, NewAnimalValues>;

/** Typing a name suggests existing clients, so that a second animal does not duplicate its client. */
export function ClientFields({ form }: { form: NewAnimalForm }): ReactNode {
  const [clientId, clientName] = useWatch({
    control: form.control,
    name: ["clientId", "clientName"],
  });
  const selectedClient = useRecord("clients", clientId);
  const suggestions = useCacheSelector((cache) =>
    clientName.trim().length > 1
      ? searchClients(cache, clientName, { limit: MAX_SUGGESTION_COUNT })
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
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("animals.picker.clientEmail")}
        isLast
      />
    </>
  );
}
