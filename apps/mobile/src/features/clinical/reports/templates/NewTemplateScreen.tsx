import { buildTemplateCreation } from "@faunaday/shared/domains/clinical/actions/reportTemplates";
import { getReportEditState } from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { REPORT_TEXT_FIELDS, reportTemplateSchema, type ReportTemplateValues } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { getReportContents } from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { haveSameName } from "@faunaday/shared/domains/records/rules/health";
import { t } from "@faunaday/shared/i18n/translate";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { pick } from "es-toolkit";
import Pill from "lucide-react-native/icons/pill";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { getHealthKindIcon } from "@/features/health/healthOptions";
import { confirmAction, showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useWorkspaceSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { useReportFieldLabels } from "../useReportFieldLabels";
import { useTemplates } from "./useTemplates";

function confirmReplacement(name: string): Promise<boolean> {
  return confirmAction({
    title: t("visitReports.templates.replaceTitle", { name }),
    message: t("visitReports.templates.replaceMessage"),
    confirmLabel: t("visitReports.templates.replace"),
  });
}

function TemplateForm({ report }: { report: VisitReportRead }): ReactNode {
  const workspace = useWorkspace();
  const labels = useReportFieldLabels();
  const templates = useTemplates();
  const contents = useCacheSelector((cache) => getReportContents(cache, report.id));
  const { healthRecords, medicines } = contents;
  const form = useSchemaForm(reportTemplateSchema, {
    name: "",
    ...pick(report, REPORT_TEXT_FIELDS),
  });

  async function saveTemplate(values: ReportTemplateValues): Promise<false | void> {
    const replacedTemplate = templates.find((template) => haveSameName(template, values));
    if (replacedTemplate && !(await confirmReplacement(replacedTemplate.name))) return false;
    await workspace.saveMutations(
      buildTemplateCreation(values, contents),
      replacedTemplate && buildDeleteMutation("reportTemplates", replacedTemplate.id),
    );
    showSnackbar(t("visitReports.templates.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("visitReports.templates.save")}
      form={form}
      draftKey={`reportTemplate:${report.id}`}
      onSubmit={saveTemplate}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t("visitReports.templates.name")}
          autoFocus
          isLast
        />
      </Card>
      {healthRecords.length + medicines.length > 0 && (
        <ListCard>
          {healthRecords.map(({ id, name, kind }) => (
            <ListItem
              key={id}
              title={name}
              subtitle={t("visitReports.templates.vaccines")}
              leading={<IconBadge icon={getHealthKindIcon(kind)} />}
            />
          ))}
          {medicines.map(({ id, name }) => (
            <ListItem
              key={id}
              title={name}
              subtitle={t("visitReports.templates.medicines")}
              leading={<IconBadge icon={Pill} />}
            />
          ))}
        </ListCard>
      )}
      <Card>
        <Text variant="secondary">{t("visitReports.templates.hint")}</Text>
        {REPORT_TEXT_FIELDS.map((name) => (
          <TextField
            key={name}
            control={form.control}
            name={name}
            kind="paragraph"
            label={labels[name]}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export function NewTemplateScreen({ reportId }: { reportId: string }): ReactNode {
  const report = useWorkspaceSelector(
    (workspace) => getReportEditState(workspace, reportId).editedReport,
  );
  return report ? <TemplateForm report={report} /> : <NotFoundScreen />;
}
