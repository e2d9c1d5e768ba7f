import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { getTargetPatch, type QueuedMutation } from "@faunaday/shared/offline/queue/mutation";
import type { CollectionName } from "@faunaday/shared/types/records";
import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { closePendingChanges } from "@/features/sync-status/pendingChangesVisibility";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { getSubjectName } from "./describeChange";

const DETAIL_ROUTES: Partial<Record<CollectionName, (id: string) => Href>> = {
  animals: (id) => `/animals/${id}`,
  clients: (id) => `/clients/${id}`,
  litters: (id) => `/litters/${id}`,
  stays: (id) => `/stays/${id}`,
  treatmentPlans: (id) => `/treatment-plans/${id}`,
};

/** A deletion or cancellation that the server rejected with record_changed. */
export function UnseenChangeCard({ mutation }: { mutation: QueuedMutation }): ReactNode {
  const { queue, coordinator } = useWorkspace();
  const { collection, id } = getTargetPatch(mutation);
  const name = useCacheSelector((cache) => getSubjectName(cache, cache.getRecord(collection, id)));
  const kind = mutation.request.method === "DELETE" ? "deletion" : "cancellation";
  const detailRoute = DETAIL_ROUTES[collection]?.(id);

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

  function openRecord(href: Href): void {
    closePendingChanges();
    router.push(href);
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
            onPress={() => openRecord(detailRoute)}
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
