from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from faunaday.billing.documents.pdf import build_receipt, build_statement
from faunaday.billing.documents.takings import build_takings_sheets
from faunaday.core.access_rules import BILLING_ACCESS, BILLING_MANAGER_ACCESS
from faunaday.core.fields import LocalDate
from faunaday.infrastructure.documents.responses import (
    FileFormat,
    create_download_response,
    describe_download,
)
from faunaday.infrastructure.documents.spreadsheet import render_spreadsheet
from faunaday.models.client import Client
from faunaday.models.payment import Payment
from faunaday.resources.contexts import open_read_context
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.records import get_record
from faunaday.resources.task_runners import TaskContext

router = APIRouter(tags=["billing"], default_response_class=Response)


@router.get("/clients/{client_id}/statement", responses=describe_download(FileFormat.PDF))
async def download_statement(client_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(_build_statement_response, client_id)


@router.get("/payments/{payment_id}/receipt", responses=describe_download(FileFormat.PDF))
async def download_receipt(payment_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(_build_receipt_response, payment_id)


@router.get("/takings", responses=describe_download(FileFormat.XLSX))
async def download_takings(
    heavy_work: HeavyWork,
    first_date: Annotated[LocalDate, Query(alias="from")],
    last_date: Annotated[LocalDate, Query(alias="to")],
    location_id: Annotated[UUID | None, Query(alias="locationId")] = None,
) -> Response:
    return await heavy_work.run_task(_build_takings_response, first_date, last_date, location_id)


def _build_statement_response(task: TaskContext, client_id: UUID) -> Response:
    with open_read_context(task.database, task.caller, BILLING_ACCESS) as context:
        client = get_record(context, Client, client_id)
        document = build_statement(context, client)
        file_stem = f"Statement {client.full_name}"
    return create_download_response(
        document.render_pdf(), file_stem=file_stem, file_format=FileFormat.PDF
    )


def _build_receipt_response(task: TaskContext, payment_id: UUID) -> Response:
    with open_read_context(task.database, task.caller, BILLING_ACCESS) as context:
        document = build_receipt(context, get_record(context, Payment, payment_id))
    return create_download_response(
        document.render_pdf(), file_stem="Receipt", file_format=FileFormat.PDF
    )


def _build_takings_response(
    task: TaskContext, first_date: date, last_date: date, location_id: UUID | None
) -> Response:
    with open_read_context(task.database, task.caller, BILLING_MANAGER_ACCESS) as context:
        sheets = build_takings_sheets(
            context, first_date=first_date, last_date=last_date, location_id=location_id
        )
    return create_download_response(
        render_spreadsheet(sheets),
        file_stem=f"Takings {first_date} to {last_date}",
        file_format=FileFormat.XLSX,
    )
