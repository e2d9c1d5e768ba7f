import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import type { LocationRead, MembershipRead, OrganisationRead } from "@faunaday/shared/types/api";
import { createContext, use } from "react";
import { useStore } from "zustand";

export interface ActiveOrganisation {
  workspace: Workspace;
  organisation: OrganisationRead;
  location: LocationRead;
  membership: MembershipRead;
}

export const ActiveOrganisationContext = createContext<ActiveOrganisation | undefined>(undefined);

export function useActiveOrganisation(): ActiveOrganisation {
  const activeOrganisation = use(ActiveOrganisationContext);
  if (!activeOrganisation)
    throw new Error("useActiveOrganisation requires a route in the (workspace) group");
  return activeOrganisation;
}

export function useWorkspace(): Workspace {
  return useActiveOrganisation().workspace;
}

export function useActiveLocation(): LocationRead {
  return useActiveOrganisation().location;
}

export function useIsUpdateRequired(): boolean {
  return useStore(useWorkspace().coordinator.state, (state) => state.isUpdateRequired);
}

export function useIsOffline(): boolean {
  return useStore(useWorkspace().coordinator.state, (state) => state.isOffline);
}
