import { cancelInvite, resendInvite } from "@faunaday/shared/api/invites";
import { formatEmail, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { InviteRead } from "@faunaday/shared/types/api";
import { useMutation } from "@tanstack/react-query";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Mail from "lucide-react-native/icons/mail";
import MailX from "lucide-react-native/icons/mail-x";
import Send from "lucide-react-native/icons/send";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Spinner } from "@/components/ui/Spinner";
import { useNowMs } from "@/stores/clock";
import { confirmAction, showError, showSnackbar } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

import { formatInviteExpiry, InviteCodeCard } from "./InviteCodeCard";
import { useInvalidateInvites } from "./useInvites";

export function InviteListItem({ invite }: { invite: InviteRead }): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const [openSheet, setOpenSheet] = useState<"menu" | "code">();
  const callbacks = { onSettled: useInvalidateInvites(), onError: showError };
  const resending = useMutation({
    ...callbacks,
    mutationFn: () => resendInvite(workspace.http, invite.id),
    onSuccess: () => setOpenSheet("code"),
  });
  const cancellation = useMutation({
    ...callbacks,
    mutationFn: () => cancelInvite(workspace.http, invite.id),
    onSuccess: () => showSnackbar(t("staff.invite.cancelled")),
  });
  const email = formatEmail(invite.email);
  const isExpired = Date.parse(invite.expiresAt) <= useNowMs();
  const isPending = resending.isPending || cancellation.isPending;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("staff.invite.cancelTitle"),
      message: t("staff.invite.cancelMessage", { email }),
      confirmLabel: t("staff.invite.cancel"),
      cancelLabel: t("staff.invite.keep"),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <>
      <ListItem
        title={email}
        subtitle={joinDetails(
          t(`staff.roles.${invite.role}.name`),
          t(isExpired ? "organisations.inviteExpired" : "staff.invite.expires", {
            date: formatInviteExpiry(invite, location.timezone),
          }),
        )}
        leading={
          <IconBadge
            icon={isExpired ? MailX : Mail}
            tone={isExpired ? "danger" : "warning"}
            size={44}
          />
        }
        trailing={isPending ? <Spinner size={20} /> : <Icon icon={Ellipsis} color="textMuted" />}
        onPress={isPending ? undefined : () => setOpenSheet("menu")}
      />
      <MenuSheet
        title={email}
        isOpen={openSheet === "menu"}
        onClose={() => setOpenSheet(undefined)}
        actions={[
          {
            icon: Send,
            label: t("staff.invite.resend"),
            description: isExpired ? undefined : t("staff.invite.resendHint"),
            onPress: resending.mutate,
          },
          {
            icon: X,
            label: t("staff.invite.cancel"),
            isDestructive: true,
            onPress: confirmCancellation,
          },
        ]}
      />
      <BottomSheet
        title={t("staff.invite.sentTitle")}
        isOpen={openSheet === "code"}
        onClose={() => setOpenSheet(undefined)}
      >
        {resending.data && <InviteCodeCard invite={resending.data} />}
      </BottomSheet>
    </>
  );
}
