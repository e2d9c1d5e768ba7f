"""The stay routes that can change a charge."""

from uuid import UUID

from fastapi import APIRouter

from faunaday.boarding.stays import corrections, service, transitions
from faunaday.boarding.stays.schemas import StayCorrectionCreate, StayUpdate, TransitionBody
from faunaday.read_schemas.stay import StayRead
from faunaday.resources.contexts import BoardingManagerWriteContext, BoardingWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.workflows.stays.schemas import StayReservation
from faunaday.workflows.stays.service import edit_stay, reserve_stay

router = APIRouter(prefix="/stays", tags=["stays"])


@router.post("", status_code=201)
def create_stay(body: StayReservation, context: BoardingWriteContext) -> StayRead:
    stay = reserve_stay(context, values=body)
    return complete_write(context, stay, StayRead)


@router.patch("/{stay_id}")
def update_stay(stay_id: UUID, body: StayUpdate, context: BoardingWriteContext) -> StayRead:
    with edit_stay(context, stay_id) as stay:
        service.update_stay(context, stay=stay, update=body)
    return complete_write(context, stay, StayRead)


@router.post("/{stay_id}/check-in")
def check_in_stay(stay_id: UUID, body: TransitionBody, context: BoardingWriteContext) -> StayRead:
    with edit_stay(context, stay_id) as stay:
        transitions.check_in_stay(context.db_session, stay=stay, occurred_at=body.occurred_at)
    return complete_write(context, stay, StayRead)


@router.post("/{stay_id}/check-out")
def check_out_stay(stay_id: UUID, body: TransitionBody, context: BoardingWriteContext) -> StayRead:
    with edit_stay(context, stay_id) as stay:
        transitions.check_out_stay(context.db_session, stay=stay, occurred_at=body.occurred_at)
    return complete_write(context, stay, StayRead)


@router.post("/{stay_id}/corrections")
def correct_stay(
    stay_id: UUID, body: StayCorrectionCreate, context: BoardingManagerWriteContext
) -> StayRead:
    with edit_stay(context, stay_id) as stay:
        corrections.correct_stay(context, stay=stay, values=body)
    return complete_write(context, stay, StayRead)
