import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, TextInput, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { ErrorViewsContext, useErrorScroll } from "../layout/errorScroll";

const LABEL_CLEARANCE = 40;

interface SheetScrollViewProps extends PropsWithChildren {
  isDraggable: boolean;
  createDragGesture: () => PanGesture;
}

/** At scroll offset 0, a downward drag moves the sheet. Any other drag scrolls children. */
export function SheetScrollView({
  isDraggable,
  createDragGesture,
  children,
}: SheetScrollViewProps): ReactNode {
  const [isAtTop, setIsAtTop] = useState(true);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const errorViews = useErrorScroll(scrollViewRef, contentRef);

  // The keyboard shrinks the sheet, so the focused input is scrolled back into view.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - LABEL_CLEARANCE }),
      );
    });
    return () => subscription.remove();
  }, []);

  const scrollGesture = Gesture.Native();
  const dragGesture = createDragGesture()
    .enabled(isDraggable && isAtTop)
    .simultaneousWithExternalGesture(scrollGesture);

  return (
    <GestureDetector gesture={scrollGesture} userSelect="auto">
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      >
        <GestureDetector gesture={dragGesture} touchAction="pan-down" userSelect="auto">
          <View ref={contentRef} collapsable={false} className="gap-cardGap px-5 pb-5 pt-2">
            <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
          </View>
        </GestureDetector>
      </ScrollView>
    </GestureDetector>
  );
}
