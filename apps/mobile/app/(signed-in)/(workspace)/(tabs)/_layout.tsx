import type { ReactNode } from "react";

import { AppTabs } from "@/features/shell/AppTabs";

export default function TabsLayout(): ReactNode {
  return <AppTabs />;
}
