import type { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import {
  hasReportText,
  type ReportText,
} from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { hasReportLines } from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { confirmDiscard } from "@/components/forms/confirmDiscard";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { ActionBar } from "@/components/layout/ActionBar";
import { goBack } from "@/components/layout/navigation";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { confirmVisitDate } from "@/features/appointments/confirmVisitDate";
import { offerVisitPayment } from "@/features/billing/payment/paymentRequests";
import { reportOutcome, showMessage, showSnackbar } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

import { useConfirmCurrentText } from "./useConfirmCurrentText";
import type { ReportForm } from "./useReportAutosave";

interface ActionsProps {
  draft: ReportDraft;
  form: ReportForm;
}

export function DraftActions({
  draft,
  form,
  isSaved,
}: ActionsProps & { isSaved: boolean }): ReactNode {
  const { workspace, membership } = useActiveOrganisation();
  const confirmCurrentText = useConfirmCurrentText(draft);

  async function confirmAndSign(text: ReportText): Promise<void> {
    Keyboard.dismiss();
    if (!hasReportText(text) && !hasReportLines(draft.getContents()))
      return showMessage(t("visitReports.sign.emptyTitle"), t("visitReports.errors.report_empty"));
    if (!(await confirmVisitDate(workspace.cache, draft.links.appointmentId, "sign"))) return;
    const animalName = workspace.cache.getRecord("animals", draft.links.animalId)?.name ?? "";
    const isConfirmed = await confirmCurrentText({
      title: t("visitReports.sign.title", { name: animalName }),
      message: t("visitReports.sign.message", { name: membership.displayName }),
      confirmLabel: t("visitReports.sign.confirm"),
    });
    if (!isConfirmed || !(await draft.signReport())) return;
    showSnackbar(t("visitReports.sign.success"));
    offerVisitPayment(workspace.cache, draft.links.appointmentId);
  }

  const signing = useFormSubmit(form, (text) => reportOutcome(confirmAndSign(text)));
  return (
    <ActionBar>
      <View className="min-w-[30%] flex-row items-center gap-1.5">
        {isSaved && <Icon icon={Check} color="textMuted" size={16} />}
        <Text variant="secondary">{t(isSaved ? "visitReports.saved" : "visitReports.draft")}</Text>
      </View>
      <Button
        label={t("visitReports.sign.action")}
        className="flex-1"
        onPress={signing.submitForm}
      />
    </ActionBar>
  );
}

/** Replaces DraftActions once a colleague has signed or deleted the report. */
export function RecoveryActions({
  draft,
  form,
  isSigned,
}: ActionsProps & { isSigned: boolean }): ReactNode {
  async function saveAsNewReport(): Promise<void> {
    const newReportId = await draft.moveToNewReport();
    showSnackbar(t("visitReports.draftSaved"));
    router.replace(`/visit-reports/${newReportId}/edit`);
  }

  async function discardInput(): Promise<void> {
    if ((await confirmDiscard()) && (await reportOutcome(draft.discardInput()))) goBack();
  }

  const { submitForm, isSubmitting } = useFormSubmit(form, () => reportOutcome(saveAsNewReport()));
  return (
    <ActionBar>
      <Button
        label={t("common.discard.confirm")}
        variant="secondary"
        className="flex-1"
        onPress={discardInput}
      />
      <Button
        label={t(
          isSigned ? "visitReports.unsaved.saveAsFollowUp" : "visitReports.unsaved.saveAsNew",
        )}
        className="flex-[2]"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </ActionBar>
  );
}
