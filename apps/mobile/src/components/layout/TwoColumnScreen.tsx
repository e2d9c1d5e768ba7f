import type { PropsWithChildren, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentWidth, spacing } from "@/theme/tokens";

import { Screen, SCREEN_CONTENT_STYLE } from "./Screen";
import { ScreenScrollView } from "./ScreenScrollView";
import { useIsInDetailPane } from "./SplitView";
import { useBreakpoints } from "./useBreakpoints";

const SIDE_BY_SIDE_STYLE: ViewStyle = {
  flexDirection: "row",
  alignItems: "flex-start",
  gap: spacing.screenHorizontal,
  maxWidth: 2 * contentWidth.form,
};

export function useHasColumns(): boolean {
  const isInDetailPane = useIsInDetailPane();
  return useBreakpoints().hasDetailPane && !isInDetailPane;
}

interface TwoColumnScreenProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  firstColumn: ReactNode;
  hasTextInput?: boolean;
}

/** children render beside firstColumn on a wide window, and under it on a narrow one or in a pane. */
export function TwoColumnScreen({
  firstColumn,
  hasTextInput,
  children,
  ...screenProps
}: TwoColumnScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isSideBySide = useHasColumns();
  const columnClassName = isSideBySide ? "flex-1 gap-cardGap" : "gap-cardGap";

  return (
    <Screen {...screenProps} isScrollable={false}>
      <ScreenScrollView
        hasTextInput={hasTextInput}
        contentContainerStyle={{ paddingBottom: screenProps.footer ? 0 : insets.bottom }}
      >
        <View style={[SCREEN_CONTENT_STYLE, isSideBySide && SIDE_BY_SIDE_STYLE]}>
          <View className={columnClassName}>{firstColumn}</View>
          <View className={`web:empty:hidden ${columnClassName}`}>{children}</View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
