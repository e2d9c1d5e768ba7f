import { dateField } from "@faunaday/shared/forms/fields";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SplitView } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { BOARD_VIEWS } from "@/features/boarding/board/boardViews";
import { BoxBoardScreen } from "@/features/boarding/board/BoxBoardScreen";
import { StayDetailScreen } from "@/features/boarding/detail/StayDetailScreen";
import { openStay } from "@/features/boarding/navigation";

function showInPane(stayId: string | undefined): void {
  router.setParams({ stayId });
}

export default function BoxesRoute(): ReactNode {
  const { date, view, stayId } = useLocalSearchParams<{
    date?: string;
    view?: string;
    stayId?: string;
  }>();
  const { hasDetailPane } = useBreakpoints();
  return (
    <RequireAccess requirements={["boarding"]}>
      <SplitView
        detail={stayId ? <StayDetailScreen stayId={stayId} /> : null}
        onCloseDetail={() => showInPane(undefined)}
      >
        <BoxBoardScreen
          date={dateField.safeParse(date).data}
          onSelectDate={(selectedDate) => router.setParams({ date: selectedDate })}
          view={BOARD_VIEWS.find((name) => name === view) ?? "day"}
          onSelectView={(selectedView) => router.setParams({ view: selectedView })}
          selectedStayId={hasDetailPane ? stayId : undefined}
          onOpenStay={hasDetailPane ? showInPane : openStay}
        />
      </SplitView>
    </RequireAccess>
  );
}
