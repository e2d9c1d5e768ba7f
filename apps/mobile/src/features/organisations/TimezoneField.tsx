import { t } from "@faunaday/shared/i18n/translate";
import { findTimezone } from "@faunaday/shared/time/timezoneAliases";
import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { SearchPickerField, type SearchOption } from "@/components/forms/SearchPickerField";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";

import { formatTimezone, searchTimezones } from "./timezones";

function searchTimezoneOptions(query: string, timezone: string | null): SearchOption[] {
  const currentZone = findTimezone(timezone ?? "");
  return searchTimezones(query, currentZone).map((zone) => ({
    value: zone.name,
    title: formatTimezone(zone.name),
    subtitle: zone.alternativeName,
    isSelected: zone === currentZone,
  }));
}

export function TimezoneField<Input extends FieldValues>(
  props: ControlledFieldProps<Input>,
): ReactNode {
  return (
    <SearchPickerField
      {...props}
      label={t("onboarding.timezone")}
      icon={Globe}
      formatValue={(timezone) => formatTimezone(timezone ?? "")}
      searchPlaceholder={t("onboarding.timezoneSearch")}
      noResultsMessage={t("onboarding.noTimezone")}
      searchOptions={searchTimezoneOptions}
    />
  );
}
