import type { ReactNode } from "react";

import { Text, type TextProps } from "@/components/ui/Text";
import { useFontScale } from "@/theme/fontScale";

/** A longer name would wrap after every word in the large text variant. */
const MAX_LARGE_NAME_LENGTH = 20;

/** The name on a client's or an animal's identity card. */
export function RecordName({ name, ...textProps }: { name: string } & TextProps): ReactNode {
  const isLong = name.length * useFontScale() > MAX_LARGE_NAME_LENGTH;
  return (
    <Text variant={isLong ? "section" : "metric"} {...textProps}>
      {name}
    </Text>
  );
}
