import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** A centred title and message below children, which are the illustration. */
export function IllustratedHeading({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <View className="items-center gap-4 py-3">
      {children}
      <View className="max-w-96 gap-1.5">
        <Text variant="tabHeader" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
    </View>
  );
}
