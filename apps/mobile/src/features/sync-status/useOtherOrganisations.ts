import { isPending } from "@faunaday/shared/offline/queue/mutation";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { hasUploadFailed } from "@faunaday/shared/offline/uploads/UploadQueue";
import type { OrganisationRead } from "@faunaday/shared/types/api";
import { isEqual, sumBy } from "es-toolkit";
import { useSyncExternalStoreWithSelector } from "use-sync-external-store/with-selector";

import { useSession, useSessionState } from "@/stores/session";

export interface OrganisationSyncStatus {
  organisation: OrganisationRead;
  needsAttention: boolean;
  waitingCount: number;
}

function getSyncStatus(
  organisation: OrganisationRead,
  { queue, uploadQueue }: Workspace,
): OrganisationSyncStatus {
  return {
    organisation,
    needsAttention:
      queue.rejectedMutations.length > 0 ||
      queue.state.getState().unreadableCount > 0 ||
      uploadQueue.uploads.some(hasUploadFailed),
    waitingCount: queue.mutations.filter(isPending).length,
  };
}

/** The organisations other than the active one that have unsent changes on this device. */
export function useOtherOrganisations(): OrganisationSyncStatus[] {
  const session = useSession();
  const activeOrgId = useSessionState((state) => state.activeOrgId);
  const organisations = useSessionState((state) => state.organisations);
  const otherOrganisations = organisations?.filter(({ id }) => id !== activeOrgId) ?? [];
  const workspaces = otherOrganisations.map((organisation) => ({
    organisation,
    workspace: session.getWorkspace(organisation.id),
  }));

  function subscribeToWorkspaces(listener: () => void): () => void {
    const unsubscribers = workspaces.map(({ workspace }) => workspace.state.subscribe(listener));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return useSyncExternalStoreWithSelector(
    subscribeToWorkspaces,
    () => sumBy(workspaces, ({ workspace }) => workspace.state.getState().revision),
    null,
    () =>
      workspaces
        .map(({ organisation, workspace }) => getSyncStatus(organisation, workspace))
        .filter(({ needsAttention, waitingCount }) => needsAttention || waitingCount > 0),
    isEqual,
  );
}
