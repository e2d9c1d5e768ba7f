import {
  inviteCodeSchema,
  type InviteCodeValues,
} from "@faunaday/shared/domains/identity/schemas/auth";
import { formatError } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { TextField } from "@/components/forms/TextField";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Notice } from "@/components/ui/Notice";
import { useAuthentication } from "@/stores/session";

import { EmailField } from "../AccountFields";
import { AuthForm } from "../AuthForm";
import { AuthScreen } from "../AuthScreen";

interface InviteCodeStepProps {
  initialValues: InviteCodeValues;
  /** The verification error of the invite URL that opened the screen. */
  linkError: Error | null;
  onSubmit: (values: InviteCodeValues) => Promise<void>;
}

export function InviteCodeStep({
  initialValues,
  linkError,
  onSubmit,
}: InviteCodeStepProps): ReactNode {
  const accountEmail = useAuthentication().session?.state.getState().user.email ?? "";
  const form = useSchemaForm(inviteCodeSchema, {
    code: initialValues.code,
    email: initialValues.email || accountEmail,
  });
  const { isSubmitted, isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, onSubmit);

  return (
    <AuthScreen title={t("auth.invite.title")} subtitle={t("auth.invite.subtitle")}>
      {linkError !== null && !isSubmitted && !isDirty && (
        <Notice tone="danger" title={formatError(linkError)} />
      )}
      <AuthForm submission={submission} submitLabel={t("auth.continue")}>
        <TextField
          control={form.control}
          name="code"
          kind="code"
          icon={Ticket}
          label={t("auth.invite.code")}
          placeholder={t("auth.invite.codePlaceholder")}
        />
        <EmailField
          control={form.control}
          name="email"
          hint={t("auth.invite.emailHint")}
          submitsForm
        />
      </AuthForm>
    </AuthScreen>
  );
}
