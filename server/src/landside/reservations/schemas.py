from datetime import datetime

from pydantic import Field

from landside.orders.schemas import OrderSummary


class OpenReservation(OrderSummary):
    fits_after_dropoff_at: datetime | None = Field(
        description="For a return trip: when the driver expects to drop off at the same airport."
    )
