import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LetterheadScreen } from "@/features/settings/letterhead/LetterheadScreen";

export default function LetterheadRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <LetterheadScreen />
    </RequireAccess>
  );
}
