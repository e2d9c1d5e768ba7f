import { t } from "@faunaday/shared/i18n/translate";
import X from "lucide-react-native/icons/x";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRuntime } from "@/stores/runtime";
import { contentWidth, fixedColors } from "@/theme/tokens";

import { acceptPress } from "./doubleTap";
import { IconButton } from "./IconButton";
import { SheetScrollView } from "./SheetScrollView";
import { Text } from "./Text";
import { SLIDE_TIMING, useSheetMotion } from "./useSheetMotion";
import { useBreakpoints } from "../layout/useBreakpoints";

const WINDOW_MARGIN = 24;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends PropsWithChildren<SheetProps> {
  title: string;
  /** Rendered below the scroll view, at a fixed position. */
  footer?: ReactNode;
  /** Pass false if children handle vertical drags, as a picker wheel does. */
  isContentDraggable?: boolean;
}

/** Centred on a wide window. children are mounted only while isOpen or during the exit animation. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { Overlay } = useRuntime().services;
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (props.isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SLIDE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [props.isOpen, isMounted]);

  return (
    isMounted && (
      <Overlay label={props.title} isOpen={props.isOpen} onDismiss={props.onClose}>
        <SheetPanel {...props} />
      </Overlay>
    )
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  footer,
  isContentDraggable = true,
  children,
}: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isCentered = useBreakpoints().hasSideRail;
  const { scrimStyle, panelStyle, createDragGesture } = useSheetMotion(isOpen, onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard height includes the bottom inset, which the panel's padding already applies.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.container,
        isCentered && styles.centeredContainer,
        { paddingTop: insets.top + WINDOW_MARGIN },
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        {/* Not a Pressable, which a browser would focus as the sheet's first control. */}
        <View
          style={styles.container}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            if (acceptPress(event)) onClose();
          }}
        />
      </Animated.View>
      <Animated.View style={[styles.panel, panelStyle]}>
        <View
          className={`shrink overflow-hidden border border-border bg-background ${isCentered ? "rounded-[28px]" : "rounded-t-[28px] border-b-0"}`}
          style={
            isCentered
              ? { marginBottom: insets.bottom + WINDOW_MARGIN }
              : { paddingBottom: insets.bottom }
          }
        >
          <GestureDetector gesture={createDragGesture()}>
            <View collapsable={false} className="px-2.5 pt-2">
              {!isCentered && (
                <View className="h-1 w-10 self-center rounded-badge bg-outline opacity-50" />
              )}
              <View className="flex-row items-center gap-2">
                <Text variant="header" role="heading" className="flex-1 py-2 pl-2.5">
                  {title}
                </Text>
                <IconButton icon={X} label={t("common.close")} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <SheetScrollView
            isDraggable={isContentDraggable && !isCentered}
            createDragGesture={createDragGesture}
          >
            {children}
          </SheetScrollView>
          {footer ? (
            <GestureDetector gesture={createDragGesture().enabled(!isCentered)}>
              <View collapsable={false} className="gap-2.5 px-5 pb-5">
                {footer}
              </View>
            </GestureDetector>
          ) : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  centeredContainer: { justifyContent: "center" },
  scrim: { backgroundColor: fixedColors.scrim },
  panel: { flexShrink: 1, width: "100%", maxWidth: contentWidth.form, alignSelf: "center" },
});
