import type {
  LanePosition,
  MinuteRange,
} from "@faunaday/shared/domains/scheduling/rules/dayLayout";

export const HOUR_HEIGHT = 104;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
export const GRID_HEIGHT = 24 * HOUR_HEIGHT;
export const GUTTER_WIDTH = 44;
/** Three columns fit in a window of 360 points. */
export const MIN_COLUMN_WIDTH = 105;
/** Blocks have a fixed height, so their text has a lower maximum font scale. */
export const GRID_FONT_SCALE = 1.25;

const EVENT_MARGIN = 3;

/** A block's rectangle, relative to its column. */
export interface EventFrame {
  top: number;
  left: number;
  width: number;
  height: number;
}

export function getRangeStyle({
  startMinute,
  endMinute,
}: MinuteRange): Pick<EventFrame, "top" | "height"> {
  return { top: startMinute * MINUTE_HEIGHT, height: (endMinute - startMinute) * MINUTE_HEIGHT };
}

export function getEventFrame(
  position: MinuteRange & LanePosition,
  columnWidth: number,
): EventFrame {
  const { top, height } = getRangeStyle(position);
  const laneWidth = (columnWidth - EVENT_MARGIN) / position.laneCount;
  return {
    top: top + 1,
    left: position.laneIndex * laneWidth + EVENT_MARGIN,
    width: laneWidth - EVENT_MARGIN - 1,
    height: height - 2,
  };
}

export function containsPoint(
  { top, left, width, height }: EventFrame,
  { x, y }: { x: number; y: number },
): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}
