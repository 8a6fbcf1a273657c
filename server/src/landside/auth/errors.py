from landside.errors import ApiError


class InvalidCredentialsError(ApiError):
    """The email or the password is wrong."""

    status_code = 401
    code = "invalid_credentials"


class InvalidTokenError(ApiError):
    """The token is missing, malformed or expired."""

    status_code = 401
    code = "invalid_token"


class SessionReplacedError(ApiError):
    """The driver has signed in on another device."""

    status_code = 401
    code = "session_replaced"


class SessionEndedError(ApiError):
    """The driver has logged out or reset the password."""

    status_code = 401
    code = "session_ended"


class AccountPendingError(ApiError):
    """The operator has not approved the driver. `pending` is true."""

    status_code = 403
    code = "account_pending"


class AccountSuspendedError(ApiError):
    """The operator has suspended the driver."""

    status_code = 403
    code = "account_suspended"


SESSION_ERRORS = (InvalidTokenError, SessionReplacedError, SessionEndedError, AccountSuspendedError)
