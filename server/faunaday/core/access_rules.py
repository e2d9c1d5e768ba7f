from dataclasses import dataclass

from faunaday.core.enums import Permission, Role


@dataclass(frozen=True)
class AccessRule:
    """A member needs one of `roles` and, unless it is empty, one of `permissions`."""

    permissions: frozenset[Permission] = frozenset()
    roles: frozenset[Role] = frozenset(Role)

    def accepts_permissions(self, permissions: frozenset[Permission]) -> bool:
        return not self.permissions or bool(self.permissions & permissions)


MEMBER_ACCESS = AccessRule()
MANAGER_ACCESS = AccessRule(roles=frozenset({Role.OWNER, Role.MANAGER}))
OWNER_ACCESS = AccessRule(roles=frozenset({Role.OWNER}))
CALENDAR_ACCESS = AccessRule(frozenset({Permission.CALENDAR}))
CALENDAR_MANAGER_ACCESS = AccessRule(CALENDAR_ACCESS.permissions, MANAGER_ACCESS.roles)
BOARDING_ACCESS = AccessRule(frozenset({Permission.BOARDING}))
BOARDING_MANAGER_ACCESS = AccessRule(BOARDING_ACCESS.permissions, MANAGER_ACCESS.roles)
REGISTER_ACCESS = AccessRule(frozenset({Permission.REGISTER}))
CLINICAL_ACCESS = AccessRule(frozenset({Permission.CLINIC, Permission.PHYSIO}))
BREEDING_ACCESS = AccessRule(frozenset({Permission.BREEDING}))
BILLING_ACCESS = AccessRule(frozenset({Permission.BILLING}))
BILLING_MANAGER_ACCESS = AccessRule(BILLING_ACCESS.permissions, MANAGER_ACCESS.roles)
