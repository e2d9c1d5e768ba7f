import { Activity, useState, type PropsWithChildren, type ReactNode } from "react";
import { Platform } from "react-native";

type PrerenderedProps = PropsWithChildren<{ isVisible: boolean }>;

/** Hiding resets children: a FlashList that has a layout cannot take new data without its effects. */
function ResettingActivity({ isVisible, children }: PrerenderedProps): ReactNode {
  const [wasVisible, setWasVisible] = useState(isVisible);
  const [hideCount, setHideCount] = useState(0);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (!isVisible) setHideCount(hideCount + 1);
  }

  return (
    <Activity key={hideCount} mode={isVisible ? "visible" : "hidden"}>
      {children}
    </Activity>
  );
}

/**
 * In a browser, renders hidden children in idle time, so that showing them takes little more than a
 * layout. On a phone they mount when shown: there NativeWind subscribes during a render and
 * unsubscribes in an effect, so a hidden Activity, which runs no effects, would leak.
 */
export function Prerendered(props: PrerenderedProps): ReactNode {
  if (Platform.OS === "web") return <ResettingActivity {...props} />;
  return props.isVisible && props.children;
}
