import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useId, useState, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { Icon } from "@/components/ui/Icon";
import { useColors } from "@/theme/useColors";

const WIDTH_CLASS_NAMES = { screen: "w-full", remaining: "flex-1", content: "shrink" };

/** Separates a clipped child from the row's next sibling, and shows that the row scrolls. */
function EdgeFade(): ReactNode {
  const gradientId = useId();
  const { background } = useColors();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-y-0 right-0 w-8">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.85} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute inset-y-0 right-0.5 justify-center">
        <Icon icon={ChevronRight} color="textMuted" size={16} />
      </View>
    </View>
  );
}

interface ScrollingRowProps extends PropsWithChildren {
  /** "screen" extends the row over the screen's horizontal padding. */
  width: keyof typeof WIDTH_CLASS_NAMES;
}

export function ScrollingRow({ width, children }: ScrollingRowProps): ReactNode {
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const isScreenWide = width === "screen";
  const hasFade = width === "content" && Math.floor(contentWidth) > Math.ceil(viewportWidth);
  return (
    <View className={WIDTH_CLASS_NAMES[width]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className={isScreenWide ? "-mx-screenHorizontal" : ""}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      >
        <View
          className={`flex-row gap-2 ${isScreenWide ? "px-screenHorizontal" : ""}`}
          onLayout={(event) => setContentWidth(event.nativeEvent.layout.width)}
        >
          {children}
          {/* Adds a gap after the last child, and none if every child renders nothing. */}
          <View />
        </View>
        {/* Lets the last child scroll clear of EdgeFade. */}
        {hasFade && <View className="w-5" />}
      </ScrollView>
      {hasFade && <EdgeFade />}
    </View>
  );
}
