import { listCurrencies } from "@faunaday/shared/domains/billing/rules/currencies";
import { createTextMatcher, foldText } from "@faunaday/shared/domains/records/rules/textSearch";
import { formatAmount, getDecimalCount } from "@faunaday/shared/formatters/money";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { sortBy } from "es-toolkit";
import Coins from "lucide-react-native/icons/coins";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { Field } from "@/components/forms/Field";
import { SearchPickerField, type SearchOption } from "@/components/forms/SearchPickerField";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";

import { useCurrency } from "../useCurrency";

const MAX_COUNTRY_NAME_COUNT = 3;

function formatCurrency(currency: string): string {
  return joinDetails(currency, formatAmount(25 * 10 ** getDecimalCount(currency), currency));
}

function searchCurrencyOptions(query: string, selectedCode: string | null): SearchOption[] {
  const matchesText = createTextMatcher(query);
  const matches = listCurrencies().filter(({ code, countryNames }) =>
    matchesText(foldText([code, ...countryNames].join(" "))),
  );
  return sortBy(matches, [
    ({ code }) => Number(code !== selectedCode),
    ({ countryNames }) => -countryNames.length,
  ]).map(({ code, countryNames }) => ({
    value: code,
    title: formatCurrency(code),
    subtitle: countryNames.length > MAX_COUNTRY_NAME_COUNT ? undefined : countryNames.join(", "),
    isSelected: code === selectedCode,
  }));
}

export function CurrencyField<Input extends FieldValues>(
  props: ControlledFieldProps<Input>,
): ReactNode {
  const currency = useCurrency();
  const isLocked = useCacheSelector(
    (cache) => cache.listRecords("charges").length + cache.listRecords("payments").length > 0,
  );

  if (isLocked)
    return (
      <Field label={t("billing.prices.currency")} hint={t("billing.prices.currencyLocked")}>
        <Text variant="title">{currency}</Text>
      </Field>
    );
  return (
    <SearchPickerField
      {...props}
      label={t("billing.prices.currency")}
      icon={Coins}
      formatValue={(code) => code ?? currency}
      searchPlaceholder={t("billing.prices.currencySearch")}
      noResultsMessage={t("billing.prices.noCurrency")}
      searchOptions={searchCurrencyOptions}
    />
  );
}
