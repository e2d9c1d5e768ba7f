import type { MediaRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useBreakpoints } from "@/components/layout/useBreakpoints";

import { MediaTile } from "./MediaTile";

export function useGridColumnCount(): number {
  return useBreakpoints().hasSideRail ? 4 : 3;
}

/** Square tiles. A row with fewer files than columns keeps their size. */
export function MediaGridRow({ mediaList }: { mediaList: readonly MediaRead[] }): ReactNode {
  const cells = Array.from({ length: useGridColumnCount() }, (_cell, index) => mediaList[index]);
  return (
    <View className="flex-row gap-cardGap">
      {cells.map((media, columnIndex) => (
        <View key={columnIndex} className="aspect-square flex-1 overflow-hidden rounded-input">
          {media && <MediaTile media={media} />}
        </View>
      ))}
    </View>
  );
}
