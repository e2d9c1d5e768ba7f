import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/theme/fontScale";

const MIN_FIELD_WIDTH = 130;

/** Fields of equal width, side by side. They stack when large text leaves too little room. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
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
