import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { useColors } from "@/theme/useColors";

/** Fills its parent with diagonal lines, the mark of time that cannot be booked. Text stays legible over faint lines. */
export function Hatching({ isFaint }: { isFaint?: boolean }): ReactNode {
  const patternId = useId();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`absolute inset-0 ${isFaint ? "opacity-25" : ""}`}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={6} height={6} patternUnits="userSpaceOnUse">
            <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={useColors().outline} strokeWidth={1.2} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
