import type { LineCollection } from "@faunaday/shared/domains/clinical/selectors/reportLines";
import {
  getServerReport,
  isReportLocked,
} from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { Redirect } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

import { useCacheSelector } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";

import { SignedLineScreen } from "./SignedLineScreen";

interface ReportLineGateProps extends PropsWithChildren {
  collection: LineCollection;
  recordId: string;
}

/** Renders the editor in children, unless the record's report is signed or deleted. */
export function ReportLineGate({ collection, recordId, children }: ReportLineGateProps): ReactNode {
  const { savedRecord, initialRecord } = useRecordEditor(collection, recordId);
  const reportId = initialRecord?.visitReportId;
  const isLocked = useCacheSelector((cache) =>
    isReportLocked(reportId ? getServerReport(cache, reportId) : undefined),
  );

  if (savedRecord?.signedAt)
    return <SignedLineScreen collection={collection} initialLine={savedRecord} />;
  // The report's editor offers to move a rejected line to a new report.
  if (reportId && isLocked && !savedRecord)
    return <Redirect href={`/visit-reports/${reportId}/edit`} />;
  return children;
}
