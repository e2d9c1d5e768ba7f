import { BUSINESS_TYPES } from "@faunaday/shared/domains/identity/schemas/onboarding";
import { t } from "@faunaday/shared/i18n/translate";
import type { BusinessType } from "@faunaday/shared/types/api";
import { xor } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import { useCardEdge } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_BUTTON_FONT_SCALE, useFontScale } from "@/theme/fontScale";

import { BUSINESS_TYPE_ICONS } from "./businessTypeIcons";

const MIN_TILE_WIDTH = 92;

interface BusinessTypeTileProps {
  businessType: BusinessType;
  isSelected: boolean;
  onPress: () => void;
}

function BusinessTypeTile({ businessType, isSelected, onPress }: BusinessTypeTileProps): ReactNode {
  const minWidth = MIN_TILE_WIDTH * Math.min(useFontScale(), MAX_BUTTON_FONT_SCALE);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      className={`grow basis-[30%] items-center gap-2 rounded-card px-1 py-3.5 ${isSelected ? "bg-primary" : "bg-surface"}`}
      style={[useCardEdge(), { minWidth }]}
      onPress={onPress}
    >
      <IconBadge icon={BUSINESS_TYPE_ICONS[businessType]} size={44} />
      <Text
        variant="smallTitle"
        color={isSelected ? "onPrimary" : "heading"}
        maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
        className="text-center"
      >
        {t(`organisations.businessTypes.${businessType}`)}
      </Text>
      {isSelected && (
        <View className="absolute right-2 top-2.5">
          <Icon icon={Check} color="onPrimary" size={16} />
        </View>
      )}
    </Touchable>
  );
}

export function BusinessTypeField<Input extends FieldValues>({
  control,
  name,
  hint,
}: ControlledFieldProps<Input> & { hint: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedTypes: BusinessType[] = field.value;
  const title = t("onboarding.businessTypes");

  return (
    <View role="group" aria-label={title} className="gap-2.5">
      <View>
        <SectionHeader title={title} />
        <Text variant="secondary">{hint}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        {BUSINESS_TYPES.map((businessType) => (
          <BusinessTypeTile
            key={businessType}
            businessType={businessType}
            isSelected={selectedTypes.includes(businessType)}
            onPress={() => field.onChange(xor(selectedTypes, [businessType]))}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
