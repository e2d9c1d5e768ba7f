import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** iOS draws only two sizes. */
const SMALL_SIZE_LIMIT = 24;

export function Spinner({
  color = "accent",
  size = 20,
}: {
  color?: ColorName;
  size?: number;
}): ReactNode {
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={useColors()[color]}
      size={size > SMALL_SIZE_LIMIT ? "large" : "small"}
      style={{ width: size, height: size }}
    />
  );
}
