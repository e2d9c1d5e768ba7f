import { logInUser } from "@faunaday/shared/api/auth";
import { t } from "@faunaday/shared/i18n/translate";
import { signInSchema } from "@faunaday/shared/schemas/auth";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useRuntime } from "@/stores/runtime";
import { useAuthentication } from "@/stores/session";

import { EmailField } from "./AccountFields";
import { AuthScreen } from "./AuthScreen";
import { ForgotPasswordButton } from "./ForgotPasswordButton";
import { PasswordField } from "./PasswordField";
import { SubmitButton } from "./SubmitButton";

export function SignInScreen(): ReactNode {
  const { sessions } = useRuntime();
  const { status } = useAuthentication();
  const form = useSchemaForm(signInSchema, { email: "", password: "" });
  const email = useWatch({ control: form.control, name: "email" });
  const submission = useFormSubmit(form, async (values) =>
    sessions.signIn(await logInUser(sessions.anonymousHttp, values)),
  );

  return (
    <AuthScreen
      title={t("common.appName")}
      subtitle={t("auth.tagline")}
      alternative={{
        question: t("auth.newHere"),
        label: t("auth.createAnAccount"),
        onPress: () => router.push("/sign-up"),
      }}
    >
      {status === "expired" && (
        <Notice title={t("auth.expired.title")} message={t("auth.expired.message")} />
      )}
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" onSubmit={submission.submitForm} />
      <ForgotPasswordButton email={email} />
      <SubmitButton label={t("auth.signIn")} submission={submission} />
      <Button
        label={t("auth.haveInviteCode")}
        variant="secondary"
        onPress={() => router.push("/invite")}
      />
    </AuthScreen>
  );
}
