import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

/** progress runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-badge bg-surfaceMuted"
    >
      <View className="h-full rounded-badge bg-accent" style={{ width: `${percentage}%` }} />
    </View>
  );
}
