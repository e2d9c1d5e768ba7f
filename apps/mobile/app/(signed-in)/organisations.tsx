import type { ReactNode } from "react";

import { OrganisationPickerScreen } from "@/features/organisations/OrganisationPickerScreen";
import { SessionGate } from "@/features/shell/SessionGate";

export default function OrganisationsRoute(): ReactNode {
  return (
    <SessionGate>
      <OrganisationPickerScreen />
    </SessionGate>
  );
}
