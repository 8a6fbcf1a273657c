from uuid import UUID

from fastapi.encoders import jsonable_encoder
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from landside.operators.models import ApiKey, AuditRecord


def record_audit(
    session: Session, api_key: ApiKey, action: str, subject_id: UUID, **details: object
) -> None:
    session.add(
        AuditRecord(
            api_key_id=api_key.id,
            action=action,
            subject_id=subject_id,
            details={to_camel(name): jsonable_encoder(value) for name, value in details.items()},
        )
    )
