import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AcceptInviteScreen } from "@/features/auth/invite/AcceptInviteScreen";

export default function InviteRoute(): ReactNode {
  const { code, email } = useLocalSearchParams<{ code?: string; email?: string }>();
  return <AcceptInviteScreen key={code} code={code} email={email} />;
}
