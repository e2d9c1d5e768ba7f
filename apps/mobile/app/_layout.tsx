import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppProviders } from "@/features/shell/AppProviders";
import { AppStack } from "@/features/shell/AppStack";

export { RenderErrorScreen as ErrorBoundary } from "@/features/shell/RecoveryScreen";

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <AppStack />
    </AppProviders>
  );
}
