import {
  letterheadSchema,
  type LetterheadValues,
} from "@faunaday/shared/domains/identity/schemas/settings";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { Card } from "@/components/ui/Card";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

import { LogoCard } from "./LogoCard";

export function LetterheadScreen(): ReactNode {
  const { organisation } = useActiveOrganisation();
  const editor = useRecordEditor(
    "organisations",
    organisation.id,
    letterheadSchema.keyof().options,
  );
  const { savedRecord = organisation } = editor;
  const form = useRecordForm(editor, letterheadSchema, (record = organisation) => ({
    phone: record.phone ?? "",
    email: record.email ?? "",
    documentFooter: record.documentFooter ?? "",
  }));

  async function saveLetterhead(values: LetterheadValues): Promise<void> {
    await editor.saveMutation(buildUpdateMutation("organisations", savedRecord, values));
    showSnackbar(t("settings.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("settings.menu.letterhead.title")}
      form={form}
      draftKey="letterhead"
      onSubmit={saveLetterhead}
    >
      <LogoCard />
      <Card>
        <TextField
          control={form.control}
          name="phone"
          kind="phone"
          label={t("documents.letterhead.phone")}
        />
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t("documents.letterhead.email")}
          hint={t("documents.letterhead.emailHint")}
        />
        <TextField
          control={form.control}
          name="documentFooter"
          label={t("documents.letterhead.footer")}
          hint={t("documents.letterhead.footerHint")}
          isLast
        />
      </Card>
    </FormScreen>
  );
}
