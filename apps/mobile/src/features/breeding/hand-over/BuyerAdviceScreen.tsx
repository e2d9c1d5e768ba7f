import { longTextField } from "@faunaday/shared/forms/fields";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { Card } from "@/components/ui/Card";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

const adviceSchema = z.object({ buyerAdvice: longTextField });

export function BuyerAdviceScreen(): ReactNode {
  const { organisation } = useActiveOrganisation();
  const editor = useRecordEditor("organisations", organisation.id, ["buyerAdvice"]);
  const form = useRecordForm(editor, adviceSchema, (record) => ({
    buyerAdvice: record?.buyerAdvice ?? "",
  }));

  async function saveAdvice(values: z.output<typeof adviceSchema>): Promise<void> {
    await editor.saveMutation(
      buildUpdateMutation("organisations", editor.savedRecord ?? organisation, values),
    );
    showSnackbar(t("breeding.advice.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("breeding.advice.title")}
      form={form}
      draftKey="buyer-advice"
      onSubmit={saveAdvice}
    >
      <Card>
        <TextField
          control={form.control}
          name="buyerAdvice"
          kind="paragraph"
          label={t("breeding.advice.label")}
          hint={t("breeding.advice.hint")}
        />
        <TextConflictNotice recordId={organisation.id} field="buyerAdvice" />
      </Card>
    </FormScreen>
  );
}
