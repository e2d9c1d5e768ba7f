import type { LucideIcon } from "lucide-react-native";
import type { ReactNode, RefCallback } from "react";
import { View, type TextInput as NativeTextInput } from "react-native";
import {
  TextInput as PaperTextInput,
  type TextInputProps as PaperTextInputProps,
} from "react-native-paper";

import { MAX_FONT_SCALE, useScaledTextStyle } from "@/theme/fontScale";
import { fontSize, radius } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import { INPUT_HEIGHT, INPUT_PADDING, InputAction, InputIcon } from "./InputParts";

export interface TextInputProps extends Omit<PaperTextInputProps, "label" | "ref"> {
  /** Read by screen readers. The visible label belongs to the surrounding Field. */
  label: string;
  icon?: LucideIcon;
  /** An IconButton inside the input's end. */
  action?: ReactNode;
  ref?: RefCallback<Pick<NativeTextInput, "focus">>;
}

export function TextInput({ label, icon, action, multiline, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const scaledStyle = useScaledTextStyle({ fontSize: fontSize.body });
  return (
    <View className="justify-center">
      <PaperTextInput
        mode="outlined"
        aria-label={label}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        activeOutlineColor={colors.accent}
        outlineStyle={{ borderRadius: radius.input }}
        style={{
          backgroundColor: colors.surface,
          fontSize: fontSize.body,
          ...scaledStyle,
          height: multiline ? undefined : INPUT_HEIGHT,
        }}
        contentStyle={[
          {
            paddingLeft: icon ? INPUT_PADDING.icon : INPUT_PADDING.empty,
            paddingRight: action ? INPUT_PADDING.action : INPUT_PADDING.empty,
          },
          multiline && { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
        ]}
        {...props}
      />
      {icon && <InputIcon icon={icon} />}
      {action ? <InputAction>{action}</InputAction> : null}
    </View>
  );
}
