import type { BuyerInput } from "@faunaday/shared/domains/breeding/schemas/buyer";
import {
  getClientInput,
  parseClientQuery,
  splitFullName,
} from "@faunaday/shared/domains/records/schemas/client";
import { listDuplicateClients } from "@faunaday/shared/domains/records/selectors/duplicates";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";

import { FieldError } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { Card, ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TextButton } from "@/components/ui/TextButton";
import { ClientListItem } from "@/features/clients/ClientListItem";
import { DuplicateClientNotice } from "@/features/clients/DuplicateClientNotice";
import { useCacheSelector, useRecord } from "@/stores/records";

import { BuyerSearch } from "./BuyerSearch";

const BUYER_KIND_OPTIONS = [
  { value: "existing", label: t("breeding.buyer.existing") },
  { value: "new", label: t("breeding.buyer.new") },
] as const;

interface BuyerFieldsProps {
  suggestedClients?: readonly ClientRead[];
}

function ExistingBuyerField(props: BuyerFieldsProps): ReactNode {
  const form = useFormContext<BuyerInput>();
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
        <BuyerSearch {...props} onSelect={field.onChange} onAdd={startNewBuyer} />
      )}
    </>
  );
}

function DuplicateBuyerNotice(): ReactNode {
  const form = useFormContext<BuyerInput>();
  const [fullName, phone, email] = useWatch({
    control: form.control,
    name: ["newBuyer.fullName", "newBuyer.phone", "newBuyer.email"],
  });
  const duplicates = useCacheSelector((cache) =>
    listDuplicateClients(cache, { id: "", ...splitFullName(fullName), phone, email }),
  );

  function selectClient(clientId: string): void {
    form.setValue("clientId", clientId, { shouldDirty: true });
    form.setValue("buyerKind", "existing", { shouldDirty: true });
    form.clearErrors("newBuyer");
  }

  return (
    duplicates.length > 0 && (
      <DuplicateClientNotice duplicates={duplicates} onSelect={selectClient} />
    )
  );
}

/** Needs a FormProvider whose form includes buyerFields. */
export function BuyerFields(props: BuyerFieldsProps): ReactNode {
  const form = useFormContext<BuyerInput>();
  const { control } = form;
  const { field: buyerKind } = useController({ control, name: "buyerKind" });

  function changeBuyerKind(value: BuyerInput["buyerKind"]): void {
    buyerKind.onChange(value);
    form.clearErrors(["clientId", "newBuyer"]);
  }

  return (
    <Section title={t("breeding.buyer.title")}>
      <SegmentedControl
        label={t("breeding.buyer.title")}
        options={BUYER_KIND_OPTIONS}
        value={buyerKind.value}
        onChange={changeBuyerKind}
      />
      {buyerKind.value === "existing" ? (
        <ExistingBuyerField {...props} />
      ) : (
        <Card>
          <TextField
            control={control}
            name="newBuyer.fullName"
            kind="name"
            label={t("breeding.buyer.name")}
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
          <DuplicateBuyerNotice />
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
