import type { CollarColor } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import { collarColors } from "@/theme/tokens";

/** Black and white need an outline, because each matches one theme's surface. */
export function needsOutline(color: CollarColor): boolean {
  return color === "black" || color === "white";
}

export function CollarRing({ color, size }: { color: CollarColor; size: number }): ReactNode {
  const outlineClassName = needsOutline(color) ? "border border-outline" : "";
  return (
    <View className={`rounded-badge ${outlineClassName}`} style={{ width: size, height: size }}>
      <View
        className="flex-1 rounded-badge"
        style={{ backgroundColor: collarColors[color], padding: Math.round(size / 5) }}
      >
        <View className={`flex-1 rounded-badge bg-surface ${outlineClassName}`} />
      </View>
    </View>
  );
}
