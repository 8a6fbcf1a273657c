from typing import Annotated

from pydantic import AwareDatetime, Field

from landside.schemas import ApiModel, RequestModel

MAX_LOCATION_BATCH_SIZE = 200

# Redis cannot index a latitude beyond 85 degrees.
DeviceLatitude = Annotated[float, Field(ge=-85, le=85)]
DeviceLongitude = Annotated[float, Field(ge=-180, le=180)]


class LocationReport(ApiModel):
    """One GPS fix. Phones report an unknown heading or speed as a negative number."""

    lat: DeviceLatitude
    lng: DeviceLongitude
    at: AwareDatetime
    heading: Annotated[float | None, Field(allow_inf_nan=False)] = None
    speed_mps: Annotated[float | None, Field(allow_inf_nan=False)] = None
    accuracy_meters: Annotated[float | None, Field(allow_inf_nan=False)] = None


class LocationsRequest(RequestModel):
    locations: Annotated[list[LocationReport], Field(max_length=MAX_LOCATION_BATCH_SIZE)]
