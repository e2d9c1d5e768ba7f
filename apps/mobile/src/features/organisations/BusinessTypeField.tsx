import { t } from "@faunaday/shared/i18n/translate";
import { BUSINESS_TYPES } from "@faunaday/shared/schemas/onboarding";
import type { BusinessType } from "@faunaday/shared/types/api";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFontScale } from "@/theme/fontScale";

import { BUSINESS_TYPE_ICONS } from "./businessTypeIcons";

export function BusinessTypeField<Input extends FieldValues>({
  control,
  name,
}: ControlledFieldProps<Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const fontScale = useFontScale();
  const selectedTypes: BusinessType[] = field.value;

  return (
    <Field label={t("onboarding.businessTypes")} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2.5">
        {BUSINESS_TYPES.map((businessType) => {
          const isSelected = selectedTypes.includes(businessType);
          return (
            <Touchable
              key={businessType}
              role="checkbox"
              aria-checked={isSelected}
              className={`grow basis-[30%] items-center gap-2 rounded-card border-2 bg-surface px-1.5 py-3.5 ${isSelected ? "border-accent" : "border-border"}`}
              style={{ minWidth: 90 * fontScale }}
              onPress={() =>
                field.onChange(
                  isSelected
                    ? selectedTypes.filter((type) => type !== businessType)
                    : [...selectedTypes, businessType],
                )
              }
            >
              <IconBadge icon={BUSINESS_TYPE_ICONS[businessType]} size={52} />
              <Text variant="smallTitle" className="text-center">
                {t(`organisations.businessTypes.${businessType}`)}
              </Text>
              {isSelected && (
                <View className="absolute right-1.5 top-1.5">
                  <Icon icon={CircleCheck} color="accentText" size={18} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
