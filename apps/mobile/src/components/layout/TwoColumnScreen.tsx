import type { PropsWithChildren, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentWidth, spacing } from "@/theme/tokens";

import { Screen, SCREEN_CONTENT_STYLE } from "./Screen";
import { useIsInDetailPane } from "./SplitView";
import { useBreakpoints } from "./useBreakpoints";
import { WindowingScrollView } from "./WindowedContent";

const SIDE_BY_SIDE_STYLE: ViewStyle = {
  flexDirection: "row",
  alignItems: "flex-start",
  gap: spacing.screenHorizontal,
  maxWidth: 2 * contentWidth.form,
};

/** A browser skips the column while it is far below the viewport. The padding keeps shadows unclipped. */
const SKIPPABLE_CLASS_NAME =
  "web:-mx-5 web:-my-3 web:px-5 web:py-3 web:[contain-intrinsic-height:auto_800px] web:[content-visibility:auto]";

interface TwoColumnScreenProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  firstColumn: ReactNode;
}

/** children render beside firstColumn on a wide window, and under it on a narrow one or in a pane. */
export function TwoColumnScreen({
  firstColumn,
  children,
  ...screenProps
}: TwoColumnScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isInDetailPane = useIsInDetailPane();
  const isSideBySide = useBreakpoints().hasDetailPane && !isInDetailPane;
  const columnClassName = isSideBySide ? "flex-1 gap-cardGap" : "gap-cardGap";

  return (
    <Screen {...screenProps} isScrollable={false}>
      <WindowingScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: screenProps.footer ? 0 : insets.bottom }}
      >
        <View style={[SCREEN_CONTENT_STYLE, isSideBySide && SIDE_BY_SIDE_STYLE]}>
          <View className={columnClassName}>{firstColumn}</View>
          <View
            className={`web:empty:hidden ${columnClassName} ${isSideBySide ? "" : SKIPPABLE_CLASS_NAME}`}
          >
            {children}
          </View>
        </View>
      </WindowingScrollView>
    </Screen>
  );
}
