import type { ReactNode } from "react";

import { AccountScreen } from "@/features/account/AccountScreen";

export default function AccountRoute(): ReactNode {
  return <AccountScreen />;
}
