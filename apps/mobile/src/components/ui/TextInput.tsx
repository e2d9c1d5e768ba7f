import type { LucideIcon } from "lucide-react-native";
import type { ReactNode, RefCallback } from "react";
import { View, type TextInput as NativeTextInput } from "react-native";
import {
  TextInput as PaperTextInput,
  type TextInputProps as PaperTextInputProps,
} from "react-native-paper";

import { MAX_FONT_SCALE, scaleBrowserText } from "@/theme/fontScale";
import { fontSize, radius } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import { Icon } from "./Icon";

const INPUT_HEIGHT = 52;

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
          ...scaleBrowserText({ fontSize: fontSize.body }),
          height: multiline ? undefined : INPUT_HEIGHT,
        }}
        contentStyle={[
          { paddingLeft: icon ? 42 : 14, paddingRight: action ? 50 : 14 },
          multiline && { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
        ]}
        {...props}
      />
      {icon && (
        <View className="pointer-events-none absolute left-3.5">
          <Icon icon={icon} color="textMuted" size={18} />
        </View>
      )}
      {action ? <View className="absolute right-1">{action}</View> : null}
    </View>
  );
}
