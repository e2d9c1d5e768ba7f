import { t } from "@faunaday/shared/i18n/translate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { shadow } from "@/theme/tokens";

import { GUTTER_WIDTH } from "./geometry";

const EDGE_MARGIN = 20;

const DIRECTIONS = {
  previous: { icon: ChevronLeft, position: { left: GUTTER_WIDTH + EDGE_MARGIN } },
  next: { icon: ChevronRight, position: { right: EDGE_MARGIN } },
};

interface ColumnScrollButtonProps {
  direction: keyof typeof DIRECTIONS;
  onPress: () => void;
}

/** For a mouse, which cannot swipe. The columns' scrollbar would be below the day's last hour. */
export function ColumnScrollButton({ direction, onPress }: ColumnScrollButtonProps): ReactNode {
  const { icon, position } = DIRECTIONS[direction];
  return (
    <View
      className="absolute top-1/2 rounded-tile border border-border bg-surface"
      style={[position, { boxShadow: shadow.floating }]}
    >
      <IconButton icon={icon} label={t(`calendar.staffColumns.${direction}`)} onPress={onPress} />
    </View>
  );
}
