import { t } from "@faunaday/shared/i18n/translate";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { Platform, TextInput, View } from "react-native";

import { MAX_FONT_SCALE, useFontScale, useScaledTextStyle } from "@/theme/fontScale";
import { fonts, fontSize } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import { IconButton } from "./IconButton";
import { INPUT_HEIGHT, INPUT_PADDING, InputAction, InputIcon } from "./InputParts";

/** Above this font scale, the full placeholder would be truncated. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.2;

/** Android draws the selection in exactly the given colour, so an opaque one would hide the text. */
const SELECTION_ALPHA = Platform.OS === "android" ? "8A" : "";

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

/** Uses React Native's TextInput, because Paper's starts a label animation on every keystroke. */
export function SearchInput({ placeholder, ...props }: SearchInputProps): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  const scaledStyle = useScaledTextStyle({ fontSize: fontSize.body });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={t("common.search")}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={fontScale > MAX_PLACEHOLDER_FONT_SCALE ? t("common.search") : placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        selectionColor={colors.accent + SELECTION_ALPHA}
        className="rounded-input border border-outline bg-surface py-0 text-text"
        style={{
          height: INPUT_HEIGHT,
          paddingLeft: INPUT_PADDING.icon,
          paddingRight: INPUT_PADDING.action,
          fontFamily: fonts.regular,
          fontSize: fontSize.body,
          ...scaledStyle,
          outlineStyle: "solid",
          outlineWidth: isFocused ? 2 : 0,
          outlineOffset: -2,
          outlineColor: colors.accent,
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      <InputIcon icon={Search} />
      {props.value !== "" && (
        <InputAction>
          <IconButton
            icon={X}
            label={t("common.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        </InputAction>
      )}
    </View>
  );
}
