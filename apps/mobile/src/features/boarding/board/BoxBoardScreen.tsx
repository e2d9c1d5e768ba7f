import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { useToday } from "@/stores/clock";

import { BoardHeader } from "./BoardHeader";
import type { BoardView, BoardViewProps } from "./boardViews";
import { BoxGrid } from "./BoxGrid";
import { DayStrip } from "./DayStrip";
import { Planner } from "../planner/Planner";
import { PlannerStrip } from "../planner/PlannerStrip";
import { usePlannerLayout } from "../planner/usePlannerLayout";
import { RoundStrip, RoundView } from "../round/RoundView";

interface BoxBoardScreenProps extends Omit<BoardViewProps, "date" | "width"> {
  /** Defaults to today. */
  date?: string;
  view: BoardView;
  onSelectView: (view: BoardView) => void;
}

export function BoxBoardScreen({
  date,
  view,
  onSelectView,
  ...props
}: BoxBoardScreenProps): ReactNode {
  const today = useToday();
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // An unfocused tab reports width=0.
  const viewProps = { ...props, date: date ?? today, width: measuredWidth || windowWidth };
  const { labelWidth } = usePlannerLayout(viewProps.date, viewProps.width);
  const { hasSideRail } = useBreakpoints();

  function renderStrip(): ReactNode {
    if (view === "round") return <RoundStrip />;
    if (view === "planner" && hasSideRail) return <PlannerStrip {...viewProps} />;
    return <DayStrip {...viewProps} startInset={view === "planner" ? labelWidth : undefined} />;
  }

  const header = (
    <>
      <BoardHeader {...viewProps} view={view} onSelectView={onSelectView} />
      {renderStrip()}
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      >
        {view === "day" && <BoxGrid {...viewProps} />}
        {view === "planner" && <Planner {...viewProps} />}
        {view === "round" && <RoundView {...viewProps} />}
      </View>
    </Screen>
  );
}
