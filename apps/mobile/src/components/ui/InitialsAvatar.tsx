/** @jsxImportSource react */
import { formatInitials } from "@faunaday/shared/formatters/names";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { radius } from "@/theme/tokens";

import { Text } from "./Text";

const TEXT_VARIANTS_BY_SIZE = { small: "tab", regular: "title", large: "metric" } as const;

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.badge,
    backgroundColor: colors.accentSoft,
  },
  small: { width: 28, height: 28 },
  regular: { width: 44, height: 44 },
  large: { width: 68, height: 68 },
}));

export function InitialsAvatar({
  name,
  size = "regular",
}: {
  name: string;
  size?: keyof typeof TEXT_VARIANTS_BY_SIZE;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, styles[size]]}>
      <Text variant={TEXT_VARIANTS_BY_SIZE[size]} color="accentText" allowFontScaling={false}>
        {formatInitials(name)}
      </Text>
    </View>
  );
}
