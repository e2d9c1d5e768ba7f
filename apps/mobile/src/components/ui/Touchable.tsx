import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { acceptPress } from "./doubleTap";

interface TouchableProps extends PressableProps {
  /** Every tap counts, as on a stepper. It is the default for a role other than "button". */
  isRepeatable?: boolean;
}

/** The base of rows, tiles and chips that can be pressed. A double tap is one press. */
export function Touchable({
  className = "",
  role = "button",
  isRepeatable,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      className={`-outline-offset-2 active:opacity-60 ${className}`}
      onPress={(event) => {
        if (acceptPress(event, { isRepeatable: isRepeatable ?? role !== "button" }))
          onPress?.(event);
      }}
      {...props}
    />
  );
}
