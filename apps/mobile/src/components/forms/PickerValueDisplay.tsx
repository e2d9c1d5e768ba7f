import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

interface PickerValueDisplayProps {
  icon: LucideIcon;
  text: string;
  isPlaceholder?: boolean;
  /** Adds end padding for an overlaid button. */
  hasAction?: boolean;
}

/** Looks like a text input, for a value that is chosen in a picker. */
export function PickerValueDisplay({
  icon,
  text,
  isPlaceholder,
  hasAction,
}: PickerValueDisplayProps): ReactNode {
  return (
    <View
      className={`min-h-[52px] flex-row items-center gap-2.5 rounded-input border border-outline bg-surface py-2 pl-3.5 ${hasAction ? "pr-12" : "pr-2"}`}
    >
      <Icon icon={icon} color="textMuted" size={18} />
      <Text color={isPlaceholder ? "textMuted" : "text"} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
