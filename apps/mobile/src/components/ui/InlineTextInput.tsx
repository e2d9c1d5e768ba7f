import type { ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE, useScaledTextStyle } from "@/theme/fontScale";
import { TEXT_VARIANTS } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

import { Text } from "./Text";

/** A paragraph of a Card that is edited in place. Negative margins enlarge its touch target. */
export function InlineTextInput(props: TextInputProps): ReactNode {
  const colors = useColors();
  const { style } = TEXT_VARIANTS.body;
  const scaledStyle = useScaledTextStyle(style);

  return (
    <View className="-mx-2 -my-2.5">
      {/* Sets the height, because a browser's textarea does not grow with its content. */}
      <Text aria-hidden className="px-2 py-3 opacity-0">
        {`${props.value || props.placeholder} `}
      </Text>
      <TextInput
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        className="absolute inset-0 overflow-hidden px-2 py-3 text-text web:outline-none"
        style={{ ...style, ...scaledStyle }}
        {...props}
      />
    </View>
  );
}
