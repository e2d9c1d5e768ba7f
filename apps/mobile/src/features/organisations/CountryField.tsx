import {
  getCountryName,
  getDeviceCountryCode,
  listCountries,
} from "@faunaday/shared/domains/identity/rules/countries";
import { createTextMatcher, foldText } from "@faunaday/shared/domains/records/rules/textSearch";
import { t } from "@faunaday/shared/i18n/translate";
import { sortBy } from "es-toolkit";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { SearchPickerField, type SearchOption } from "@/components/forms/SearchPickerField";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";

/** The selected country comes first, then the device's. */
function searchCountryOptions(query: string, selectedCode: string | null): SearchOption[] {
  const matchesText = createTextMatcher(query);
  const deviceCode = getDeviceCountryCode();
  const matches = listCountries().filter(({ code, name }) =>
    matchesText(foldText(`${name} ${code}`)),
  );
  return sortBy(matches, [
    ({ code }) => Number(code !== selectedCode),
    ({ code }) => Number(code !== deviceCode),
  ]).map(({ code, name }) => ({ value: code, title: name, isSelected: code === selectedCode }));
}

export function CountryField<Input extends FieldValues>(
  props: ControlledFieldProps<Input>,
): ReactNode {
  return (
    <SearchPickerField
      {...props}
      label={t("onboarding.country")}
      icon={Flag}
      formatValue={(code) => (code ? getCountryName(code) : t("onboarding.chooseCountry"))}
      searchPlaceholder={t("onboarding.country")}
      noResultsMessage={t("onboarding.noCountry")}
      searchOptions={searchCountryOptions}
    />
  );
}
