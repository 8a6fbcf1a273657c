from datetime import datetime
from typing import Any
from uuid import UUID

from landside.operators.models import AlertKind
from landside.schemas import ApiModel


class AlertResponse(ApiModel):
    id: UUID
    kind: AlertKind
    message: str
    order_id: UUID | None
    driver_id: UUID | None
    created_at: datetime
    resolved_at: datetime | None


class AuditRecordResponse(ApiModel):
    id: UUID
    api_key_id: UUID
    action: str
    subject_id: UUID
    details: dict[str, Any]
    created_at: datetime
