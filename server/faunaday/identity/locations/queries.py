from faunaday.access.context import RequestContext
from faunaday.models.location import Location
from faunaday.resources.records import select_active_records


def get_oldest_location(context: RequestContext) -> Location:
    statement = select_active_records(context, Location).order_by(Location.created_at).limit(1)
    return context.db_session.scalars(statement).one()
