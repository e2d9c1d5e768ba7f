from uuid import uuid4

from sqlalchemy import delete

from faunaday.access.context import RequestContext
from faunaday.models.logo import Logo


def replace_logo(context: RequestContext, *, content: bytes | None) -> None:
    """Each logo has a new id, which is part of its URL, so no cache shows the previous one."""
    context.db_session.execute(delete(Logo).filter_by(org_id=context.org_id))
    context.organisation.logo_id = uuid4() if content else None
    if content:
        logo = Logo(id=context.organisation.logo_id, org_id=context.org_id, content=content)
        context.db_session.add(logo)
