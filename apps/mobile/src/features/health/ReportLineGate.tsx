import { describeReportLine } from "@faunaday/shared/domains/clinical/formatters/reportLines";
import type { LineCollection } from "@faunaday/shared/domains/clinical/selectors/reportLines";
import {
  getServerReport,
  isReportLocked,
} from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordOf } from "@faunaday/shared/types/records";
import { Redirect, router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { PropsWithChildren, ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWeightUnit } from "@/stores/workspace";

function SignedLineScreen({ line }: { line: RecordOf<LineCollection> }): ReactNode {
  const { title, details } = describeReportLine(line, useWeightUnit());
  const animal = useRecord("animals", line.animalId);
  // Undefined for a member without clinical access, and for an old report until it is fetched.
  const report = useRecord("visitReports", line.visitReportId);
  useAnimalHistory([line.animalId]);

  const footer = report && (
    <ActionBar>
      <Button
        label={t("visitReports.open")}
        className="flex-1"
        onPress={() => router.replace(`/visit-reports/${report.id}`)}
      />
    </ActionBar>
  );
  return (
    <Screen
      header={<ScreenHeader title={t("health.title")} subtitle={animal?.name} />}
      footer={footer}
      isContentFocusable
    >
      <Card>
        <Text variant="title" selectable>
          {title}
        </Text>
        {details !== undefined && <Text selectable>{details}</Text>}
        {"notes" in line && line.notes !== "" && <Text selectable>{line.notes}</Text>}
      </Card>
      <Notice
        tone="success"
        icon={Lock}
        title={t("health.signedLine.title")}
        message={t("health.signedLine.message")}
      />
    </Screen>
  );
}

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

  if (savedRecord?.signedAt) return <SignedLineScreen line={savedRecord} />;
  // The report's editor offers to move a rejected line to a new report.
  if (reportId && isLocked && !savedRecord)
    return <Redirect href={`/visit-reports/${reportId}/edit`} />;
  return children;
}
