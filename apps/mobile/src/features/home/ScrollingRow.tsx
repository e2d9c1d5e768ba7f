import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

interface ScrollingRowProps extends PropsWithChildren {
  /** Extends the row to the screen's edges. Otherwise it takes the width that its siblings leave. */
  isFullWidth: boolean;
}

export function ScrollingRow({ isFullWidth, children }: ScrollingRowProps): ReactNode {
  return (
    <View className={isFullWidth ? "w-full" : "flex-1"}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className={isFullWidth ? "-mx-screenHorizontal" : ""}
      >
        <View className={`flex-row gap-2 ${isFullWidth ? "px-screenHorizontal" : ""}`}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
