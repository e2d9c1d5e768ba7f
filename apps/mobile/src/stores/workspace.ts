import { resolveWeightUnit } from "@faunaday/shared/domains/identity/rules/countries";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import type {
  LocationRead,
  MembershipRead,
  OrganisationRead,
  WeightUnit,
} from "@faunaday/shared/types/api";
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

export function useWeightUnit(): WeightUnit {
  return resolveWeightUnit(useActiveOrganisation().organisation);
}

export function useIsUpdateRequired(): boolean {
  return useStore(useWorkspace().coordinator.state, (state) => state.isUpdateRequired);
}

export function useHasServerError(): boolean {
  return useStore(useWorkspace().coordinator.state, (state) => state.hasServerError);
}

/** Whether the last sync cycle failed, for any cause. */
export function useHasSyncFailed(): boolean {
  return useStore(useWorkspace().coordinator.state, (state) => state.hasFailed);
}

/** False after a 5xx response: the connection works, and other requests may succeed. */
export function useIsOffline(): boolean {
  return useStore(
    useWorkspace().coordinator.state,
    (state) => state.hasFailed && !state.hasServerError,
  );
}
