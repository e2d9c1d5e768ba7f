import type { ReactNode } from "react";

import { OrganisationPickerScreen } from "@/features/organisations/OrganisationPickerScreen";

export default function OrganisationsRoute(): ReactNode {
  return <OrganisationPickerScreen />;
}
