import { getReportEditState } from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { REPORT_TEXT_FIELDS } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { getReport, listReports } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatNearbyDate, formatTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { Redirect, router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { TextButton } from "@/components/ui/TextButton";
import { AttachmentList } from "@/features/media/AttachmentList";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord, useWorkspaceSelector } from "@/stores/records";

import { openNewReport } from "./navigation";
import { OriginalReportSection } from "./OriginalReportSection";
import { ReportListItem } from "./ReportListItem";
import { ReportSubjectCard } from "./ReportSubjectCard";
import { useVisitTimezone } from "./useVisitTimezone";

function ReportTextCard({ report }: { report: VisitReportRead }): ReactNode {
  const conflicts = useCacheSelector((cache) =>
    cache.listByField("textConflicts", "recordId", report.id),
  );
  const fieldNames = REPORT_TEXT_FIELDS.filter(
    (name) => report[name] !== "" || conflicts.some((conflict) => conflict.field === name),
  );
  return (
    <ListCard>
      {fieldNames.map((name) => (
        <View key={name} className="gap-2.5 p-cardPadding">
          <LabelledValue
            label={t(`visitReports.fields.${name}`)}
            value={report[name] || t("visitReports.emptyField")}
            isParagraph
          />
          <TextConflictNotice recordId={report.id} field={name} />
        </View>
      ))}
    </ListCard>
  );
}

/** The draft of a deleted animal. */
export function ReadOnlyDraft({ report }: { report: VisitReportRead }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={t("visitReports.title")} />}>
      <ReportSubjectCard links={report} report={report} />
      <Notice title={t("visitReports.draft")} message={t("animals.deleted.readOnly")} />
      <ReportTextCard report={report} />
    </Screen>
  );
}

export function SignedReport({ report }: { report: VisitReportRead }): ReactNode {
  const animal = useRecord("animals", report.animalId);
  const timezone = useVisitTimezone(report);
  const signerName = useCacheSelector(
    (cache) => report.signedDetails?.signerName ?? getStaffName(cache, report.signedById),
  );
  const attachments = useCacheSelector((cache) =>
    cache.listByField("media", "visitReportId", report.id),
  );
  const followUps = useCacheSelector((cache) => listReports(cache, "followUpOfId", report.id));
  const needsNewReport = useWorkspaceSelector(
    (workspace) => getReportEditState(workspace, report.id).needsNewReport,
  );
  const signedAt = report.signedAt ?? report.createdAt;
  const signatureDate = toLocalDate(signedAt, timezone);
  const today = useToday();
  const { startDownload, isDownloading } = useSyncedDownload({
    visitReports: ({ id }) => id === report.id,
    media: ({ visitReportId }) => visitReportId === report.id,
  });

  const header = (
    <ScreenHeader title={t(report.followUpOfId ? "visitReports.followUp" : "visitReports.title")}>
      <IconButton
        icon={Share}
        label={t("visitReports.pdf.share")}
        isDisabled={isDownloading}
        onPress={() =>
          startDownload({
            path: `/visit-reports/${report.id}/pdf`,
            title: t("visitReports.pdf.fileTitle", {
              name: animal?.name ?? "",
              date: signatureDate,
            }),
            format: "pdf",
          })
        }
      />
    </ScreenHeader>
  );
  const footer = !animal?.deletedAt && (
    <ActionBar>
      <Button
        label={t("visitReports.addFollowUp")}
        icon={Plus}
        className="flex-1"
        onPress={() => openNewReport({ animalId: report.animalId, followUpOfId: report.id })}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <ReportSubjectCard links={report} report={report} />
      <Notice
        tone="success"
        icon={Lock}
        title={t("visitReports.signedBy", { name: signerName })}
        message={t("visitReports.locked", {
          date: formatNearbyDate(signatureDate, today, "dayMonth"),
          time: formatTime(signedAt, timezone),
        })}
      />
      {needsNewReport && (
        <Notice title={t("visitReports.unsaved.reminder")}>
          <TextButton
            label={t("sync.review")}
            className="self-end"
            onPress={() => router.dismissTo(`/visit-reports/${report.id}/edit`)}
          />
        </Notice>
      )}
      <ReportTextCard report={report} />
      <AttachmentList media={attachments} isReadOnly />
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
    </Screen>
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
