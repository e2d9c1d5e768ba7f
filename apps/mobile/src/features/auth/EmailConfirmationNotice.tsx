import { resendConfirmationLink } from "@faunaday/shared/api/account";
import { canMailClients } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

/** Asks an unconfirmed owner to confirm, and tells other members why clients get no mail. */
export function EmailConfirmationNotice(): ReactNode {
  const { workspace, membership } = useActiveOrganisation();
  const isMailEnabled = useCacheSelector(canMailClients);
  const resending = useMutation({
    mutationFn: () =>
      reportOutcome(resendConfirmationLink(workspace.http), t("auth.confirmation.sent")),
  });

  if (membership.role !== "owner" || membership.isEmailConfirmed) {
    return isMailEnabled ? null : (
      <Notice
        icon={Mail}
        title={t("auth.confirmation.memberTitle")}
        message={t("auth.errors.owner_unconfirmed")}
      />
    );
  }
  return (
    <Notice
      icon={Mail}
      title={t("auth.confirmation.title")}
      message={t(`auth.confirmation.${isMailEnabled ? "message" : "blockingMessage"}`, {
        email: formatEmail(membership.email),
      })}
    >
      <Button
        label={t("auth.confirmation.resend")}
        size="small"
        isLoading={resending.isPending}
        onPress={() => resending.mutate()}
      />
    </Notice>
  );
}
