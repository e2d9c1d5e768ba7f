import { logInUser } from "@faunaday/shared/api/auth";
import { t } from "@faunaday/shared/i18n/translate";
import { signInSchema } from "@faunaday/shared/schemas/auth";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { TextField } from "@/components/forms/TextField";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { useRuntime } from "@/stores/runtime";
import { useAuthentication } from "@/stores/session";

import { AuthScreen } from "./AuthScreen";

export function SignInScreen(): ReactNode {
  const { sessions } = useRuntime();
  const { status } = useAuthentication();
  const form = useSchemaForm(signInSchema, { email: "", password: "" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) =>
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
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("auth.email")}
        autoComplete="email"
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t("auth.password")}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <TextButton
        label={t("auth.forgotPassword")}
        className="self-end"
        onPress={() => router.push("/reset-password")}
      />
      {errorMessage !== undefined && <Notice tone="danger" title={errorMessage} />}
      <Button label={t("auth.signIn")} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label={t("auth.haveInviteCode")}
        variant="secondary"
        onPress={() => router.push("/invite")}
      />
    </AuthScreen>
  );
}
