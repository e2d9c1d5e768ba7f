import re
import secrets
import unicodedata

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.models.organisation import Organisation

MAX_SLUG_LENGTH = 40


def generate_booking_slug(db_session: Session, *, name: str) -> str:
    """Derive an unused URL segment from name: "Suds & Snips" gives "suds-and-snips"."""
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+", ascii_name.lower().replace("&", " and ").replace("'", ""))
    base_slug = "-".join(words)[:MAX_SLUG_LENGTH].strip("-") or "business"

    slug = base_slug
    while db_session.scalar(select(Organisation.id).where(Organisation.booking_slug == slug)):
        slug = f"{base_slug}-{secrets.token_hex(3)}"
    return slug
