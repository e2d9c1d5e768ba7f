from enum import StrEnum, auto


class Role(StrEnum):
    OWNER = auto()
    MANAGER = auto()
    OPERATOR = auto()


class Module(StrEnum):
    CALENDAR = auto()
    GROOMING = auto()
    BOARDING = auto()
    CLINIC = auto()
    PHYSIO = auto()
    BREEDING = auto()
    BILLING = auto()


class Permission(StrEnum):
    """Every module name, plus `register`, which belongs to the boarding module."""

    CALENDAR = Module.CALENDAR.value
    GROOMING = Module.GROOMING.value
    BOARDING = Module.BOARDING.value
    REGISTER = auto()
    CLINIC = Module.CLINIC.value
    PHYSIO = Module.PHYSIO.value
    BREEDING = Module.BREEDING.value
    BILLING = Module.BILLING.value
