import { union, without } from "es-toolkit";

import type { MembershipRead, Module, Permission, Role } from "../../../types/api";

export const ALL_PERMISSIONS: readonly Permission[] = [
  "calendar",
  "grooming",
  "boarding",
  "register",
  "clinic",
  "physio",
  "breeding",
  "billing",
];

export function getPermissionModule(permission: Permission): Module {
  return permission === "register" ? "boarding" : permission;
}

/** "billing" requires its module, because app 0.1.0 cannot edit a member who has it. */
export function getDefaultPermissions(role: Role, modules: readonly Module[] = []): Permission[] {
  if (role === "operator") return ["calendar"];
  return ALL_PERMISSIONS.filter(
    (permission) => permission !== "billing" || modules.includes("billing"),
  );
}

/** A module's screens show clients and animals, which only "calendar" grants. The register does not. */
function needsCalendar(permission: Permission): boolean {
  return permission !== "register";
}

/** Grants or removes permission, so that no module is left granted without "calendar". */
export function togglePermission(
  permissions: readonly Permission[],
  permission: Permission,
): Permission[] {
  if (!permissions.includes(permission))
    return union(permissions, needsCalendar(permission) ? ["calendar", permission] : [permission]);
  return permission === "calendar"
    ? permissions.filter((other) => !needsCalendar(other))
    : without(permissions, permission);
}

/** Returns the granted permissions whose module is enabled. An owner is granted all of them. */
export function getEffectivePermissions(
  { role, permissions }: Pick<MembershipRead, "role" | "permissions">,
  modules: readonly Module[],
): Permission[] {
  const grantedPermissions = role === "owner" ? ALL_PERMISSIONS : permissions;
  return grantedPermissions.filter((permission) =>
    modules.includes(getPermissionModule(permission)),
  );
}
