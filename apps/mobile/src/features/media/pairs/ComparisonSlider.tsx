import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import { clamp } from "es-toolkit";
import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Photo } from "@/components/ui/Photo";
import { useMediaFile } from "@/stores/media";
import { shadow } from "@/theme/tokens";

const ACCESSIBILITY_STEP = 10;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function ComparedPhoto({ media }: { media: MediaRead }): ReactNode {
  const thumbnail = useMediaFile(media, "thumbnail");
  const original = useMediaFile(media, "original");
  return (
    <View className="absolute inset-0 bg-surfaceMuted">
      {thumbnail.uri ? <Photo uri={thumbnail.uri} /> : null}
      {original.uri ? <Photo uri={original.uri} /> : null}
    </View>
  );
}

/** Fills its parent. Dragging or tapping moves the line between the two photos. */
export function ComparisonSlider({
  before,
  after,
}: {
  before: MediaRead;
  after: MediaRead;
}): ReactNode {
  const [width, setWidth] = useState(1);
  const [percentage, setPercentage] = useState(50);

  function moveDivider({ x }: { x: number }): void {
    setPercentage(clamp((x / width) * 100, 0, 100));
  }

  function handleAccessibilityAction(actionName: string): void {
    const step = actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    setPercentage(clamp(percentage + step, 0, 100));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(moveDivider);
  const tap = Gesture.Tap().runOnJS(true).onStart(moveDivider);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={t("media.pair.slider")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percentage)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="flex-1"
        onAccessibilityAction={({ nativeEvent }) =>
          handleAccessibilityAction(nativeEvent.actionName)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <ComparedPhoto media={after} />
        <View className="absolute right-2.5 top-2.5">
          <Badge label={t("media.pair.after.label")} />
        </View>
        <View className="h-full overflow-hidden" style={{ width: `${percentage}%` }}>
          <View className="h-full items-start p-2.5" style={{ width }}>
            <ComparedPhoto media={before} />
            <Badge label={t("media.pair.before.label")} />
          </View>
        </View>
        <View
          className="absolute inset-y-0 -ml-[22px] w-11 items-center justify-center"
          style={{ left: `${percentage}%` }}
        >
          <View className="absolute inset-y-0 w-0.5 bg-surface" />
          <View
            className="h-11 w-11 items-center justify-center rounded-badge bg-surface"
            style={{ boxShadow: shadow.floating }}
          >
            <Icon icon={ChevronsLeftRight} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
