import type { ReactNode } from "react";

import { ChangePasswordScreen } from "@/features/account/ChangePasswordScreen";

export default function ChangePasswordRoute(): ReactNode {
  return <ChangePasswordScreen />;
}
