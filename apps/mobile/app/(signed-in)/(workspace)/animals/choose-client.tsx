import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { NewAnimalClientScreen } from "@/features/animals/NewAnimalClientScreen";

export default function ChooseClientRoute(): ReactNode {
  return (
    <RequireAccess requirements={["calendar"]}>
      <NewAnimalClientScreen />
    </RequireAccess>
  );
}
