from datetime import datetime
from uuid import UUID

from pydantic import Field

from landside.documents.models import DocumentKind, DocumentStatus
from landside.fields import LineText
from landside.schemas import ApiModel, RequestModel


class DocumentResponse(ApiModel):
    id: UUID
    driver_id: UUID
    kind: DocumentKind
    status: DocumentStatus
    rejection_reason: str | None
    uploaded_at: datetime = Field(description="With the driver's UTC offset.")


class RejectDocumentRequest(RequestModel):
    reason: LineText = Field(description="Shown to the driver.")
