import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { getTargetPatch, type QueuedMutation } from "@faunaday/shared/offline/queue/mutation";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { getChangeType, getSubjectName } from "@/features/sync-status/describeChange";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { openFromSheet } from "./navigation";

/** A deletion or cancellation that the server rejected with record_changed. */
export function UnseenChangeCard({ mutation }: { mutation: QueuedMutation }): ReactNode {
  const { queue, coordinator } = useWorkspace();
  const { collection, id } = getTargetPatch(mutation);
  const name = useCacheSelector((cache) => getSubjectName(cache, cache.getRecord(collection, id)));
  const kind = mutation.request.method === "DELETE" ? "deletion" : "cancellation";
  const detailRoute = getChangeType(mutation).getDetailRoute?.(id);

  async function keepRecord(): Promise<void> {
    if (await reportOutcome(queue.discardRejected(mutation))) void coordinator.requestSync();
  }

  async function repeatCommand(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`sync.unseenChange.${kind}.confirmTitle`),
      message: t("sync.unseenChange.confirmMessage"),
      confirmLabel: t(`sync.unseenChange.${kind}.confirm`),
      cancelLabel: t("common.back"),
      isDestructive: true,
    });
    if (isConfirmed && (await reportOutcome(queue.retryRejected(mutation))))
      void coordinator.requestSync();
  }

  return (
    <Card>
      <Text variant="title">
        {joinDetails(
          t(`sync.unseenChange.${kind}.title`, { record: t(`sync.records.${collection}`) }),
          name,
        )}
      </Text>
      <Notice title={t("sync.unseenChange.reason")}>
        {detailRoute && (
          <TextButton
            label={t("sync.unseenChange.open")}
            className="self-end"
            onPress={() => openFromSheet(detailRoute)}
          />
        )}
      </Notice>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t(`sync.unseenChange.${kind}.override`)}
          size="small"
          variant="destructive"
          className="grow"
          onPress={repeatCommand}
        />
        <Button
          label={t("sync.unseenChange.keep")}
          size="small"
          className="grow"
          onPress={keepRecord}
        />
      </View>
    </Card>
  );
}
