import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/theme/fontScale";

interface FieldRowProps extends PropsWithChildren {
  /** At the default text size. */
  minFieldWidth?: number;
}

/** Fields of equal width in a row. They wrap at a large font scale. */
export function FieldRow({ minFieldWidth = 130, children }: FieldRowProps): ReactNode {
  const flexBasis = minFieldWidth * useFontScale();
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-cardGap">
      {Children.map(children, (field) => (
        <View className="grow" style={{ flexBasis }}>
          {field}
        </View>
      ))}
    </View>
  );
}
