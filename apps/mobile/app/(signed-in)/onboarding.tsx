import type { ReactNode } from "react";

import { OnboardingScreen } from "@/features/organisations/OnboardingScreen";
import { SessionGate } from "@/features/shell/SessionGate";

export default function OnboardingRoute(): ReactNode {
  return (
    <SessionGate>
      <OnboardingScreen />
    </SessionGate>
  );
}
