from fastapi import APIRouter, Request

from faunaday.core.dependencies import AppSettings
from faunaday.core.errors import ServiceUnavailableError
from faunaday.core.schemas import ApiModel
from faunaday.infrastructure.monitoring.write_probe import WriteProbe

router = APIRouter(tags=["monitoring"])


class ServerHealth(ApiModel):
    status: str
    minimum_app_version: str


@router.get("/health")
async def check_health(request: Request, settings: AppSettings) -> ServerHealth:
    """Fails within five seconds if the database or the data directory cannot be written."""
    write_probe: WriteProbe = request.app.state.write_probe
    if not await write_probe.can_write(settings.data_directory):
        raise ServiceUnavailableError("writes_unavailable", "A test write failed or timed out")
    return ServerHealth(status="ok", minimum_app_version=settings.minimum_app_version)
