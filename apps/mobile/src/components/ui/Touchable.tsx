import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** The base of rows, tiles and chips that can be pressed. */
export function Touchable({ className = "", ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`-outline-offset-2 active:opacity-60 ${className}`}
      {...props}
    />
  );
}
