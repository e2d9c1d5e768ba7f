import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";

interface SectionHeaderProps {
  title: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="z-10 mt-1 flex-row items-center justify-between gap-4">
      <Text variant="section" role="heading" className="shrink">
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <View className="gap-2.5">
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
