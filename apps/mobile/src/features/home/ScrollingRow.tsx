import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

const WIDTH_CLASS_NAMES = { screen: "w-full", remaining: "flex-1", content: "shrink" };

interface ScrollingRowProps extends PropsWithChildren {
  /** "screen" extends the row over the screen's horizontal padding. */
  width: keyof typeof WIDTH_CLASS_NAMES;
}

export function ScrollingRow({ width, children }: ScrollingRowProps): ReactNode {
  const isScreenWide = width === "screen";
  return (
    <View className={WIDTH_CLASS_NAMES[width]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className={isScreenWide ? "-mx-screenHorizontal" : ""}
      >
        <View className={`flex-row gap-2 ${isScreenWide ? "px-screenHorizontal" : ""}`}>
          {children}
          {/* Adds a gap after the last child, and none if every child renders nothing. */}
          <View />
        </View>
      </ScrollView>
    </View>
  );
}
