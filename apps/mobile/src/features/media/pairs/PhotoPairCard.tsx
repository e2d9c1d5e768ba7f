import type { PhotoPair } from "@faunaday/shared/domains/records/selectors/media";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { useCardEdge } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useToday } from "@/stores/clock";
import { useActiveLocation } from "@/stores/workspace";

import { ComparisonSlider } from "./ComparisonSlider";
import { PairSlot } from "./PairSlot";

const SIDE_BY_SIDE_STYLE = { aspectRatio: 7 / 4 };
const EMPTY_PAIR_STYLE = { minHeight: 168 };

/** Shows the photos side by side. A complete pair can be switched to a slider. */
export function PhotoPairCard({ pair }: { pair: PhotoPair }): ReactNode {
  const { before, after } = pair;
  const today = useToday();
  const sliderAspectRatio = useBreakpoints().hasSideRail ? 4 / 3 : 1;
  const { timezone } = useActiveLocation();
  // An id, not a boolean, because FlashList recycles this component for other pairs.
  const [comparedPairId, setComparedPairId] = useState<string>();
  const isComparing = comparedPairId === pair.id;
  const takenAt = (before ?? after)?.createdAt;

  return (
    <View className="rounded-card bg-surface" style={useCardEdge()}>
      <View className="overflow-hidden rounded-card">
        {isComparing && before && after ? (
          <View style={{ aspectRatio: sliderAspectRatio }}>
            <ComparisonSlider before={before} after={after} />
          </View>
        ) : (
          <View
            className="flex-row gap-0.5 bg-border"
            style={takenAt ? SIDE_BY_SIDE_STYLE : EMPTY_PAIR_STYLE}
          >
            <PairSlot pair={pair} tag="before" />
            <PairSlot pair={pair} tag="after" />
          </View>
        )}
        {takenAt ? (
          <View className="min-h-11 flex-row items-center justify-between gap-3 px-cardPadding py-1">
            <Text variant="smallTitle" className="shrink">
              {formatNearbyDate(toLocalDate(takenAt, timezone), today)}
            </Text>
            {before && after && (
              <TextButton
                label={t(isComparing ? "media.pair.showSideBySide" : "media.pair.showSlider")}
                onPress={() => setComparedPairId(isComparing ? undefined : pair.id)}
              />
            )}
          </View>
        ) : null}
      </View>
    </View>
  );
}
