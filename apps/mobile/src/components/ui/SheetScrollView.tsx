import { useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

const LABEL_CLEARANCE = 40;

/** The keyboard shrinks a sheet, so this scrolls the focused input back into view. */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - LABEL_CLEARANCE }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} className="gap-cardGap px-5 pb-5 pt-2">
        {children}
      </View>
    </ScrollView>
  );
}
