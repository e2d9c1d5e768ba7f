import type { ReactNode } from "react";

import { SignInScreen } from "@/features/auth/SignInScreen";

export default function SignInRoute(): ReactNode {
  return <SignInScreen />;
}
