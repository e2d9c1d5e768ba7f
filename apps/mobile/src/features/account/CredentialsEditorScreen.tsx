import {
  credentialsSchema,
  type CredentialsValues,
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

export function CredentialsEditorScreen(): ReactNode {
  const { organisation, membership } = useActiveOrganisation();
  const editor = useRecordEditor("memberships", membership.id, ["credentials"]);
  const { savedRecord = membership } = editor;
  const form = useRecordForm(editor, credentialsSchema, (record = membership) => ({
    credentials: record.credentials ?? "",
  }));

  async function saveCredentials(values: CredentialsValues): Promise<void> {
    await editor.saveMutation(buildUpdateMutation("memberships", savedRecord, values));
    showSnackbar(t("settings.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("documents.credentials.title")}
      form={form}
      draftKey="credentials"
      onSubmit={saveCredentials}
    >
      <Card>
        <TextField
          control={form.control}
          name="credentials"
          kind="name"
          label={t("documents.credentials.title")}
          hint={t("documents.credentials.hint", { business: organisation.name })}
          isLast
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
