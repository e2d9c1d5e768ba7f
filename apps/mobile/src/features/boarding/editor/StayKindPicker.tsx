import { t } from "@faunaday/shared/i18n/translate";
import type { StayKind } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ChoiceProps } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_BUTTON_FONT_SCALE } from "@/theme/fontScale";
import { TONES } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { getStayKindIcon, STAY_KINDS } from "../StayBadges";

export function StayKindPicker({
  value,
  onChange,
}: Pick<ChoiceProps<StayKind>, "value" | "onChange">): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t("boarding.editor.kind")} className="flex-row gap-2.5">
      {STAY_KINDS.map((kind) => {
        const isSelected = kind === value;
        const color = isSelected ? TONES[kind].foreground : "textMuted";
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            className="min-h-[52px] flex-1 flex-row items-center justify-center gap-2 rounded-input border-2 p-1"
            style={{
              backgroundColor: colors[isSelected ? TONES[kind].background : "surface"],
              borderColor: colors[isSelected ? color : "border"],
            }}
            onPress={() => onChange(kind)}
          >
            <Icon icon={getStayKindIcon(kind)} color={color} size={18} />
            <Text variant="title" color={color} maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}>
              {t(`boarding.kinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
