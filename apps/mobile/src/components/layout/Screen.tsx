import { use, type PropsWithChildren, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActiveOrganisationContext } from "@/stores/workspace";
import { contentWidth, spacing } from "@/theme/tokens";

import { ConnectivityBanner } from "./ConnectivityBanner";
import { ScreenScrollView } from "./ScreenScrollView";
import { useIsInDetailPane } from "./SplitView";
import { FLOATING_BUTTON_CLEARANCE } from "../ui/FloatingButton";

export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  width: "100%",
  maxWidth: contentWidth.page,
  alignSelf: "center",
  gap: spacing.cardGap,
  paddingHorizontal: spacing.screenHorizontal,
  paddingTop: spacing.screenTop,
  paddingBottom: 24,
};

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** The maximum width of scrollable content. "form" aligns it with an ActionBar. */
  width?: "page" | "form";
  /** Pass false when children do their own scrolling and padding, as a RecordList does. */
  isScrollable?: boolean;
  /** Lets a keyboard scroll content that holds no control. */
  isContentFocusable?: boolean;
}

export function Screen({
  header,
  footer,
  floatingButton,
  width = "page",
  isScrollable = true,
  isContentFocusable,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasOrganisation = use(ActiveOrganisationContext) !== undefined;
  const isInDetailPane = useIsInDetailPane();
  const bottomInset = footer ? 0 : insets.bottom;
  const paddingBottom = bottomInset + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 24);

  return (
    <View className="flex-1 bg-background">
      <View
        className={header ? "border-b border-border bg-surface" : ""}
        style={{ paddingTop: insets.top }}
      >
        {header}
      </View>
      {hasOrganisation && !isInDetailPane && <ConnectivityBanner />}
      <View className="flex-1">
        {isScrollable ? (
          <ScreenScrollView
            tabIndex={isContentFocusable ? 0 : undefined}
            contentContainerStyle={[
              SCREEN_CONTENT_STYLE,
              { maxWidth: contentWidth[width], paddingBottom },
            ]}
          >
            {children}
          </ScreenScrollView>
        ) : (
          children
        )}
        {floatingButton ? (
          <View
            pointerEvents="box-none"
            className="absolute inset-x-0 top-0"
            style={{ bottom: bottomInset }}
          >
            {floatingButton}
          </View>
        ) : null}
      </View>
      {footer}
    </View>
  );
}
