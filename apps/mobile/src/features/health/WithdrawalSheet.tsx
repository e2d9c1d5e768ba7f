import { buildLineWithdrawal } from "@faunaday/shared/domains/clinical/actions/reportLines";
import { describeReportLine } from "@faunaday/shared/domains/clinical/formatters/reportLines";
import { lineWithdrawalSchema } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import type {
  LineCollection,
  ReportLine,
} from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { SheetProps } from "@/components/ui/BottomSheet";
import { Text } from "@/components/ui/Text";
import { useActiveOrganisation, useWeightUnit } from "@/stores/workspace";

interface WithdrawalSheetProps extends SheetProps {
  collection: LineCollection;
  line: ReportLine;
}

export function WithdrawalSheet({
  collection,
  line,
  ...sheetProps
}: WithdrawalSheetProps): ReactNode {
  const { workspace, membership } = useActiveOrganisation();
  const { title } = describeReportLine(line, useWeightUnit());
  const form = useSchemaForm(lineWithdrawalSchema, { reason: "" });

  function withdrawLine({ reason }: { reason: string }): Promise<void> {
    const withdrawal = { reason, authorName: membership.displayName };
    return workspace.saveMutations(
      buildLineWithdrawal(workspace.cache, collection, line, withdrawal),
    );
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t("health.withdrawal.title", { name: title })}
      form={form}
      submitLabel={t("health.withdrawal.action")}
      isDestructive
      onSubmit={withdrawLine}
    >
      <Text variant="secondary">{t("health.withdrawal.message")}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t("health.withdrawal.reason")}
        placeholder={t("health.withdrawal.placeholder")}
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
}
