import { getReportEditState } from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { REPORT_TEXT_FIELDS } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import {
  getReportContents,
  listWithdrawnLines,
} from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { getReport, listReports } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { formatNearbyDate, formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { Redirect, router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionBar } from "@/components/layout/ActionBar";
import { ListCard } from "@/components/ui/Card";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { TextButton } from "@/components/ui/TextButton";
import { WithdrawnLineItem } from "@/features/health/WithdrawnLineItem";
import { AttachmentList } from "@/features/media/AttachmentList";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord, useWorkspaceSelector } from "@/stores/records";

import { openNewReport } from "./navigation";
import { OriginalReportSection } from "./OriginalReportSection";
import { RecheckButton } from "./RecheckButton";
import { ReportLayout } from "./ReportLayout";
import { ReportLines } from "./ReportLines";
import { ReportListItem } from "./ReportListItem";
import { ReportMenu } from "./ReportMenu";
import { SendReportButton } from "./SendReportButton";
import { useReportFieldLabels } from "./useReportFieldLabels";
import { useVisitTimezone } from "./useVisitTimezone";

function ReportBody({ report }: { report: VisitReportRead }): ReactNode {
  const labels = useReportFieldLabels(report);
  const contents = useCacheSelector((cache) => getReportContents(cache, report.id));
  const withdrawnLines = useCacheSelector((cache) => listWithdrawnLines(cache, report.id));
  const conflicts = useCacheSelector((cache) =>
    cache.listByField("textConflicts", "recordId", report.id),
  );
  const fieldNames = REPORT_TEXT_FIELDS.filter(
    (name) => report[name] !== "" || conflicts.some((conflict) => conflict.field === name),
  );
  return (
    <>
      {fieldNames.length > 0 && (
        <ListCard>
          {fieldNames.map((name) => (
            <View key={name} className="gap-2.5 px-cardPadding py-2.5">
              <LabelledValue
                label={labels[name]}
                value={report[name] || t("visitReports.emptyField")}
                isParagraph
              />
              <TextConflictNotice recordId={report.id} field={name} />
            </View>
          ))}
        </ListCard>
      )}
      {/* A signed line opens the screen on which it can be withdrawn. */}
      <ReportLines contents={contents} isReadOnly={!report.signedAt} />
      {withdrawnLines.length > 0 && (
        <ListCard>
          {withdrawnLines.map((line) => (
            <WithdrawnLineItem key={line.id} line={line} />
          ))}
        </ListCard>
      )}
      <AttachmentList media={contents.media} isReadOnly />
    </>
  );
}

/** The draft of a deleted animal. */
export function ReadOnlyDraft({ report }: { report: VisitReportRead }): ReactNode {
  return (
    <ReportLayout reportId={report.id} links={report} report={report}>
      <Notice title={t("visitReports.draft")} message={t("animals.deleted.readOnly")} />
      <ReportBody report={report} />
    </ReportLayout>
  );
}

export function SignedReport({ report }: { report: VisitReportRead }): ReactNode {
  const animal = useRecord("animals", report.animalId);
  const timezone = useVisitTimezone(report);
  const signerName = useCacheSelector(
    (cache) => report.signedDetails?.signerName ?? getStaffName(cache, report.signedById),
  );
  const followUps = useCacheSelector((cache) => listReports(cache, "followUpOfId", report.id));
  const needsNewReport = useWorkspaceSelector(
    (workspace) => getReportEditState(workspace, report.id).needsNewReport,
  );
  const signedAt = report.signedAt ?? report.createdAt;
  const signatureDate = toLocalDate(signedAt, timezone);
  const today = useToday();

  const footer = (
    <ActionBar>
      {animal && isBookable(animal) && <RecheckButton report={report} />}
      {animal && <SendReportButton reportId={report.id} animal={animal} />}
    </ActionBar>
  );

  return (
    <ReportLayout
      reportId={report.id}
      links={report}
      report={report}
      menu={<ReportMenu report={report} />}
      footer={footer}
    >
      <Notice
        tone="success"
        icon={Lock}
        title={t("visitReports.signedBy", { name: signerName })}
        message={t("visitReports.locked", {
          date: formatNearbyDate(signatureDate, today, "dayMonth"),
          time: formatTime(signedAt, timezone),
        })}
      >
        {!animal?.deletedAt && (
          <TextButton
            label={t("visitReports.addFollowUp")}
            className="self-end"
            onPress={() => openNewReport({ animalId: report.animalId, followUpOfId: report.id })}
          />
        )}
      </Notice>
      {needsNewReport && (
        <Notice title={t("visitReports.unsaved.reminder")}>
          <TextButton
            label={t("sync.review")}
            className="self-end"
            onPress={() => router.dismissTo(`/visit-reports/${report.id}/edit`)}
          />
        </Notice>
      )}
      <ReportBody report={report} />
      <OriginalReportSection links={report} />
      {followUps.length > 0 && (
        <Section title={t("visitReports.followUps")}>
          <ListCard>
            {followUps.map((followUp) => (
              <ReportListItem key={followUp.id} report={followUp} />
            ))}
          </ListCard>
        </Section>
      )}
    </ReportLayout>
  );
}

export function ReportScreen({ reportId }: { reportId: string }): ReactNode {
  const report = useCacheSelector((cache) => getReport(cache, reportId));
  return report?.signedAt ? (
    <SignedReport report={report} />
  ) : (
    <Redirect href={`/visit-reports/${reportId}/edit`} />
  );
}
