import type { MembershipRead, Module, Permission, Role } from "../types/api";

export const ALL_PERMISSIONS: readonly Permission[] = [
  "calendar",
  "grooming",
  "boarding",
  "register",
  "clinic",
  "physio",
  "breeding",
];

export function getPermissionModule(permission: Permission): Module {
  return permission === "register" ? "boarding" : permission;
}

export function getDefaultPermissions(role: Role): Permission[] {
  return role === "operator" ? ["calendar"] : [...ALL_PERMISSIONS];
}

/** Returns the granted permissions whose module is on. An owner is granted all of them. */
export function getEffectivePermissions(
  { role, permissions }: Pick<MembershipRead, "role" | "permissions">,
  modules: readonly Module[],
): Permission[] {
  const grantedPermissions = role === "owner" ? ALL_PERMISSIONS : permissions;
  return grantedPermissions.filter((permission) =>
    modules.includes(getPermissionModule(permission)),
  );
}
