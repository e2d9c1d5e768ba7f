import { logInUser } from "@faunaday/shared/api/auth";
import { signInSchema } from "@faunaday/shared/domains/identity/schemas/auth";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useRuntime } from "@/stores/runtime";
import { useAuthentication } from "@/stores/session";

import { EmailField, PasswordField } from "./AccountFields";
import { AuthForm } from "./AuthForm";
import { AuthScreen } from "./AuthScreen";
import { ForgotPasswordButton } from "./ForgotPasswordButton";

export function SignInScreen(): ReactNode {
  const { sessions } = useRuntime();
  const { status, expiredEmail = "", isAccountMissing } = useAuthentication();
  const form = useSchemaForm(signInSchema, {
    email: status === "expired" ? expiredEmail : "",
    password: "",
  });
  const email = useWatch({ control: form.control, name: "email" });
  const submission = useFormSubmit(form, async (values) =>
    sessions.signIn(await logInUser(sessions.anonymousHttp, values)),
  );

  return (
    <AuthScreen
      title={t("common.appName")}
      subtitle={t("auth.tagline")}
      hasBackButton={false}
      alternative={{
        question: t("auth.newHere"),
        label: t("auth.createAnAccount"),
        onPress: () => router.push("/sign-up"),
      }}
    >
      {isAccountMissing && (
        <Notice title={t("restore.noticeTitle")} message={t("restore.missingAccount")} />
      )}
      {!isAccountMissing && (status === "expired" || status === "accountDeleted") && (
        <Notice title={t(`auth.${status}.title`)} message={t(`auth.${status}.message`)} />
      )}
      <AuthForm submission={submission} submitLabel={t("auth.signIn")}>
        <EmailField control={form.control} name="email" />
        <PasswordField control={form.control} name="password" submitsForm />
        <ForgotPasswordButton email={email} />
      </AuthForm>
      <Button
        label={t("auth.haveInviteCode")}
        variant="secondary"
        onPress={() => router.push("/invite")}
      />
    </AuthScreen>
  );
}
