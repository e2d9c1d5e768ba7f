import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SplitView } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { BreedingScreen } from "@/features/breeding/BreedingScreen";
import { LitterScreen } from "@/features/breeding/litters/LitterScreen";
import { openLitter } from "@/features/breeding/navigation";

function showInPane(litterId: string | undefined): void {
  router.setParams({ litterId });
}

export default function BreedingRoute(): ReactNode {
  const { litterId } = useLocalSearchParams<{ litterId?: string }>();
  const { hasDetailPane } = useBreakpoints();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <SplitView
        detail={litterId ? <LitterScreen key={litterId} litterId={litterId} /> : null}
        onCloseDetail={() => showInPane(undefined)}
      >
        <BreedingScreen
          selectedLitterId={hasDetailPane ? litterId : undefined}
          onOpenLitter={hasDetailPane ? showInPane : openLitter}
        />
      </SplitView>
    </RequireAccess>
  );
}
