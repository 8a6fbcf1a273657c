from enum import StrEnum, auto


class OrderType(StrEnum):
    IMMEDIATE = auto()
    RESERVATION = auto()


class Direction(StrEnum):
    TO_AIRPORT = auto()
    FROM_AIRPORT = auto()


class OrderStatus(StrEnum):
    OPEN = auto()
    OFFERED = auto()
    ASSIGNED = auto()
    EN_ROUTE = auto()
    ARRIVED = auto()
    ON_BOARD = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class Stage(StrEnum):
    EN_ROUTE = auto()
    ARRIVED = auto()
    ON_BOARD = auto()
    COMPLETED = auto()


class HoldReason(StrEnum):
    FLIGHT_CANCELLED = auto()
    FLIGHT_DIVERTED = auto()


class CancellationReason(StrEnum):
    OPERATOR = auto()
    NO_SHOW = auto()


class InterruptionReason(StrEnum):
    HELD = auto()
    CANCELLED = auto()
    REASSIGNED = auto()


UNASSIGNED_STATUSES = (OrderStatus.OPEN, OrderStatus.OFFERED)
IN_PROGRESS_STATUSES = (OrderStatus.EN_ROUTE, OrderStatus.ARRIVED, OrderStatus.ON_BOARD)
# The orders that occupy a driver's schedule.
ACTIVE_STATUSES = (OrderStatus.ASSIGNED, *IN_PROGRESS_STATUSES)
FINAL_STATUSES = (OrderStatus.COMPLETED, OrderStatus.CANCELLED)
