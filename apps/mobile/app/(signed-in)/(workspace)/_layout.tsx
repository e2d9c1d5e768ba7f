import type { ReactNode } from "react";

import { PaymentSheetHost } from "@/features/billing/payment/PaymentSheet";
import { CheckInSheet } from "@/features/boarding/movements/CheckInSheet";
import { InterruptedPickRecovery } from "@/features/media/InterruptedPickRecovery";
import { OrganisationSwitcher } from "@/features/organisations/OrganisationSwitcher";
import { PendingChangesSheet } from "@/features/pending-changes/PendingChangesSheet";
import { AppStack } from "@/features/shell/AppStack";
import { SessionGate } from "@/features/shell/SessionGate";
import { SideRailLayout } from "@/features/shell/SideRailLayout";
import { WorkspaceGate } from "@/features/shell/WorkspaceGate";

// Mounts the tabs under a deep-linked screen, so that Back has a target.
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
        <PaymentSheetHost />
        <InterruptedPickRecovery />
        <CheckInSheet />
      </WorkspaceGate>
    </SessionGate>
  );
}
