import {
  credentialsSchema,
  type CredentialsValues,
} from "@faunaday/shared/domains/identity/schemas/settings";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRejectedFields } from "@/components/forms/useRejectedFields";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { Card } from "@/components/ui/Card";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

export function CredentialsEditorScreen(): ReactNode {
  const { organisation, membership } = useActiveOrganisation();
  const editor = useRecordEditor("memberships", membership.id, ["credentials"]);
  const { savedRecord = membership, initialRecord = membership } = editor;
  const form = useSchemaForm(credentialsSchema, { credentials: initialRecord.credentials ?? "" });
  useRejectedFields(form, membership.id);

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
