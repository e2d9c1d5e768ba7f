import { t } from "@faunaday/shared/i18n/translate";
import { zip } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { treatmentColors } from "@/theme/tokens";

/** In the order of treatmentColors. */
const COLOR_NAMES = ["teal", "purple", "orange", "green", "pink", "blue", "gold", "grey"] as const;

export function TreatmentColorField<Input extends FieldValues>({
  control,
  name,
}: ControlledFieldProps<Input>): ReactNode {
  const { field } = useController({ control, name });
  const label = t("settings.treatments.color");

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {zip(treatmentColors, COLOR_NAMES).map(([colorHex, colorName]) => (
          <Touchable
            key={colorHex}
            role="radio"
            aria-label={t(`settings.treatments.colors.${colorName}`)}
            aria-checked={colorHex === field.value}
            className="h-11 grow basis-[22%] items-center justify-center rounded-tile"
            style={{ backgroundColor: colorHex }}
            onPress={() => field.onChange(colorHex)}
          >
            {colorHex === field.value && <Icon icon={Check} color="surface" size={24} />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
