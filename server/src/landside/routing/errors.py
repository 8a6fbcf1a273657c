from landside.errors import ApiError


class UnroutableError(ApiError):
    """A point is not near a road, or no road connects the points."""

    status_code = 422
    code = "unroutable"


class RoutingUnavailableError(ApiError):
    """The routing engine is unreachable or too slow. Retry later."""

    status_code = 503
    code = "routing_unavailable"
