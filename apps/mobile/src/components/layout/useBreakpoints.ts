import { useWindowDimensions } from "react-native";

const SIDE_RAIL_MIN_WIDTH = 768;
const DETAIL_PANE_MIN_WIDTH = 1024;

export function useBreakpoints(): { hasSideRail: boolean; hasDetailPane: boolean } {
  const { width } = useWindowDimensions();
  return {
    hasSideRail: width >= SIDE_RAIL_MIN_WIDTH,
    hasDetailPane: width >= DETAIL_PANE_MIN_WIDTH,
  };
}
