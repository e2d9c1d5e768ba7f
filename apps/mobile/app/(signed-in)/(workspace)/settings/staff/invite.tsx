import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { InviteEditorScreen } from "@/features/staff/InviteEditorScreen";

export default function NewInviteRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <RequireAccess requirements={["owner"]}>
      <InviteEditorScreen email={email} />
    </RequireAccess>
  );
}
