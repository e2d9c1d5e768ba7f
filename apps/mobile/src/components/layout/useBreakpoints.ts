import { useWindowDimensions } from "react-native";

const SIDE_RAIL_MIN_WIDTH = 768;
const DETAIL_PANE_MIN_WIDTH = 1024;

export const SIDE_RAIL_WIDTH = 220;
export const DETAIL_PANE_WIDTH = 380;

export function useBreakpoints(): { hasSideRail: boolean; hasDetailPane: boolean } {
  const { width } = useWindowDimensions();
  return {
    hasSideRail: width >= SIDE_RAIL_MIN_WIDTH,
    hasDetailPane: width >= DETAIL_PANE_MIN_WIDTH,
  };
}

/** The window's width without the side rail. */
export function useScreenWidth(): number {
  const { width } = useWindowDimensions();
  return useBreakpoints().hasSideRail ? width - SIDE_RAIL_WIDTH : width;
}
