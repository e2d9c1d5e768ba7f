import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { listBlockedMutations } from "@faunaday/shared/offline/queue/blocking";
import {
  isPending,
  isUnacknowledged,
  type QueuedMutation,
} from "@faunaday/shared/offline/queue/mutation";
import {
  groupRejections,
  type RejectionGroup,
} from "@faunaday/shared/offline/queue/rejectionGroups";
import { hasUploadFailed } from "@faunaday/shared/offline/uploads/UploadQueue";
import { useMutation } from "@tanstack/react-query";
import { partition } from "es-toolkit";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { UploadCard } from "@/features/media/UploadCard";
import { describeChange } from "@/features/sync-status/describeChange";
import {
  closePendingChanges,
  openPendingChanges,
  useIsPendingChangesOpen,
} from "@/features/sync-status/pendingChangesVisibility";
import { UpdateNotice } from "@/features/sync-status/UpdateNotice";
import { useOtherOrganisations } from "@/features/sync-status/useOtherOrganisations";
import { showSnackbar } from "@/stores/feedback";
import { useUnsentUploads } from "@/stores/media";
import { useCacheSelector } from "@/stores/records";
import {
  useActiveLocation,
  useHasServerError,
  useIsOffline,
  useIsUpdateRequired,
  useWorkspace,
} from "@/stores/workspace";

import { OtherOrganisationsSection } from "./OtherOrganisationsSection";
import { RejectedChangeCard } from "./RejectedChangeCard";
import { UnseenChangeCard } from "./UnseenChangeCard";

function RejectionCard({ group }: { group: RejectionGroup }): ReactNode {
  const [mutation] = group.mutations;
  return mutation.rejection.code === "record_changed" ? (
    <UnseenChangeCard mutation={mutation} />
  ) : (
    <RejectedChangeCard group={group} />
  );
}

function PendingChangeItem({
  mutation,
  isBlocked,
}: {
  mutation: QueuedMutation;
  isBlocked: boolean;
}): ReactNode {
  const { timezone } = useActiveLocation();
  const title = useCacheSelector((cache) => describeChange(cache, mutation));
  return (
    <ListItem
      title={title}
      subtitle={isBlocked ? t("changes.blocked") : formatDateTime(mutation.editedAtMs, timezone)}
      leading={<IconBadge icon={CloudUpload} tone="warning" />}
    />
  );
}

function PendingChanges(): ReactNode {
  const workspace = useWorkspace();
  const { mutations, unreadableCount } = useStore(workspace.queue.state);
  const pendingMutations = mutations.filter(isPending);
  const blockedMutations = listBlockedMutations(mutations);
  const rejectionGroups = useCacheSelector((cache) => groupRejections(cache, mutations));
  const uploads = useUnsentUploads();
  const [failedUploads, waitingUploads] = partition(uploads, ({ upload }) =>
    hasUploadFailed(upload),
  );
  const isOffline = useIsOffline();
  const isUpdateRequired = useIsUpdateRequired();
  const hasServerError = useHasServerError();
  const otherOrganisations = useOtherOrganisations();
  const hasUnsentChanges =
    mutations.some(isUnacknowledged) ||
    uploads.length + unreadableCount + otherOrganisations.length > 0;
  const sync = useMutation({ mutationFn: () => workspace.syncWorkspace() });

  return (
    <>
      {isUpdateRequired && <UpdateNotice />}
      {hasServerError && (
        <Notice title={t("sync.serverError.title")} message={t("sync.serverError.message")} />
      )}
      {unreadableCount > 0 && (
        <Notice
          title={t("sync.unreadable.title", { count: unreadableCount })}
          message={t("sync.unreadable.message")}
        />
      )}
      {(rejectionGroups.length > 0 || failedUploads.length > 0) && (
        <Section title={t("sync.needsAttention")}>
          {rejectionGroups.map((group) => (
            <RejectionCard key={group.mutations[0].id} group={group} />
          ))}
          {failedUploads.map((entry) => (
            <UploadCard key={entry.media.id} {...entry} />
          ))}
        </Section>
      )}
      {pendingMutations.length > 0 && (
        <Section title={t("sync.waiting")}>
          <ListCard>
            {pendingMutations.map((mutation) => (
              <PendingChangeItem
                key={mutation.id}
                mutation={mutation}
                isBlocked={blockedMutations.includes(mutation)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {waitingUploads.length > 0 && (
        <Section title={t("media.waitingUploads")}>
          {waitingUploads.map((entry) => (
            <UploadCard key={entry.media.id} {...entry} />
          ))}
        </Section>
      )}
      <OtherOrganisationsSection statuses={otherOrganisations} />
      {!hasUnsentChanges && !isUpdateRequired && !hasServerError && (
        <EmptyState
          artwork="bird"
          title={t(isOffline ? "sync.empty.offlineTitle" : "sync.empty.title")}
          message={t(isOffline ? "sync.empty.offlineMessage" : "sync.empty.message")}
        />
      )}
      {(isOffline || hasServerError) && (
        <Button
          label={t("sync.sendChanges")}
          icon={RefreshCw}
          variant="secondary"
          isLoading={sync.isPending}
          onPress={sync.mutate}
        />
      )}
    </>
  );
}

/** Reports each new rejection, regardless of the active route. */
function useRejectionAnnouncement(): void {
  const { queue } = useWorkspace();
  useEffect(() => {
    let rejectedCount = queue.rejectedMutations.length;
    return queue.state.subscribe(() => {
      if (queue.rejectedMutations.length > rejectedCount && !useIsPendingChangesOpen.getState()) {
        showSnackbar(t("sync.changeRejected"), {
          label: t("sync.review"),
          onPress: openPendingChanges,
        });
      }
      rejectedCount = queue.rejectedMutations.length;
    });
  }, [queue]);
}

export function PendingChangesSheet(): ReactNode {
  useRejectionAnnouncement();
  // A sign-out or a revocation must not leave the sheet open for the next workspace.
  useEffect(() => closePendingChanges, []);
  return (
    <BottomSheet
      isOpen={useIsPendingChangesOpen()}
      title={t("sync.title")}
      onClose={closePendingChanges}
    >
      <PendingChanges />
    </BottomSheet>
  );
}
