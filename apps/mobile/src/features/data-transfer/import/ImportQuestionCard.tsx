import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ChipGroup, type ChoiceProps } from "@/components/ui/Chip";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";

export function ImportQuestionCard<Value>({
  icon,
  detail,
  ...choiceProps
}: ChoiceProps<Value> & { icon: LucideIcon; detail: string }): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} />
        <View className="flex-1">
          <Text variant="title">{choiceProps.label}</Text>
          <Text variant="secondary" numberOfLines={3}>
            {detail}
          </Text>
        </View>
      </View>
      <ChipGroup {...choiceProps} />
    </Card>
  );
}
