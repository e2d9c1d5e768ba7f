import { t } from "@faunaday/shared/i18n/translate";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { memo, useState, type ReactNode } from "react";
import { Platform, TextInput, View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { MAX_FONT_SCALE, useFontScale, useScaledTextStyle } from "@/theme/fontScale";
import { fonts, fontSize, radius } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import { IconButton } from "./IconButton";
import { INPUT_HEIGHT, INPUT_PADDING, InputAction, InputIcon } from "./InputParts";

/** In larger text, a descriptive placeholder would be cut. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.2;

/** Android draws the selection in exactly the given colour, so an opaque one would hide the text. */
const SELECTION_ALPHA = Platform.OS === "android" ? "8A" : "";

const useStyles = createThemedStyles((colors) => ({
  input: {
    height: INPUT_HEIGHT,
    paddingLeft: INPUT_PADDING.icon,
    paddingRight: INPUT_PADDING.action,
    paddingVertical: 0,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: fontSize.body,
  },
  focused: {
    outlineStyle: "solid",
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.accent,
  },
}));

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Pick<SearchInputProps, "onChangeText">): ReactNode {
  return (
    <InputAction>
      <IconButton icon={X} label={t("common.clearSearch")} onPress={() => onChangeText("")} />
    </InputAction>
  );
});

/** Uses React Native's TextInput, because Paper's starts a label animation on every keystroke. */
export function SearchInput({ placeholder, ...props }: SearchInputProps): ReactNode {
  const styles = useStyles();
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
        style={[styles.input, scaledStyle, isFocused && styles.focused]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      <InputIcon icon={Search} />
      {props.value !== "" && <ClearButton onChangeText={props.onChangeText} />}
    </View>
  );
}
