from collections.abc import Collection

from faunaday.core.enums import Module, Permission, Role


def get_permission_module(permission: Permission) -> Module:
    return Module.BOARDING if permission == Permission.REGISTER else Module(permission)


def get_default_permissions(role: Role, modules: Collection[Module] = ()) -> list[Permission]:
    """billing requires its module, because app 0.1.0 cannot edit a member who has it."""
    if role == Role.OPERATOR:
        return [Permission.CALENDAR]
    return [
        permission
        for permission in Permission
        if permission != Permission.BILLING or Module.BILLING in modules
    ]


def get_effective_permissions(
    *, role: Role, permissions: Collection[Permission], modules: Collection[Module]
) -> frozenset[Permission]:
    """Return the granted permissions whose module is on. An owner is granted all of them."""
    granted_permissions = Permission if role == Role.OWNER else permissions
    return frozenset(
        Permission(permission)
        for permission in granted_permissions
        if get_permission_module(permission) in modules
    )
