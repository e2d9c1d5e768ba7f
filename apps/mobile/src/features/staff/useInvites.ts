import { fetchInvites } from "@faunaday/shared/api/invites";
import type { InviteRead } from "@faunaday/shared/types/api";
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useRecords } from "@/stores/records";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

export function usePendingInvites(): UseQueryResult<InviteRead[]> {
  const { orgId, http } = useWorkspace();
  const isOffline = useIsOffline();
  // Invites are not synced, so the query refetches when a membership changes.
  const membershipVersions = useRecords("memberships").map(({ syncVersion }) => syncVersion);
  return useQuery({
    queryKey: ["invites", orgId, membershipVersions],
    queryFn: () => fetchInvites(http),
    placeholderData: keepPreviousData,
    enabled: !isOffline,
  });
}

export function useInvalidateInvites(): () => Promise<void> {
  const { orgId } = useWorkspace();
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ["invites", orgId] });
}
