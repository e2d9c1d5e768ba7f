import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { getClientInput, parseClientQuery } from "@faunaday/shared/schemas/client";
import type { HandOverInput, HandOverValues } from "@faunaday/shared/schemas/handOver";
import { searchClients } from "@faunaday/shared/selectors/search";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";

import { FieldError } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { AddListItem } from "@/components/ui/AddListItem";
import { Card, ListCard } from "@/components/ui/Card";
import { SearchInput } from "@/components/ui/SearchInput";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { ClientListItem } from "@/features/clients/ClientListItem";
import { useCacheSelector, useRecord } from "@/stores/records";

const MAX_RESULT_COUNT = 4;
const BUYER_KIND_OPTIONS = [
  { value: "existing", label: t("breeding.handOver.existingBuyer") },
  { value: "new", label: t("breeding.handOver.newBuyer") },
] as const;

interface BuyerFieldsProps {
  form: SchemaForm<HandOverInput, HandOverValues>;
}

function ClientSearch({
  onSelect,
  onAdd,
}: {
  onSelect: (clientId: string) => void;
  onAdd: (query: string) => void;
}): ReactNode {
  const [query, setQuery] = useState("");
  const clients = useCacheSelector((cache) =>
    searchClients(cache, query).slice(0, MAX_RESULT_COUNT + 1),
  );

  return (
    <>
      <SearchInput
        placeholder={t("breeding.handOver.searchPlaceholder")}
        value={query}
        onChangeText={setQuery}
      />
      <ListCard>
        {clients.slice(0, MAX_RESULT_COUNT).map((client) => (
          <ClientListItem
            key={client.id}
            client={client}
            trailing={null}
            onPress={() => onSelect(client.id)}
          />
        ))}
        {clients.length > MAX_RESULT_COUNT && (
          <Text variant="secondary" className="p-cardPadding text-center">
            {t("breeding.moreResults")}
          </Text>
        )}
        {clients.length === 0 && (
          <AddListItem
            title={t("breeding.handOver.addBuyer")}
            subtitle={query.trim() && t("clients.noResults.message", { query: query.trim() })}
            iconSize={44}
            onPress={() => onAdd(query)}
          />
        )}
      </ListCard>
    </>
  );
}

function ExistingBuyerField({ form }: BuyerFieldsProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "clientId" });
  const buyer = useRecord("clients", field.value);

  function startNewBuyer(query: string): void {
    const { firstName, lastName, phone, email, address } = getClientInput(parseClientQuery(query));
    form.setValue(
      "newBuyer",
      { fullName: formatClientName({ firstName, lastName }), phone, email, address },
      { shouldDirty: true },
    );
    form.setValue("buyerKind", "new", { shouldDirty: true });
    form.clearErrors("clientId");
  }

  return (
    <>
      <FieldError message={fieldState.error?.message} />
      {buyer ? (
        <ListCard>
          <ClientListItem
            client={buyer}
            action={<TextButton label={t("common.change")} onPress={() => field.onChange("")} />}
          />
        </ListCard>
      ) : (
        <ClientSearch onSelect={field.onChange} onAdd={startNewBuyer} />
      )}
    </>
  );
}

export function BuyerFields({ form }: BuyerFieldsProps): ReactNode {
  const { control } = form;
  const { field: buyerKind } = useController({ control, name: "buyerKind" });

  function changeBuyerKind(value: HandOverInput["buyerKind"]): void {
    buyerKind.onChange(value);
    form.clearErrors(["clientId", "newBuyer"]);
  }

  return (
    <Section title={t("breeding.handOver.buyer")}>
      <SegmentedControl
        label={t("breeding.handOver.buyer")}
        options={BUYER_KIND_OPTIONS}
        value={buyerKind.value}
        onChange={changeBuyerKind}
      />
      {buyerKind.value === "existing" ? (
        <ExistingBuyerField form={form} />
      ) : (
        <Card>
          <TextField
            control={control}
            name="newBuyer.fullName"
            kind="name"
            label={t("breeding.handOver.buyerName")}
          />
          <TextField
            control={control}
            name="newBuyer.phone"
            kind="phone"
            label={t("clients.fields.phone")}
          />
          <TextField
            control={control}
            name="newBuyer.email"
            kind="email"
            label={t("clients.fields.email")}
          />
          <TextField
            control={control}
            name="newBuyer.address"
            kind="name"
            label={t("clients.fields.address")}
          />
        </Card>
      )}
    </Section>
  );
}
