import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface StatisticTileProps {
  figure: string;
  caption: string;
  isHighlighted?: boolean;
  /** Fits "10:00am", so that rows with shorter times line up with it. */
  isWide?: boolean;
}

/** The leading tile of a row: a start over an end time, or a day over its month. */
export function StatisticTile({
  figure,
  caption,
  isHighlighted,
  isWide,
}: StatisticTileProps): ReactNode {
  return (
    <View
      className={`${isWide ? "min-w-20" : "min-w-[58px]"} items-center rounded-tile px-2 py-2 ${isHighlighted ? "bg-accentSoft" : "bg-background"}`}
    >
      <Text variant="title" color={isHighlighted ? "accentText" : "heading"}>
        {figure}
      </Text>
      <Text variant="secondary" color={isHighlighted ? "accentText" : "text"}>
        {caption}
      </Text>
    </View>
  );
}
