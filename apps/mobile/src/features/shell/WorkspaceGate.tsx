import { listLocations } from "@faunaday/shared/domains/identity/selectors/organisation";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { Redirect } from "expo-router";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useStore } from "zustand";

import { OverlayHost } from "@/components/ui/OverlayHost";
import { useSelectionFromCache } from "@/stores/records";
import { useSession, useSessionState } from "@/stores/session";
import { ActiveOrganisationContext } from "@/stores/workspace";

import { FirstSyncScreen } from "./FirstSyncScreen";

function ActiveOrganisationProvider({
  workspace,
  children,
}: PropsWithChildren<{ workspace: Workspace }>): ReactNode {
  const activeLocationId = useSessionState((state) => state.activeLocationId);
  const isFirstSyncComplete = useStore(
    workspace.feed.state,
    (state) => state.position?.isFirstSyncComplete,
  );
  const records = useSelectionFromCache(workspace.cache, (cache) => {
    const organisation = cache.getRecord("organisations", workspace.orgId);
    const [membership] = cache.listByField("memberships", "userId", workspace.userId);
    const locations = listLocations(cache);
    const location = locations.find(({ id }) => id === activeLocationId) ?? locations[0];
    return organisation && membership && location && { organisation, membership, location };
  });
  const activeOrganisation = records && { workspace, ...records };

  useEffect(() => workspace.startLiveUpdates(), [workspace]);

  if (!isFirstSyncComplete || !activeOrganisation) return <FirstSyncScreen workspace={workspace} />;
  return (
    <ActiveOrganisationContext value={activeOrganisation}>
      {/* Sheets render in the nearest host, so this one provides the context above. */}
      <OverlayHost>{children}</OverlayHost>
    </ActiveOrganisationContext>
  );
}

/** Renders children once the active organisation is on the device, and afresh after each switch. */
export function WorkspaceGate({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const activeOrgId = useSessionState((state) => state.activeOrgId);
  const hasNoOrganisation = useSessionState((state) => state.organisations?.length === 0);

  if (!activeOrgId) return <Redirect href={hasNoOrganisation ? "/onboarding" : "/organisations"} />;
  return (
    <ActiveOrganisationProvider key={activeOrgId} workspace={session.getWorkspace(activeOrgId)}>
      {children}
    </ActiveOrganisationProvider>
  );
}
