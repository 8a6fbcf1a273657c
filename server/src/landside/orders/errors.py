from landside.errors import ApiError


class OrderConflictError(ApiError):
    status_code = 409


class OrderTakenError(OrderConflictError):
    """Another driver has the order."""

    code = "taken"


class OrderOnHoldError(OrderConflictError):
    """The order is on hold until the operator releases it."""

    code = "order_on_hold"


class NotEnoughSeatsError(OrderConflictError):
    """The order has more passengers than the driver's vehicle has seats."""

    code = "not_enough_seats"


class ReservationOverlapError(OrderConflictError):
    """The order overlaps `conflictingOrder`, an OrderSummary that the driver holds."""

    code = "reservation_overlap"


class CancellationWindowClosedError(OrderConflictError):
    """The pick-up is less than 2 hours away, or the trip has started."""

    code = "cancellation_window_closed"


class TripInProgressError(OrderConflictError):
    """The driver already has a trip in progress."""

    code = "trip_in_progress"


class StartTooEarlyError(OrderConflictError):
    """The pick-up is more than 3 hours away."""

    code = "start_too_early"


class InvalidStageError(OrderConflictError):
    """The request does not follow from the order's status."""

    code = "invalid_stage"


class TripInterruptedError(OrderConflictError):
    """The stage is stored but not applied; `reason` is `held`, `cancelled` or `reassigned`.

    `needsSettlement` is true once the passenger has boarded, and the operator has been alerted.
    """

    code = "trip_interrupted"


class NoShowTooEarlyError(OrderConflictError):
    """The order's `noShowAvailableAt` has not passed."""

    code = "no_show_too_early"


class InvalidOrderStatusError(OrderConflictError):
    """The order's status does not allow this change."""

    code = "invalid_order_status"


class PriceLockedError(OrderConflictError):
    """A driver has taken the order at its price. Post a ledger adjustment instead."""

    code = "price_locked"
