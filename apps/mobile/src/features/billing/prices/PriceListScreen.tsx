import {
  buildPriceListUpdate,
  type PriceList,
} from "@faunaday/shared/domains/billing/actions/settings";
import { getCurrency } from "@faunaday/shared/domains/billing/rules/currencies";
import {
  priceListSchema,
  type PriceListInput,
  type PriceListValues,
} from "@faunaday/shared/domains/billing/schemas/amounts";
import { listActiveTreatmentTypes } from "@faunaday/shared/domains/identity/selectors/organisation";
import { formatAmountInput } from "@faunaday/shared/formatters/money";
import { t } from "@faunaday/shared/i18n/translate";
import { useState, type ReactNode } from "react";
import type { FieldPath } from "react-hook-form";

import { FieldRow } from "@/components/forms/FieldRow";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm, type SchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { showSnackbar } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

import { CurrencyField } from "./CurrencyField";

interface PriceFieldsProps {
  form: SchemaForm<PriceListInput, PriceListValues>;
  title: string;
  fields: { name: FieldPath<PriceListInput>; label: string }[];
}

function PriceFields({ form: { control }, title, fields }: PriceFieldsProps): ReactNode {
  if (fields.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        <FieldRow>
          {fields.map((field) => (
            <TextField
              key={field.name}
              {...field}
              control={control}
              kind="decimal"
              placeholder={t("billing.prices.none")}
              selectTextOnFocus
            />
          ))}
        </FieldRow>
      </Card>
    </Section>
  );
}

function buildInitialValues({ organisation, treatmentTypes }: PriceList): PriceListInput {
  const currency = getCurrency(organisation);
  return {
    currency,
    treatmentPrices: Object.fromEntries(
      treatmentTypes.map(({ id, priceMinor }) => [id, formatAmountInput(priceMinor, currency)]),
    ),
    nightPrice: formatAmountInput(organisation.nightPriceMinor, currency),
    daycarePrice: formatAmountInput(organisation.daycarePriceMinor, currency),
    arePricesShownOnline: organisation.arePricesShownOnline,
  };
}

export function PriceListScreen(): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const [priceList] = useState(() => ({
    organisation,
    treatmentTypes: listActiveTreatmentTypes(workspace.cache),
  }));
  const form = useSchemaForm(priceListSchema, buildInitialValues(priceList));

  async function savePrices(values: PriceListValues): Promise<void> {
    await workspace.saveMutations(...buildPriceListUpdate(priceList, values));
    showSnackbar(t("settings.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("settings.menu.prices.title")}
      form={form}
      draftKey="prices"
      onSubmit={savePrices}
    >
      <Text variant="secondary">{t("billing.prices.hint")}</Text>
      <Card>
        <CurrencyField control={form.control} name="currency" />
      </Card>
      <PriceFields
        form={form}
        title={t("billing.prices.treatments")}
        fields={priceList.treatmentTypes.map(({ id, name }) => ({
          name: `treatmentPrices.${id}`,
          label: name,
        }))}
      />
      {organisation.modules.includes("boarding") && (
        <PriceFields
          form={form}
          title={t("billing.prices.stays")}
          fields={[
            { name: "nightPrice", label: t("billing.prices.night") },
            { name: "daycarePrice", label: t("billing.prices.daycare") },
          ]}
        />
      )}
      {organisation.isOnlineBookingEnabled && (
        <Card>
          <SwitchField
            control={form.control}
            name="arePricesShownOnline"
            label={t("billing.prices.showOnline")}
            description={t("billing.prices.showOnlineHint")}
          />
        </Card>
      )}
    </FormScreen>
  );
}
