/** Constants and parts that TextInput and SearchInput share. */
import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";

export const INPUT_HEIGHT = 52;
/** The horizontal padding of a side that is empty, or that holds an InputIcon or an InputAction. */
export const INPUT_PADDING = { empty: 14, icon: 42, action: 50 };

export function InputIcon({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View className="pointer-events-none absolute left-3.5">
      <Icon icon={icon} color="textMuted" size={18} />
    </View>
  );
}

export function InputAction({ children }: PropsWithChildren): ReactNode {
  return <View className="absolute right-1">{children}</View>;
}
