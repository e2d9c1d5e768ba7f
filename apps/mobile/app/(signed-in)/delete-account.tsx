import type { ReactNode } from "react";

import { DeleteAccountScreen } from "@/features/account/DeleteAccountScreen";
import { SessionGate } from "@/features/shell/SessionGate";

export default function DeleteAccountRoute(): ReactNode {
  return (
    <SessionGate>
      <DeleteAccountScreen />
    </SessionGate>
  );
}
