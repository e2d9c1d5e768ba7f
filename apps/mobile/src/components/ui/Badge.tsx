/** @jsxImportSource react */
import { mapValues } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { MAX_FONT_SCALE } from "@/theme/fontScale";
import { radius } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";

import { Icon } from "./Icon";
import { Text } from "./Text";

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: radius.input,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
  row: { marginTop: 6, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});

const useToneStyles = createThemedStyles((colors) =>
  mapValues(TONES, ({ background }) => ({ backgroundColor: colors[background] })),
);

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
  maxFontScale?: number;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  leading,
  maxFontScale = MAX_FONT_SCALE,
}: BadgeProps): ReactNode {
  const { foreground } = TONES[tone];
  return (
    <View style={[styles.badge, useToneStyles()[tone]]}>
      {icon ? <Icon icon={icon} color={foreground} size={13} /> : leading}
      <Text
        variant="badge"
        color={foreground}
        numberOfLines={4}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}
