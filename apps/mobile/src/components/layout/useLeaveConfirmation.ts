import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { resumeTraversal, useBrowserBack } from "./useBrowserBack";

/** While isEnabled, the screen closes only if confirmLeave resolves to true. */
export function useLeaveConfirmation(
  isEnabled: boolean,
  confirmLeave: () => Promise<boolean>,
): void {
  const navigation = useNavigation();
  const isTraversalConfirmedRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isTraversalConfirmedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  // The router answers the browser's Back by resetting its root, which skips usePreventRemove.
  useBrowserBack(isEnabled, async (event) => {
    if (!event.cancelable || !navigation.isFocused()) return;
    event.preventDefault();
    isTraversalConfirmedRef.current = await confirmLeave();
    if (isTraversalConfirmedRef.current) resumeTraversal(event);
  });
}
