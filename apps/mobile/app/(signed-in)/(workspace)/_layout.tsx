import type { ReactNode } from "react";

import { InterruptedPickRecovery } from "@/features/media/InterruptedPickRecovery";
import { OrganisationSwitcher } from "@/features/organisations/OrganisationSwitcher";
import { PendingChangesSheet } from "@/features/pending-changes/PendingChangesSheet";
import { AppStack } from "@/features/shell/AppStack";
import { SessionGate } from "@/features/shell/SessionGate";
import { SideRailLayout } from "@/features/shell/SideRailLayout";
import { WorkspaceGate } from "@/features/shell/WorkspaceGate";

// Puts the tabs behind a screen that is opened by a link, so that Back leads somewhere.
export const unstable_settings = { anchor: "(tabs)" };

export default function WorkspaceLayout(): ReactNode {
  return (
    <SessionGate>
      <WorkspaceGate>
        <SideRailLayout>
          <AppStack />
        </SideRailLayout>
        <OrganisationSwitcher />
        <PendingChangesSheet />
        <InterruptedPickRecovery />
      </WorkspaceGate>
    </SessionGate>
  );
}
