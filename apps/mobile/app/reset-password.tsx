import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ResetPasswordScreen } from "@/features/auth/ResetPasswordScreen";

export default function ResetPasswordRoute(): ReactNode {
  const { code, email } = useLocalSearchParams<{ code?: string; email?: string }>();
  return <ResetPasswordScreen key={code} code={code} email={email} />;
}
