from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from landside.fields import Timestamp
from landside.schemas import ApiModel, RequestModel

# Five minutes, and a margin for a recorder that stops late.
MAX_SEGMENT_SECONDS = 330


class RecordingUpload(RequestModel):
    started_at: Timestamp
    duration_sec: Annotated[int, Field(ge=0, le=MAX_SEGMENT_SECONDS)]
    file: UploadFile = Field(description="MPEG-4 audio (M4A).")


class RecordingResponse(ApiModel):
    id: UUID
    order_id: UUID
    driver_id: UUID
    started_at: datetime
    duration_sec: int
    uploaded: bool
