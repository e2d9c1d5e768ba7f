import type { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { t } from "@faunaday/shared/i18n/translate";
import { Fragment, type ReactNode } from "react";

import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";

import { useIncomingText } from "./useIncomingText";
import type { ReportForm } from "./useReportAutosave";

const FIELD_GROUPS = [
  { title: t("visitReports.groups.examination"), fieldNames: ["reason", "findings"] },
  { title: t("visitReports.groups.outcome"), fieldNames: ["diagnosis", "therapy"] },
] as const;

export function ReportFields({ form, draft }: { form: ReportForm; draft: ReportDraft }): ReactNode {
  const replacedText = useIncomingText(draft, form);
  return FIELD_GROUPS.map(({ title, fieldNames }) => (
    <Card key={title}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {fieldNames.map((name) => (
        <Fragment key={name}>
          <TextField
            control={form.control}
            name={name}
            kind="paragraph"
            label={t(`visitReports.fields.${name}`)}
            placeholder={t(`visitReports.placeholders.${name}`)}
          />
          {replacedText[name] !== undefined && (
            <Notice
              title={t("visitReports.changed.fieldTitle")}
              message={
                replacedText[name]
                  ? t("visitReports.changed.previousText", { text: replacedText[name] })
                  : t("visitReports.changed.wasEmpty")
              }
            />
          )}
          <TextConflictNotice recordId={draft.reportId} field={name} />
        </Fragment>
      ))}
    </Card>
  ));
}
