import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LocationsScreen } from "@/features/settings/locations/LocationsScreen";

export default function LocationsRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <LocationsScreen />
    </RequireAccess>
  );
}
