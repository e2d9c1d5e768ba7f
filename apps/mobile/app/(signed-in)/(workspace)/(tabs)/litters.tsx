import type { ReactNode } from "react";

import { BreedingSplitView } from "@/features/breeding/BreedingSplitView";

export default function BreedingTabRoute(): ReactNode {
  return <BreedingSplitView isTab />;
}
