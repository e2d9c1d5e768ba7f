import { createSupportUrl } from "@faunaday/shared/api/support";
import { t } from "@faunaday/shared/i18n/translate";
import { useMutation } from "@tanstack/react-query";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Spinner } from "@/components/ui/Spinner";
import { reportOutcome } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

export function SupportListItem(): ReactNode {
  const { services } = useRuntime();
  const { http } = useWorkspace();
  const isOffline = useIsOffline();
  const supportUrl = useMutation({ mutationFn: () => createSupportUrl(http) });

  function openSupport(): void {
    if (!supportUrl.isPending) void reportOutcome(services.openPage(supportUrl.mutateAsync()));
  }

  return (
    <ListItem
      title={t("support.title")}
      subtitle={t(isOffline ? "common.needsConnection" : "support.description")}
      leading={<IconBadge icon={MessagesSquare} tone={isOffline ? "neutral" : "accent"} />}
      trailing={supportUrl.isPending ? <Spinner /> : undefined}
      onPress={isOffline ? undefined : openSupport}
    />
  );
}
