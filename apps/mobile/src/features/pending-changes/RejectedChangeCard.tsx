import { t } from "@faunaday/shared/i18n/translate";
import type { QueuedMutation } from "@faunaday/shared/offline/queue/mutation";
import type { ErrorResponse } from "@faunaday/shared/types/api";
import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { closePendingChanges } from "@/features/sync-status/pendingChangesVisibility";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation, useWorkspace } from "@/stores/workspace";

import { describeChange, describeRejection, getEditorRoute } from "./describeChange";
import { UnseenChangeCard } from "./UnseenChangeCard";

export function RejectedChangeCard({
  mutation,
  rejection,
}: {
  mutation: QueuedMutation;
  rejection: ErrorResponse;
}): ReactNode {
  const { cache, queue, coordinator } = useWorkspace();
  const { timezone } = useActiveLocation();
  const title = useCacheSelector(() => describeChange(cache, mutation));
  const reason = useCacheSelector(() => describeRejection(cache, rejection, timezone));
  const editorRoute = getEditorRoute(mutation);

  async function discardChange(): Promise<void> {
    const dependentChanges = queue
      .previewDiscard(mutation)
      .dependentMutations.map((dependent) => describeChange(cache, dependent));
    const isConfirmed = await confirmAction({
      title: t("sync.discard.title"),
      message: t("sync.discard.message", {
        count: dependentChanges.length,
        changes: dependentChanges.join("\n"),
      }),
      confirmLabel: t("common.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed && (await reportOutcome(queue.discardRejected(mutation))))
      void coordinator.requestSync();
  }

  async function retryChange(): Promise<void> {
    if (await reportOutcome(queue.retryRejected(mutation))) void coordinator.requestSync();
  }

  function openEditor(href: Href): void {
    closePendingChanges();
    router.push(href);
  }

  if (rejection.code === "record_changed") return <UnseenChangeCard mutation={mutation} />;
  return (
    <Card>
      <Text variant="title">{title}</Text>
      <Notice tone="danger" title={reason} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t("common.discard.confirm")}
          size="small"
          variant="secondary"
          className="grow"
          onPress={discardChange}
        />
        <Button
          label={t("common.retry")}
          size="small"
          variant="secondary"
          className="grow"
          onPress={retryChange}
        />
        {editorRoute && (
          <Button
            label={t("common.edit")}
            size="small"
            className="grow"
            onPress={() => openEditor(editorRoute)}
          />
        )}
      </View>
    </Card>
  );
}
