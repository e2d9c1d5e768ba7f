import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { NewTemplateScreen } from "@/features/clinical/reports/templates/NewTemplateScreen";

export default function NewTemplateRoute(): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <NewTemplateScreen reportId={reportId} />
    </RequireAccess>
  );
}
