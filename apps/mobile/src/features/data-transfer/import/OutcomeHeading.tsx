import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";

interface OutcomeHeadingProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function OutcomeHeading({ icon, title, message }: OutcomeHeadingProps): ReactNode {
  return (
    <View className="items-center gap-1.5 py-5">
      <IconBadge icon={icon} tone="success" size={96} />
      <Text variant="tabHeader" role="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
