import { confirmPasswordReset, requestPasswordReset } from "@faunaday/shared/api/auth";
import {
  resetConfirmationSchema,
  resetRequestSchema,
} from "@faunaday/shared/domains/identity/schemas/auth";
import { formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState, type ReactNode } from "react";

import { TextField } from "@/components/forms/TextField";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { useRuntime } from "@/stores/runtime";

import { EmailField, PasswordField } from "./AccountFields";
import { AuthForm } from "./AuthForm";
import { AuthScreen } from "./AuthScreen";
import { useCompleteReset } from "./useCompleteReset";

interface RequestStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
  onSkip: () => void;
}

function RequestStep({ initialEmail, onSent, onSkip }: RequestStepProps): ReactNode {
  const { sessions } = useRuntime();
  const form = useSchemaForm(resetRequestSchema, { email: initialEmail });
  const submission = useFormSubmit(form, async (values) => {
    await requestPasswordReset(sessions.anonymousHttp, values);
    onSent(values.email);
  });

  return (
    <AuthScreen title={t("auth.reset.title")} subtitle={t("auth.reset.subtitle")}>
      <AuthForm submission={submission} submitLabel={t("auth.reset.sendCode")}>
        <EmailField control={form.control} name="email" submitsForm />
      </AuthForm>
      <Button label={t("auth.reset.haveCode")} variant="secondary" onPress={onSkip} />
    </AuthScreen>
  );
}

interface ConfirmationStepProps {
  initialCode: string;
  requestedEmail?: string;
  onRestart: () => void;
}

function ConfirmationStep({
  initialCode,
  requestedEmail,
  onRestart,
}: ConfirmationStepProps): ReactNode {
  const { sessions } = useRuntime();
  const form = useSchemaForm(resetConfirmationSchema, { code: initialCode, password: "" });
  const completeReset = useCompleteReset();
  const submission = useFormSubmit(form, async (values) =>
    completeReset(await confirmPasswordReset(sessions.anonymousHttp, values)),
  );

  return (
    <AuthScreen
      title={t("auth.reset.confirmTitle")}
      subtitle={
        requestedEmail
          ? t("auth.reset.codeSent", { email: formatEmail(requestedEmail) })
          : t("auth.reset.confirmSubtitle")
      }
      alternative={{
        question: t("auth.reset.noCode"),
        label: t("auth.reset.sendAnother"),
        onPress: onRestart,
      }}
    >
      <AuthForm submission={submission} submitLabel={t("auth.reset.submit")}>
        <TextField
          control={form.control}
          name="code"
          kind="code"
          icon={KeyRound}
          label={t("auth.reset.code")}
          autoComplete="one-time-code"
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("auth.newPassword")}
          isNew
          submitsForm
        />
      </AuthForm>
    </AuthScreen>
  );
}

interface ResetPasswordScreenProps {
  /** From the URL in the reset email. */
  code?: string;
  email?: string;
}

export function ResetPasswordScreen({
  code = "",
  email = "",
}: ResetPasswordScreenProps): ReactNode {
  const [hasCode, setHasCode] = useState(code !== "");
  const [requestedEmail, setRequestedEmail] = useState<string>();

  function handleCodeSent(recipient: string): void {
    setRequestedEmail(recipient);
    setHasCode(true);
  }

  return hasCode ? (
    <ConfirmationStep
      initialCode={requestedEmail ? "" : code}
      requestedEmail={requestedEmail}
      onRestart={() => setHasCode(false)}
    />
  ) : (
    <RequestStep
      initialEmail={requestedEmail ?? email}
      onSent={handleCodeSent}
      onSkip={() => setHasCode(true)}
    />
  );
}
