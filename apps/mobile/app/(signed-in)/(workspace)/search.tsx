import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SearchScreen } from "@/features/client-list/SearchScreen";

export default function SearchRoute(): ReactNode {
  return (
    <RequireAccess requirements={["calendar"]}>
      <SearchScreen />
    </RequireAccess>
  );
}
