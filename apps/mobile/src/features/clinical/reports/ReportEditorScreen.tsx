import { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import {
  getReportEditState,
  type ReportEditState,
} from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { reportTextSchema } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import type { ReportLinks } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { pick, uniq } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Notice } from "@/components/ui/Notice";
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { useIsAnimalDeleted } from "@/features/animals/useIsAnimalDeleted";
import { useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector, useRecord, useWorkspaceSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import type { NewReportParameters } from "./navigation";
import { OriginalReportSection } from "./OriginalReportSection";
import { RejectedContents } from "./RejectedContents";
import { ReportAdditions } from "./ReportAdditions";
import { DraftActions, RecoveryActions } from "./ReportEditorActions";
import { ReportFields } from "./ReportFields";
import { ReportLayout } from "./ReportLayout";
import { ReportMenu } from "./ReportMenu";
import { ReadOnlyDraft, SignedReport } from "./ReportScreen";
import { TemplateChips } from "./templates/TemplateChips";
import { useAppliedTemplates } from "./templates/useAppliedTemplates";
import { UnsavedInputNotice } from "./UnsavedInputNotice";
import { useConfirmCurrentText } from "./useConfirmCurrentText";
import { useReportAutosave } from "./useReportAutosave";
import { useVisit } from "./useVisit";

interface ReportEditorProps {
  reportId: string;
  links: ReportLinks;
  editState: ReportEditState;
  isNewReport: boolean;
}

function ReportEditor({ reportId, links, editState, isNewReport }: ReportEditorProps): ReactNode {
  const workspace = useWorkspace();
  const insets = useSafeAreaInsets();
  const animal = useRecord("animals", links.animalId);
  const [draft] = useState(() => new ReportDraft(workspace, reportId, links));
  const [initialText] = useState(() => draft.loadText());
  const form = useSchemaForm(reportTextSchema, initialText);
  const confirmCurrentText = useConfirmCurrentText(draft);
  const hasStorageFailed = useReportAutosave(draft, form, isNewReport);
  const { savedReport, editedReport, needsNewReport } = editState;
  const isSaved =
    savedReport !== undefined && editState.rejectedMutations.length === 0 && !hasStorageFailed;
  const today = useToday();
  const visitDate = useVisit(links, savedReport).date;
  const lineTarget = {
    animalId: links.animalId,
    visitReportId: reportId,
    // The server rejects a dose or a weight with a future date.
    date: visitDate < today ? visitDate : today,
  };
  const templates = useAppliedTemplates(draft, form, lineTarget);

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await confirmCurrentText({
      title: t("visitReports.deletion.title"),
      message: t("visitReports.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await reportOutcome(draft.deleteReport(), t("visitReports.deletion.success"));
  }

  const menu = editedReport && !needsNewReport && (
    <ReportMenu report={editedReport} onDelete={() => void deleteDraft()} />
  );
  const footer = (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      {hasStorageFailed && (
        <View className="bg-background px-5 py-2">
          <Notice tone="danger" title={t("common.failures.storage")} />
        </View>
      )}
      {needsNewReport ? (
        <RecoveryActions draft={draft} form={form} isSigned={Boolean(savedReport?.signedAt)} />
      ) : (
        <DraftActions draft={draft} form={form} isSaved={isSaved} />
      )}
    </KeyboardStickyView>
  );

  return (
    <ReportLayout
      reportId={reportId}
      links={links}
      report={savedReport}
      menu={menu}
      footer={footer}
    >
      {animal && <AnimalAlert animal={animal} />}
      <UnsavedInputNotice editState={editState} />
      {!needsNewReport && <TemplateChips {...templates} />}
      <ReportFields form={form} draft={draft} />
      {needsNewReport ? (
        <RejectedContents reportId={reportId} />
      ) : (
        <ReportAdditions
          draft={draft}
          target={lineTarget}
          medicineNames={uniq(
            templates.appliedTemplates.flatMap(({ medicineNames }) => medicineNames),
          )}
        />
      )}
      <OriginalReportSection links={links} />
    </ReportLayout>
  );
}

function resolveLinks(
  cache: RecordCache,
  parameters: NewReportParameters,
): ReportLinks | undefined {
  const animal = cache.getRecord("animals", parameters.animalId);
  if (!animal || animal.deletedAt) return undefined;
  return {
    animalId: animal.id,
    appointmentId: parameters.appointmentId ?? null,
    followUpOfId: parameters.followUpOfId ?? null,
  };
}

interface ReportEditorScreenProps {
  reportId: string;
  /** The links of the report, if it does not exist yet. */
  parameters: NewReportParameters;
}

/** A signed report opens read-only, unless this device has a draft that the signature omits. */
export function ReportEditorScreen({ reportId, parameters }: ReportEditorScreenProps): ReactNode {
  const editState = useWorkspaceSelector((workspace) => getReportEditState(workspace, reportId));
  const newLinks = useCacheSelector((cache) => resolveLinks(cache, parameters));
  const { savedReport, editedReport, needsNewReport } = editState;
  const links = editedReport
    ? pick(editedReport, ["animalId", "appointmentId", "followUpOfId"])
    : newLinks;
  const isReadOnly = useIsAnimalDeleted(links?.animalId);

  if (!links || (savedReport?.deletedAt && !needsNewReport)) return <NotFoundScreen />;
  if (savedReport?.signedAt && !needsNewReport) return <SignedReport report={savedReport} />;
  if (editedReport && isReadOnly) return <ReadOnlyDraft report={editedReport} />;
  return (
    <ReportEditor
      key={reportId}
      reportId={reportId}
      links={links}
      editState={editState}
      isNewReport={parameters.animalId !== undefined}
    />
  );
}
