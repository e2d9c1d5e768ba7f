import type { ReactNode } from "react";

import { SettingsScreen } from "@/features/settings/SettingsScreen";

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen />;
}
