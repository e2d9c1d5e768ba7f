from sqlalchemy.orm import Session

from dev.demo.mobile_vet import create_mobile_vet
from dev.demo.physiotherapy import create_physiotherapy_centre


def create_veterinary_practices(db_session: Session) -> None:
    create_mobile_vet(db_session)
    create_physiotherapy_centre(db_session)
