import type { ReactNode } from "react";

import { BreedingSplitView } from "@/features/breeding/BreedingSplitView";

export default function BreedingRoute(): ReactNode {
  return <BreedingSplitView />;
}
