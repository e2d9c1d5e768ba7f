import type { ReactNode } from "react";

import { SignUpScreen } from "@/features/auth/SignUpScreen";

export default function SignUpRoute(): ReactNode {
  return <SignUpScreen />;
}
