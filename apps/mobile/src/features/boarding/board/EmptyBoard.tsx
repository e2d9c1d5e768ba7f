import type { ReactNode } from "react";

import { SCREEN_CONTENT_STYLE } from "@/components/layout/Screen";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";

import { NoBoxesState } from "../NoBoxes";

export function EmptyBoard(): ReactNode {
  return (
    <ScreenScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <NoBoxesState />
    </ScreenScrollView>
  );
}
