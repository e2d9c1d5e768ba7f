import type { ReactNode } from "react";
import { View } from "react-native";

export function ColorDot({ color, size = 8 }: { color: string; size?: number }): ReactNode {
  return (
    <View className="rounded-badge" style={{ width: size, height: size, backgroundColor: color }} />
  );
}
