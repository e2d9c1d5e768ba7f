import { changePassword } from "@faunaday/shared/api/account";
import { passwordChangeSchema } from "@faunaday/shared/domains/identity/schemas/account";
import { t } from "@faunaday/shared/i18n/translate";
import type { PasswordChange } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { PasswordField } from "@/features/auth/AccountFields";
import { ForgotPasswordButton } from "@/features/auth/ForgotPasswordButton";
import { showSnackbar } from "@/stores/feedback";
import { useSession, useSessionState } from "@/stores/session";
import { useIsOffline } from "@/stores/workspace";

export function ChangePasswordScreen(): ReactNode {
  const session = useSession();
  const email = useSessionState((state) => state.user.email);
  const isOffline = useIsOffline();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: "", newPassword: "" });

  async function savePassword(values: PasswordChange): Promise<void> {
    await changePassword(session.http, values);
    showSnackbar(t("auth.reset.done"));
    goBack();
  }

  return (
    <FormScreen
      title={t("account.changePassword")}
      form={form}
      disabledReason={isOffline ? t("common.needsConnection") : undefined}
      onSubmit={savePassword}
    >
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t("account.currentPassword")}
        />
        <ForgotPasswordButton email={email} />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t("auth.newPassword")}
          isNew
          submitsForm
        />
      </Card>
      <Text variant="secondary">{t("account.changePasswordEffect")}</Text>
    </FormScreen>
  );
}
