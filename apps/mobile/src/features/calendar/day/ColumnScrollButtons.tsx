import { t } from "@faunaday/shared/i18n/translate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/IconButton";
import { shadow } from "@/theme/tokens";

import { GUTTER_WIDTH, MIN_COLUMN_WIDTH } from "./geometry";
import type { GridScroll } from "./useGridScroll";

const EDGE_MARGIN = 20;

const DIRECTIONS = {
  previous: { icon: ChevronLeft, position: { left: GUTTER_WIDTH + EDGE_MARGIN } },
  next: { icon: ChevronRight, position: { right: EDGE_MARGIN } },
};

interface ScrollButtonProps {
  direction: keyof typeof DIRECTIONS;
  onPress: () => void;
}

function ScrollButton({ direction, onPress }: ScrollButtonProps): ReactNode {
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

interface ColumnScrollButtonsProps {
  gridScroll: GridScroll;
  contentWidth: number;
  viewportWidth: number;
  onScrollTo: (offset: number) => void;
}

/** For a mouse, which cannot swipe. The columns' scrollbar would be below the day's last hour. */
export function ColumnScrollButtons({
  gridScroll,
  contentWidth,
  viewportWidth,
  onScrollTo,
}: ColumnScrollButtonsProps): ReactNode {
  const offset = useStore(gridScroll.offsetStore, ({ x }) => Math.ceil(x));
  const maxOffset = contentWidth - viewportWidth;
  // One column of the previous view stays visible.
  const pageWidth = viewportWidth - MIN_COLUMN_WIDTH;

  return (
    <>
      {offset > 0 && (
        <ScrollButton
          direction="previous"
          onPress={() => onScrollTo(Math.max(offset - pageWidth, 0))}
        />
      )}
      {offset < maxOffset && (
        <ScrollButton
          direction="next"
          onPress={() => onScrollTo(Math.min(offset + pageWidth, maxOffset))}
        />
      )}
    </>
  );
}
