import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import type { NewReportParameters } from "@/features/clinical/reports/navigation";
import { NewReportScreen } from "@/features/clinical/reports/NewReportScreen";

export default function NewReportRoute(): ReactNode {
  const parameters = useLocalSearchParams<NewReportParameters>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <NewReportScreen parameters={parameters} />
    </RequireAccess>
  );
}
