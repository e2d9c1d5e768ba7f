import { t } from "@faunaday/shared/i18n/translate";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { TextButton } from "@/components/ui/TextButton";
import { UpdateNotice } from "@/features/sync-status/UpdateNotice";

export function FirstSyncScreen({ workspace }: { workspace: Workspace }): ReactNode {
  const position = useStore(workspace.feed.state, (state) => state.position);
  const { hasFailed, isUpdateRequired, hasServerError } = useStore(workspace.coordinator.state);
  const retry = useMutation({ mutationFn: () => workspace.syncWorkspace() });

  if (isUpdateRequired) {
    return (
      <Screen header={null}>
        <UpdateNotice />
      </Screen>
    );
  }

  if (hasFailed) {
    return (
      <Screen header={null}>
        <EmptyState
          artwork="bird"
          title={t(hasServerError ? "sync.serverError.title" : "sync.firstSync.offlineTitle")}
          message={t(
            hasServerError ? "sync.firstSync.serverErrorMessage" : "sync.firstSync.offlineMessage",
          )}
          action={{ label: t("common.retry"), isLoading: retry.isPending, onPress: retry.mutate }}
        >
          <TextButton
            label={t("organisations.switch")}
            onPress={() => router.push("/organisations")}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={<TabHeader title={t("sync.firstSync.title")} />}>
      <ProgressBar
        label={t("sync.firstSync.title")}
        progress={position ? position.syncVersion / position.latestSyncVersion : 0}
      />
      <SkeletonRows rowCount={5} />
    </Screen>
  );
}
