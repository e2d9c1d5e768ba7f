from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import UnauthorisedError
from faunaday.core.tokens import decode_access_token
from faunaday.models.membership import Membership
from faunaday.models.user import User


def check_account_not_deleted(
    db_session: Session, settings: Settings, *, access_token: str
) -> None:
    """Reject with account_deleted, on which a device erases its data. access_token may be expired.

    A missing user alone gives account_not_found, because a restored backup may predate the account.
    Only a deletion leaves memberships without their user.
    """
    try:
        user_id = decode_access_token(access_token, settings, allow_expired=True).user_id
    except UnauthorisedError:
        return
    if db_session.get(User, user_id) is not None:
        return
    if db_session.scalar(select(exists().where(Membership.user_id == user_id))):
        raise UnauthorisedError("account_deleted", f"user_id={user_id} has been deleted")
    raise UnauthorisedError("account_not_found", f"user_id={user_id} does not exist")
