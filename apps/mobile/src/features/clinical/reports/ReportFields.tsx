import type { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import {
  REPORT_TEXT_FIELDS,
  type ReportText,
} from "@faunaday/shared/domains/clinical/schemas/visitReport";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { ListCard } from "@/components/ui/Card";
import { InlineTextInput } from "@/components/ui/InlineTextInput";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";

import { useIncomingText } from "./useIncomingText";
import type { ReportForm } from "./useReportAutosave";
import { useReportFieldLabels } from "./useReportFieldLabels";

function ReportField({ form, name }: { form: ReportForm; name: keyof ReportText }): ReactNode {
  const label = useReportFieldLabels()[name];
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <View>
      <Text variant="label">{label}</Text>
      <InlineTextInput
        aria-label={label}
        placeholder={t(`visitReports.placeholders.${name}`)}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

export function ReportFields({ form, draft }: { form: ReportForm; draft: ReportDraft }): ReactNode {
  const replacedText = useIncomingText(draft, form);
  return (
    <ListCard>
      {REPORT_TEXT_FIELDS.map((name) => (
        <View key={name} className="gap-2.5 px-cardPadding py-2.5">
          <ReportField form={form} name={name} />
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
        </View>
      ))}
    </ListCard>
  );
}
