from collections.abc import Iterable

from faunaday.core.enums import Module
from faunaday.models.organisation import BusinessType

_MODULE_BY_BUSINESS_TYPE = {
    BusinessType.GROOMING: Module.GROOMING,
    BusinessType.BOARDING: Module.BOARDING,
    BusinessType.BREEDER: Module.BREEDING,
    BusinessType.CLINIC: Module.CLINIC,
    BusinessType.PHYSIO: Module.PHYSIO,
    BusinessType.FREELANCE_VET: Module.CLINIC,
}


def normalise_modules(modules: Iterable[Module]) -> list[Module]:
    """Remove duplicates, sort, and add the calendar, which every organisation has."""
    enabled_modules = {Module.CALENDAR, *modules}
    return [module for module in Module if module in enabled_modules]


def get_default_modules(business_types: Iterable[BusinessType]) -> list[Module]:
    return normalise_modules(
        _MODULE_BY_BUSINESS_TYPE[business_type] for business_type in business_types
    )
