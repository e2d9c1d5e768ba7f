from uuid import UUID

from fastapi import APIRouter

from faunaday.identity.locations import service
from faunaday.identity.locations.schemas import (
    HoursRules,
    LocationCreate,
    LocationHoursRead,
    LocationUpdate,
)
from faunaday.models.location import Location
from faunaday.read_schemas.location import LocationRead
from faunaday.resources.contexts import ManagerWriteContext, MemberReadContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    add_record,
    get_active_record,
    get_record,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(prefix="/locations", tags=["locations"])


@router.get("")
def list_locations(context: MemberReadContext, page: PageQuery) -> Page[LocationRead]:
    return fetch_page(context, select_active_records(context, Location), page, LocationRead)


@router.get("/{location_id}")
def get_location(location_id: UUID, context: MemberReadContext) -> LocationRead:
    return serialise_record(context, get_record(context, Location, location_id), LocationRead)


@router.post("", status_code=201)
def create_location(body: LocationCreate, context: ManagerWriteContext) -> LocationRead:
    location = add_record(context, Location(**body.model_dump()))
    return complete_write(context, location, LocationRead)


@router.patch("/{location_id}")
def update_location(
    location_id: UUID, body: LocationUpdate, context: ManagerWriteContext
) -> LocationRead:
    location = get_active_record(context, Location, location_id)
    service.update_location(context, location=location, update=body)
    return complete_write(context, location, LocationRead)


@router.delete("/{location_id}")
def delete_location(
    location_id: UUID, context: ManagerWriteContext, seen_version: SeenVersion = None
) -> LocationRead:
    location = get_deletable_record(context, Location, location_id, seen_version)
    service.delete_location(context, location=location)
    return complete_write(context, location, LocationRead)


@router.get("/{location_id}/hours-rules")
def get_hours_rules(location_id: UUID, context: MemberReadContext) -> HoursRules:
    location = get_record(context, Location, location_id)
    return serialise_record(context, {"rules": location.hours_rules}, HoursRules)


@router.put("/{location_id}/hours-rules")
def replace_hours_rules(
    location_id: UUID, body: HoursRules, context: ManagerWriteContext
) -> LocationHoursRead:
    location = get_active_record(context, Location, location_id)
    service.replace_hours_rules(context, location=location, rules=body.rules)
    return complete_write(context, location, LocationHoursRead)
