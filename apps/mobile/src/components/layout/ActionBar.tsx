import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentWidth } from "@/theme/tokens";

/** The pinned bar that holds a screen's main action. Give each button className="flex-1". */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      className="items-center border-t border-border bg-surface"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      <View
        className="w-full flex-row items-center gap-3 px-5 py-3"
        style={{ maxWidth: contentWidth.form }}
      >
        {children}
      </View>
    </View>
  );
}
