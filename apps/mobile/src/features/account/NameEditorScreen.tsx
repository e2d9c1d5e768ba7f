import { profileSchema } from "@faunaday/shared/domains/identity/schemas/account";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { Card } from "@/components/ui/Card";
import { showSnackbar } from "@/stores/feedback";
import { useSession, useSessionState } from "@/stores/session";
import { useIsOffline } from "@/stores/workspace";

export function NameEditorScreen(): ReactNode {
  const { profile } = useSession();
  const isOffline = useIsOffline();
  const form = useSchemaForm(profileSchema, {
    displayName: useSessionState((state) => state.user.displayName),
  });

  async function saveName({ displayName }: { displayName: string }): Promise<void> {
    await profile.setDisplayName(displayName);
    showSnackbar(t("account.nameSaved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("account.editName")}
      form={form}
      draftKey="displayName"
      disabledReason={isOffline ? t("common.needsConnection") : undefined}
      onSubmit={saveName}
    >
      <Card>
        <TextField
          control={form.control}
          name="displayName"
          kind="name"
          label={t("auth.yourName")}
          hint={t("account.nameHint")}
          autoComplete="name"
          isLast
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
