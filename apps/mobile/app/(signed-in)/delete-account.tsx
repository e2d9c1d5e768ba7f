import type { ReactNode } from "react";

import { DeleteAccountScreen } from "@/features/account/DeleteAccountScreen";

export default function DeleteAccountRoute(): ReactNode {
  return <DeleteAccountScreen />;
}
