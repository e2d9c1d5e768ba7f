import { chunk } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/theme/fontScale";

import { useCardEdge } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MIN_SHORTCUT_WIDTH = 70;
const LONGEST_LABEL_WIDTH = 84;
const MAX_SINGLE_ROW_COUNT = 4;
const GRID_COLUMN_COUNT = 3;

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function Shortcut({ icon, label, onPress, isPrimary }: ShortcutProps): ReactNode {
  const fontScale = useFontScale();
  return (
    <Touchable
      aria-label={label}
      className={`flex-1 items-center gap-1 rounded-card px-1 py-3 ${isPrimary ? "bg-primary" : "bg-surface"}`}
      style={[
        useCardEdge(),
        { minWidth: MIN_SHORTCUT_WIDTH + (fontScale - 1) * LONGEST_LABEL_WIDTH },
      ]}
      onPress={() => onPress()}
    >
      <Icon icon={icon} color={isPrimary ? "onPrimary" : "accent"} size={22} />
      <Text
        variant="smallTitle"
        color={isPrimary ? "onPrimary" : "heading"}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A larger count wraps into rows of three. */
export function ShortcutRow({ children }: PropsWithChildren): ReactNode {
  const shortcuts = Children.toArray(children);
  const rows =
    shortcuts.length > MAX_SINGLE_ROW_COUNT ? chunk(shortcuts, GRID_COLUMN_COUNT) : [shortcuts];
  return (
    <View className="gap-2.5">
      {rows.map((row, index) => (
        <View key={index} className="flex-row flex-wrap gap-2.5">
          {row}
        </View>
      ))}
    </View>
  );
}
