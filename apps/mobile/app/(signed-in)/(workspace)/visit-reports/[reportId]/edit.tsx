import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import type { NewReportParameters } from "@/features/clinical/reports/navigation";
import { ReportEditorScreen } from "@/features/clinical/reports/ReportEditorScreen";

export default function EditReportRoute(): ReactNode {
  const { reportId, ...parameters } = useLocalSearchParams<
    { reportId: string } & NewReportParameters
  >();
  return (
    <RequireAccess requirements={["clinical"]}>
      <ReportEditorScreen reportId={reportId} parameters={parameters} />
    </RequireAccess>
  );
}
