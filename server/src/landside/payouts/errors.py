from landside.errors import ApiError


class PayoutBelowMinimumError(ApiError):
    """`amountCents` is below `minimumCents`."""

    status_code = 422
    code = "payout_below_minimum"


class InsufficientBalanceError(ApiError):
    """`amountCents` exceeds `withdrawableCents`."""

    status_code = 422
    code = "insufficient_balance"


class FeeChangedError(ApiError):
    """The fee is now `feeCents`, which is not the one that the driver confirmed."""

    status_code = 409
    code = "fee_changed"


class PayoutMethodNotFoundError(ApiError):
    """The method does not exist, was removed, is not offered, or is another driver's."""

    status_code = 404
    code = "payout_method_not_found"


class PayoutMethodLimitError(ApiError):
    """The driver has the maximum number of payout methods."""

    status_code = 409
    code = "payout_method_limit"


class CardPayoutsUnavailableError(ApiError):
    """No card gateway is configured."""

    status_code = 409
    code = "card_payouts_unavailable"


class CardSetupIncompleteError(ApiError):
    """The driver has not submitted the gateway's card form."""

    status_code = 409
    code = "card_setup_incomplete"


class CardSetupExpiredError(ApiError):
    """The card was not added within 30 minutes of the password."""

    status_code = 409
    code = "card_setup_expired"


class PayoutInProgressError(ApiError):
    """The payout is with the bank or the gateway, which may still pay it."""

    status_code = 409
    code = "payout_in_progress"


class BankSettlementUnconfiguredError(ApiError):
    """The ABA settings are not set."""

    status_code = 409
    code = "bank_settlement_unconfigured"


class NoRequestedPayoutsError(ApiError):
    """No bank payout is waiting for a batch."""

    status_code = 409
    code = "no_requested_payouts"


class BatchClosedError(ApiError):
    """The batch has already been confirmed or rejected."""

    status_code = 409
    code = "batch_closed"
