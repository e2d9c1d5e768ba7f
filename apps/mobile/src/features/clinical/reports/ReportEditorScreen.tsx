import { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import {
  getReportEditState,
  type ReportEditState,
} from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { reportTextSchema } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import type { ReportLinks } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { pick } from "es-toolkit";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormScrollView } from "@/components/forms/FormScrollView";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { useIsAnimalDeleted } from "@/features/animals/useIsAnimalDeleted";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector, useRecord, useWorkspaceSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { confirmCurrentText } from "./confirmCurrentText";
import type { NewReportParameters } from "./navigation";
import { OriginalReportSection } from "./OriginalReportSection";
import { RejectedAttachments } from "./RejectedAttachments";
import { ReportAttachments } from "./ReportAttachments";
import { DraftActions, RecoveryActions } from "./ReportEditorActions";
import { ReportFields } from "./ReportFields";
import { ReadOnlyDraft, SignedReport } from "./ReportScreen";
import { ReportSubjectCard } from "./ReportSubjectCard";
import { UnsavedInputNotice } from "./UnsavedInputNotice";
import { useReportAutosave } from "./useReportAutosave";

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
  const hasStorageFailed = useReportAutosave(draft, form, isNewReport);
  const { savedReport, editedReport, needsNewReport } = editState;

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await confirmCurrentText(draft, {
      title: t("visitReports.deletion.title"),
      message: t("visitReports.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await reportOutcome(draft.deleteReport(), t("visitReports.deletion.success"));
  }

  const header = (
    <ScreenHeader title={t(links.followUpOfId ? "visitReports.followUp" : "visitReports.title")}>
      {editedReport && !needsNewReport && (
        <IconButton icon={Trash} label={t("visitReports.deletion.action")} onPress={deleteDraft} />
      )}
    </ScreenHeader>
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
        <DraftActions draft={draft} form={form} />
      )}
    </KeyboardStickyView>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <FormScrollView>
        <ReportSubjectCard links={links} report={savedReport}>
          {!needsNewReport && (
            <BadgeRow>
              <Badge tone="warning" label={t("visitReports.autosave")} />
            </BadgeRow>
          )}
        </ReportSubjectCard>
        {animal && <AnimalAlert animal={animal} />}
        <UnsavedInputNotice editState={editState} />
        <OriginalReportSection links={links} />

        <ReportFields form={form} draft={draft} />
        {needsNewReport ? (
          <RejectedAttachments reportId={reportId} />
        ) : (
          <ReportAttachments draft={draft} animalId={links.animalId} />
        )}
      </FormScrollView>
    </Screen>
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
