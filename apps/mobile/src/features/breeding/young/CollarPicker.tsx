import { buildCollarChange } from "@faunaday/shared/domains/breeding/actions/litters";
import { COLLAR_COLORS } from "@faunaday/shared/domains/breeding/rules/collars";
import { formatClockTime, formatDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, CollarColor } from "@faunaday/shared/types/api";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import { CollarRing } from "@/components/icons/CollarRing";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

interface CollarPickerProps {
  value: CollarColor | null | undefined;
  onChange: (value: CollarColor | null) => void;
}

function CollarPicker({ value, onChange }: CollarPickerProps): ReactNode {
  const selectedColor = COLLAR_COLORS.find((color) => color === value);
  return (
    <Field
      label={joinDetails(
        t("whelping.collar"),
        selectedColor && t(`whelping.colors.${selectedColor}`),
      )}
    >
      <View
        role="radiogroup"
        aria-label={t("whelping.collar")}
        className="flex-row flex-wrap items-center"
      >
        {COLLAR_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === value}
            aria-label={t(`whelping.colors.${color}`)}
            className="h-12 w-[45px] items-center justify-center"
            onPress={() => onChange(color)}
          >
            <CollarRing color={color} size={color === value ? 42 : 32} />
            {color === value && (
              <View className="absolute">
                <Icon icon={Check} color="heading" size={18} />
              </View>
            )}
          </Touchable>
        ))}
        <View className="ml-1.5">
          <Chip
            role="radio"
            label={t("whelping.noCollar")}
            isSelected={!value}
            onPress={() => onChange(null)}
          />
        </View>
      </View>
    </Field>
  );
}

export function CollarField<Input extends FieldValues>({
  control,
  name,
}: ControlledFieldProps<Input>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <CollarPicker value={value} onChange={onChange} />;
}

/** Saves each choice at once. */
export function CollarCard({ animal }: { animal: AnimalRead }): ReactNode {
  const workspace = useWorkspace();
  const { birthDate, birthTime } = animal;
  return (
    <Card>
      {birthDate && birthTime ? (
        <Text variant="title">
          {t("whelping.bornAt", {
            date: formatDate(birthDate, "dayMonth"),
            time: formatClockTime(birthTime),
          })}
        </Text>
      ) : null}
      <CollarPicker
        value={animal.collarColor}
        onChange={(collarColor) =>
          reportOutcome(workspace.saveMutations(buildCollarChange(animal, collarColor)))
        }
      />
    </Card>
  );
}
