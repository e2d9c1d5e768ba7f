import {
  existingInviteeSchema,
  newInviteeSchema,
} from "@faunaday/shared/domains/identity/schemas/auth";
import { formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";

import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { PersonSummary } from "@/components/ui/PersonSummary";
import { reportOutcome } from "@/stores/feedback";
import { SessionContext, useAuthentication, useSessionState } from "@/stores/session";

import { DisplayNameField, PasswordField } from "../AccountFields";
import { AuthForm } from "../AuthForm";
import { AuthScreen } from "../AuthScreen";
import { ForgotPasswordButton } from "../ForgotPasswordButton";
import { PrivacyPolicyButton } from "../PrivacyPolicyButton";
import { useSignOut } from "../useSignOut";
import { useJoinTeam, type VerifiedInvite } from "./useJoinTeam";

interface InviteProps {
  invite: VerifiedInvite;
}

function NewAccountForm({ invite }: InviteProps): ReactNode {
  const form = useSchemaForm(newInviteeSchema, { displayName: "", password: "" });
  const submission = useFormSubmit(form, useJoinTeam(invite));
  return (
    <AuthForm submission={submission} submitLabel={t("auth.invite.join")}>
      <Notice
        tone="accent"
        icon={Mail}
        title={t("auth.invite.newAccount")}
        message={formatEmail(invite.email)}
      />
      <DisplayNameField control={form.control} name="displayName" />
      <PasswordField control={form.control} name="password" isNew submitsForm />
    </AuthForm>
  );
}

function ExistingAccountForm({ invite }: InviteProps): ReactNode {
  const form = useSchemaForm(existingInviteeSchema, { password: "" });
  const submission = useFormSubmit(form, useJoinTeam(invite));
  return (
    <AuthForm submission={submission} submitLabel={t("auth.invite.join")}>
      <Notice
        tone="accent"
        icon={Mail}
        title={t("auth.invite.existingAccount")}
        message={formatEmail(invite.email)}
      />
      <PasswordField control={form.control} name="password" submitsForm />
      <ForgotPasswordButton email={invite.email} inviteCode={invite.code} />
    </AuthForm>
  );
}

function SignedInConfirmation({ invite }: InviteProps): ReactNode {
  const user = useSessionState((state) => state.user);
  const signOut = useSignOut();
  const joinTeam = useJoinTeam(invite);
  const acceptance = useMutation({ mutationFn: () => reportOutcome(joinTeam()) });

  if (user.email !== invite.email) {
    return (
      <>
        <Notice
          title={t("auth.invite.otherAccount", { email: formatEmail(invite.email) })}
          message={t("auth.invite.otherAccountMessage", { email: formatEmail(user.email) })}
        />
        <Button label={t("auth.signOut")} onPress={signOut} />
      </>
    );
  }
  return (
    <>
      <PersonSummary person={user} />
      <Button
        label={t("auth.invite.join")}
        isLoading={acceptance.isPending}
        onPress={acceptance.mutate}
      />
    </>
  );
}

export function JoinTeamStep({ invite }: InviteProps): ReactNode {
  const { session } = useAuthentication();
  const SignedOutForm = invite.hasAccount ? ExistingAccountForm : NewAccountForm;

  return (
    <AuthScreen
      title={t("auth.invite.joinTitle", { name: invite.organisationName })}
      subtitle={t(`auth.invite.invitedAs.${invite.role}`)}
    >
      {session ? (
        <SessionContext value={session}>
          <SignedInConfirmation invite={invite} />
        </SessionContext>
      ) : (
        <SignedOutForm invite={invite} />
      )}
      {!session && !invite.hasAccount && <PrivacyPolicyButton />}
    </AuthScreen>
  );
}
