from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from landside.fields import Latitude, Longitude
from landside.schemas import ApiModel

MAX_VIA_POINT_COUNT = 5
NUMBER_PATTERN = r"-?[0-9]{1,3}(\.[0-9]{1,20})?(e-[0-9]{1,3})?"
VIA_POINT_PATTERN = ",".join([NUMBER_PATTERN] * 3)
VIA_PATTERN = f"^{VIA_POINT_PATTERN}(;{VIA_POINT_PATTERN}){{0,{MAX_VIA_POINT_COUNT - 1}}}$"


class Leg(StrEnum):
    PICKUP = auto()
    DROPOFF = auto()


class RouteQuery(ApiModel):
    leg: Leg | None = Field(None, description="The stop to drive to. Default: the next stop.")
    lat: Latitude | None = Field(None, description="The origin. Default: the pick-up.")
    lng: Longitude | None = None
    heading: Annotated[float, Field(le=360, allow_inf_nan=False)] | None = Field(
        None, description="Degrees clockwise from north at the origin. Negative means unknown."
    )
    via: Annotated[str, Field(pattern=VIA_PATTERN)] | None = Field(
        None, description="Points to pass, as `lat,lng,heading;lat,lng,heading`."
    )


class ManeuverType(StrEnum):
    DEPART = auto()
    TURN = auto()
    CONTINUE = auto()
    MERGE = auto()
    ON_RAMP = auto()
    OFF_RAMP = auto()
    FORK = auto()
    ROUNDABOUT = auto()
    EXIT_ROUNDABOUT = auto()
    ARRIVE = auto()


class TurnDirection(StrEnum):
    """In clockwise order from straight ahead, 45 degrees apart."""

    STRAIGHT = auto()
    SLIGHT_RIGHT = auto()
    RIGHT = auto()
    SHARP_RIGHT = auto()
    UTURN = auto()
    SHARP_LEFT = auto()
    LEFT = auto()
    SLIGHT_LEFT = auto()


class CongestionLevel(StrEnum):
    SLOW = auto()
    CONGESTED = auto()


class Lane(ApiModel):
    directions: list[TurnDirection]
    is_valid: bool = Field(description="Whether the maneuver can be made from this lane.")


class VoicePrompt(ApiModel):
    distance_before_meters: float = Field(description="Speak at this distance from the maneuver.")
    text: str


class Maneuver(ApiModel):
    type: ManeuverType
    modifier: TurnDirection | None = Field(
        description="At a roundabout, from entry to exit. On arrival, the side of the street."
    )
    road_name: str | None = Field(description="The road after the maneuver, or its sign.")
    instruction: str
    roundabout_exit: int | None
    is_hook_turn: bool
    lanes: list[Lane] = Field(description="The lanes of the approach, from left to right.")
    offset_meters: float = Field(description="The distance along the route to the maneuver.")
    duration_seconds: float = Field(description="The driving time to the next maneuver.")
    voice_prompts: list[VoicePrompt] = Field(description="Farthest first.")


class RouteRange(ApiModel):
    start_meters: float
    end_meters: float


class CongestionRange(RouteRange):
    level: CongestionLevel


class Directions(ApiModel):
    geometry: str = Field(description="An encoded polyline with precision 6.")
    distance_meters: float
    duration_seconds: float
    has_toll: bool
    has_live_traffic: bool = Field(description="Whether live speeds cover any part of the route.")
    maneuvers: list[Maneuver]
    tunnels: list[RouteRange]
    congestion: list[CongestionRange]


class Route(Directions):
    leg: Leg
    arrival_at: datetime
