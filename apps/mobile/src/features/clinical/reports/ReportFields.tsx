import { t } from "@faunaday/shared/i18n/translate";
import { Fragment, type ReactNode } from "react";

import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";

import type { ReportForm } from "./useReportAutosave";

const FIELD_GROUPS = [
  { title: t("visitReports.groups.examination"), fieldNames: ["reason", "findings"] },
  { title: t("visitReports.groups.outcome"), fieldNames: ["diagnosis", "therapy"] },
] as const;

export function ReportFields({
  form,
  reportId,
}: {
  form: ReportForm;
  reportId: string;
}): ReactNode {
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
          <TextConflictNotice recordId={reportId} field={name} />
        </Fragment>
      ))}
    </Card>
  ));
}
