"""The /dev page: fault switches, test logins and captured mail."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from dev.demo.builder import DEMO_PASSWORD
from dev.demo.seed import list_demo_logins
from dev.faults import FaultSwitches
from dev.mailbox import CapturedMail, CapturingMailSender
from faunaday.core.dependencies import TaskDatabase

templates = Jinja2Templates(Path(__file__).parent / "templates")


def create_console_router(mail_sender: CapturingMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("")
    def show_console(request: Request, database: TaskDatabase) -> Response:
        context = {
            "switches": request.app.state.fault_switches,
            "logins": list_demo_logins(database),
            "password": DEMO_PASSWORD,
            "messages": mail_sender.messages,
        }
        return templates.TemplateResponse(
            request,
            "console.html",
            context,
            headers={"Content-Security-Policy": "script-src 'none'"},
        )

    @router.post("/switches")
    def set_switches(request: Request, switches: Annotated[FaultSwitches, Form()]) -> Response:
        request.app.state.fault_switches = switches
        return RedirectResponse("/dev", 303)

    @router.get("/mail")
    def list_captured_mail() -> list[CapturedMail]:
        return mail_sender.messages

    return router
