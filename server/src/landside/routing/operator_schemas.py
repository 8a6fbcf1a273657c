from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from landside.fields import LineText, ShortText, Timestamp
from landside.routing.models import IncidentKind
from landside.schemas import ApiModel, PointRequest, PointResponse, RequestModel

# Valhalla's default limit on the locations of one route.
MAX_PATH_POINT_COUNT = 20


class HookTurnRequest(RequestModel):
    name: ShortText
    point: PointRequest = Field(description="The centre of the intersection.")


class HookTurnResponse(ApiModel):
    id: UUID
    name: str
    point: PointResponse


class IncidentRequest(RequestModel):
    kind: IncidentKind
    description: LineText
    path: list[PointRequest] = Field(
        min_length=2,
        max_length=MAX_PATH_POINT_COUNT,
        description="Points on the road, in the affected direction of travel.",
    )
    speed_kph: Annotated[int, Field(ge=5, le=110)] | None = Field(
        None, description="Required for a slowdown, and not allowed for a closure."
    )
    expires_at: Timestamp


class IncidentResponse(ApiModel):
    id: UUID
    kind: IncidentKind
    description: str
    speed_kph: int | None
    geometry: str = Field(description="The matched road, as a polyline with precision 6.")
    road_names: str
    length_meters: int
    expires_at: datetime
