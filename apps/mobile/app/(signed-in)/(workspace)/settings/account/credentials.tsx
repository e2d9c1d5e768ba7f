import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { CredentialsEditorScreen } from "@/features/account/CredentialsEditorScreen";

export default function EditCredentialsRoute(): ReactNode {
  return (
    <RequireAccess requirements={["clinical"]}>
      <CredentialsEditorScreen />
    </RequireAccess>
  );
}
