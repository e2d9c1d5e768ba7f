import { signUpUser } from "@faunaday/shared/api/auth";
import { signUpSchema } from "@faunaday/shared/domains/identity/schemas/auth";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { useRuntime } from "@/stores/runtime";

import { DisplayNameField, EmailField, PasswordField } from "./AccountFields";
import { AuthForm } from "./AuthForm";
import { AuthScreen } from "./AuthScreen";
import { PrivacyPolicyButton } from "./PrivacyPolicyButton";

export function SignUpScreen(): ReactNode {
  const { sessions } = useRuntime();
  const form = useSchemaForm(signUpSchema, { displayName: "", email: "", password: "" });
  const submission = useFormSubmit(form, async (values) =>
    sessions.signIn(await signUpUser(sessions.anonymousHttp, values)),
  );

  return (
    <AuthScreen
      title={t("auth.signUpTitle")}
      subtitle={t("auth.signUpSubtitle")}
      alternative={{
        question: t("auth.haveAccount"),
        label: t("auth.signIn"),
        onPress: () => router.dismissTo("/sign-in"),
      }}
    >
      <AuthForm submission={submission} submitLabel={t("auth.createAccount")}>
        <DisplayNameField control={form.control} name="displayName" />
        <EmailField control={form.control} name="email" />
        <PasswordField control={form.control} name="password" isNew submitsForm />
      </AuthForm>
      <PrivacyPolicyButton />
    </AuthScreen>
  );
}
