import type { ReactNode } from "react";

import { AppStack } from "@/features/shell/AppStack";
import { SessionGate } from "@/features/shell/SessionGate";

export default function SignedInLayout(): ReactNode {
  return (
    <SessionGate>
      <AppStack />
    </SessionGate>
  );
}
