from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from landside.operators.models import AlertKind, OperatorAlert


def create_alert(
    session: Session,
    kind: AlertKind,
    message: str,
    *,
    order_id: UUID | None = None,
    driver_id: UUID | None = None,
    occurrence: object = None,
) -> None:
    """Store an operator alert.

    A condition that is detected repeatedly passes an `occurrence` that identifies it, and is then
    stored once per kind, order and driver, also after the operator has resolved it.
    """
    key = None if occurrence is None else f"{kind}:{order_id}:{driver_id}:{occurrence}"
    session.execute(
        insert(OperatorAlert)
        .values(
            kind=kind,
            message=message,
            order_id=order_id,
            driver_id=driver_id,
            deduplication_key=key,
        )
        .on_conflict_do_nothing()
    )
