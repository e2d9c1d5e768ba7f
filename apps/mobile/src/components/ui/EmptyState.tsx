import type { Species } from "@faunaday/shared/types/api";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";
import { SpeciesTile } from "../icons/SpeciesArtwork";

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  artwork?: Species;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  artwork = "cat",
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-8">
      <SpeciesTile species={artwork} size={120} />
      <View className="max-w-80 gap-1.5">
        <Text variant="tabHeader" role="heading" className="text-center web:text-balance">
          {title}
        </Text>
        <Text
          color="textMuted"
          textBreakStrategy="balanced"
          lineBreakStrategyIOS="push-out"
          className="text-center web:text-balance"
        >
          {message}
        </Text>
      </View>
      <View className="min-w-44 max-w-full gap-3">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
