import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ReportScreen } from "@/features/clinical/reports/ReportScreen";

export default function ReportRoute(): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <ReportScreen reportId={reportId} />
    </RequireAccess>
  );
}
