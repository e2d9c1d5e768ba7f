import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SplitView } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { useViewPosition } from "@/components/layout/useViewPosition";
import { BOARD_VIEWS } from "@/features/boarding/board/boardViews";
import { BoxBoardScreen } from "@/features/boarding/board/BoxBoardScreen";
import { StayDetailScreen } from "@/features/boarding/detail/StayDetailScreen";
import { openStay } from "@/features/boarding/navigation";

export default function BoxesRoute(): ReactNode {
  const { stayId } = useLocalSearchParams<{ stayId?: string }>();
  const [position, changePosition] = useViewPosition(BOARD_VIEWS);
  const { hasDetailPane } = useBreakpoints();

  function showInPane(selectedId: string): void {
    router.setParams({ ...position, stayId: selectedId });
  }

  return (
    <RequireAccess requirements={["boarding"]}>
      <SplitView
        detail={stayId ? <StayDetailScreen stayId={stayId} /> : null}
        onCloseDetail={() => router.setParams({ stayId: undefined })}
      >
        <BoxBoardScreen
          {...position}
          onSelectDate={(date) => changePosition({ date })}
          onSelectView={(view) => changePosition({ view })}
          selectedStayId={hasDetailPane ? stayId : undefined}
          onOpenStay={hasDetailPane ? showInPane : openStay}
        />
      </SplitView>
    </RequireAccess>
  );
}
