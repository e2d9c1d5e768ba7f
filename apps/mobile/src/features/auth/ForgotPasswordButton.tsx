import { t } from "@faunaday/shared/i18n/translate";
import { saveInterruptedInvite } from "@faunaday/shared/offline/session/interruptedInvite";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { TextButton } from "@/components/ui/TextButton";
import { reportOutcome } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";

interface ForgotPasswordButtonProps {
  email: string;
  /** The invite to return to after the reset. */
  inviteCode?: string;
}

export function ForgotPasswordButton({ email, inviteCode }: ForgotPasswordButtonProps): ReactNode {
  const { services } = useRuntime();

  async function openPasswordReset(): Promise<void> {
    if (inviteCode) await reportOutcome(saveInterruptedInvite(services, email, inviteCode));
    router.push({ pathname: "/reset-password", params: { email } });
  }

  return (
    <TextButton label={t("auth.forgotPassword")} className="self-end" onPress={openPasswordReset} />
  );
}
