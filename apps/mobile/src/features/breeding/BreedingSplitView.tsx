import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SplitView } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";

import { BreedingScreen } from "./BreedingScreen";
import { LitterScreen } from "./litters/LitterScreen";
import { openLitter } from "./navigation";

function showInPane(litterId: string | undefined): void {
  router.setParams({ litterId });
}

export function BreedingSplitView({ isTab = false }: { isTab?: boolean }): ReactNode {
  const { litterId } = useLocalSearchParams<{ litterId?: string }>();
  const { hasDetailPane } = useBreakpoints();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <SplitView
        detail={litterId ? <LitterScreen key={litterId} litterId={litterId} /> : null}
        onCloseDetail={() => showInPane(undefined)}
      >
        <BreedingScreen
          isTab={isTab}
          selectedLitterId={hasDetailPane ? litterId : undefined}
          onOpenLitter={hasDetailPane ? showInPane : openLitter}
        />
      </SplitView>
    </RequireAccess>
  );
}
