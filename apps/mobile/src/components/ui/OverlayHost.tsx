import { noop } from "es-toolkit";
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/**
 * Draws the overlays of its descendants, with the contexts that surround it. TalkBack ignores
 * aria-modal, so children are hidden from screen readers while an overlay is open.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** Counts as an open overlay of the nearest OverlayHost while isOpen is true. */
export function useOverlayRegistration(isOpen: boolean): void {
  const setOverlayCount = use(SetOverlayCountContext);
  useLayoutEffect(() => {
    if (!isOpen) return;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, setOverlayCount]);
}
