import { getEffectivePermissions } from "@faunaday/shared/domains/identity/rules/permissions";
import type { Permission } from "@faunaday/shared/types/api";

import { useActiveOrganisation } from "./workspace";

/** "clinical" is clinic or physio. "manager" is met by an owner too. */
export type AccessRequirement = Permission | "clinical" | "manager" | "owner";

export type Access = Record<AccessRequirement, boolean>;

/** The member's permissions. They only hide controls; the server enforces the same rules. */
export function useAccess(): Access {
  const { organisation, membership } = useActiveOrganisation();
  const permissions = new Set(getEffectivePermissions(membership, organisation.modules));
  return {
    calendar: permissions.has("calendar"),
    grooming: permissions.has("grooming"),
    boarding: permissions.has("boarding"),
    register: permissions.has("register"),
    clinic: permissions.has("clinic"),
    physio: permissions.has("physio"),
    clinical: permissions.has("clinic") || permissions.has("physio"),
    breeding: permissions.has("breeding"),
    billing: permissions.has("billing"),
    manager: membership.role !== "operator",
    owner: membership.role === "owner",
  };
}
