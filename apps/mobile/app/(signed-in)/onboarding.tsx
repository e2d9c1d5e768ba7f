import type { ReactNode } from "react";

import { OnboardingScreen } from "@/features/organisations/OnboardingScreen";

export default function OnboardingRoute(): ReactNode {
  return <OnboardingScreen />;
}
