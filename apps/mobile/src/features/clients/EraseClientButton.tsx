import { eraseClient } from "@faunaday/shared/api/records";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { confirmAction, reportOutcome, showMessage } from "@/stores/feedback";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

/** For the owner, on a deleted client. */
export function EraseClientButton({
  client,
  ...buttonProps
}: { client: ClientRead } & Pick<ButtonProps, "size" | "className">): ReactNode {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const name = formatClientName(client);
  const erasure = useMutation({
    mutationFn: async () => {
      // The deletion may still be queued.
      await workspace.syncRecords();
      await eraseClient(workspace.http, client.id);
      await workspace.syncRecords();
    },
  });

  async function confirmErasure(): Promise<void> {
    if (isOffline) return showMessage(t("sync.offline"), t("common.needsConnection"));
    const isConfirmed = await confirmAction({
      title: t("clients.erasure.title", { name }),
      message: t("clients.erasure.message"),
      confirmLabel: t("clients.erasure.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await reportOutcome(erasure.mutateAsync(), t("clients.erasure.done"));
  }

  return (
    <Button
      variant="destructive"
      label={t("clients.erasure.action")}
      accessibilityLabel={t("clients.erasure.actionName", { name })}
      isLoading={erasure.isPending}
      onPress={confirmErasure}
      {...buttonProps}
    />
  );
}
