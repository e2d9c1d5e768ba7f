import { noop } from "es-toolkit";
import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef } from "react";
import { Platform } from "react-native";

import { resumeTraversal, useBrowserBack } from "./useBrowserBack";

/** A swipe closes a screen natively, before "beforeRemove". The hook renders every navigator. */
const usePreventNativeRemoval = Platform.OS === "web" ? noop : usePreventRemove;

/** While isEnabled, the screen closes only if confirmLeave resolves to true. */
export function useLeaveConfirmation(
  isEnabled: boolean,
  confirmLeave: () => Promise<boolean>,
): void {
  const navigation = useNavigation();
  const isTraversalConfirmedRef = useRef(false);

  const confirmRemoval = useEffectEvent(async (action: NavigationAction) => {
    if (isTraversalConfirmedRef.current || (await confirmLeave())) navigation.dispatch(action);
  });
  useEffect(() => {
    if (!isEnabled) return;
    return navigation.addListener("beforeRemove", (event) => {
      event.preventDefault();
      void confirmRemoval(event.data.action);
    });
  }, [isEnabled, navigation]);
  usePreventNativeRemoval(isEnabled, noop);

  // The router answers the browser's Back by resetting its root, which skips "beforeRemove".
  useBrowserBack(isEnabled, async (event) => {
    if (!event.cancelable || !navigation.isFocused()) return;
    event.preventDefault();
    isTraversalConfirmedRef.current = await confirmLeave();
    if (isTraversalConfirmedRef.current) resumeTraversal(event);
  });
}
