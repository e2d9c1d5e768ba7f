import { resolveWeightUnit } from "@faunaday/shared/domains/identity/rules/countries";
import type { BusinessValues } from "@faunaday/shared/domains/identity/schemas/settings";
import { WEIGHT_UNITS } from "@faunaday/shared/forms/weights";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";

import { Field } from "@/components/forms/Field";
import { ChipGroup } from "@/components/ui/Chip";

/** Follows the form's country until the user chooses a unit. */
export function WeightUnitField({ control }: { control: Control<BusinessValues> }): ReactNode {
  const { field } = useController({ control, name: "weightUnit" });
  const countryCode = useWatch({ control, name: "countryCode" });
  const label = t("settings.business.weightUnit");
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={WEIGHT_UNITS.map((value) => ({
          value,
          label: t(`settings.business.weightUnits.${value}`),
        }))}
        value={resolveWeightUnit({ weightUnit: field.value, countryCode })}
        onChange={field.onChange}
      />
    </Field>
  );
}
