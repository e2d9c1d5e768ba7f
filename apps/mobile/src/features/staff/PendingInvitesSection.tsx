import { t } from "@faunaday/shared/i18n/translate";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { TextButton } from "@/components/ui/TextButton";
import { useIsOffline } from "@/stores/workspace";

import { InviteListItem } from "./InviteListItem";
import { usePendingInvites } from "./useInvites";

export function PendingInvitesSection({ hasColleagues }: { hasColleagues: boolean }): ReactNode {
  const { data: invites, error, refetch } = usePendingInvites();
  const isOffline = useIsOffline();

  if (isOffline) return <Notice tone="neutral" icon={WifiOff} title={t("staff.invite.offline")} />;
  if (error && !invites) {
    return (
      <Notice
        tone="danger"
        title={t("staff.invite.loadFailed")}
        trailing={<TextButton label={t("common.retry")} onPress={refetch} />}
      />
    );
  }
  if (!invites) return <SkeletonRows rowCount={1} />;
  if (invites.length === 0) {
    return (
      !hasColleagues && (
        <EmptyState
          artwork="dog"
          title={t("staff.empty.title")}
          message={t("staff.empty.message")}
        />
      )
    );
  }
  return (
    <Section title={t("staff.invite.pending")}>
      <ListCard>
        {invites.map((invite) => (
          <InviteListItem key={invite.id} invite={invite} />
        ))}
      </ListCard>
    </Section>
  );
}
