import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MemberEditorScreen } from "@/features/staff/MemberEditorScreen";

export default function EditMemberRoute(): ReactNode {
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  return (
    <RequireAccess requirements={["owner"]}>
      <MemberEditorScreen membershipId={membershipId} />
    </RequireAccess>
  );
}
