from uuid import UUID

from landside.auth.dependencies import Identity, create_driver_router
from landside.auth.passwords import HASHING_SLOT
from landside.context import Context
from landside.errors import NotFoundError, RateLimitedError, describe_errors
from landside.payouts import card_setups, methods
from landside.payouts.card_gateway import CardGatewayError
from landside.payouts.errors import (
    CardPayoutsUnavailableError,
    CardSetupExpiredError,
    CardSetupIncompleteError,
    PayoutMethodLimitError,
    PayoutMethodNotFoundError,
)
from landside.payouts.responses import build_methods_response
from landside.payouts.schemas import (
    BankAccountRequest,
    CardFormResponse,
    CardSetupResponse,
    DefaultMethodRequest,
    PasswordRequest,
    PayoutMethodResponse,
    PayoutMethodsResponse,
)

driver_router = create_driver_router()


@driver_router.get("/payout-methods")
def list_payout_methods(context: Context, identity: Identity) -> PayoutMethodsResponse:
    with context.begin_transaction() as session:
        return build_methods_response(context, session, identity.driver_id)


@driver_router.put("/payout-methods", responses=describe_errors(PayoutMethodNotFoundError))
def set_default_payout_method(
    request: DefaultMethodRequest, context: Context, identity: Identity
) -> PayoutMethodsResponse:
    with context.begin_transaction() as session:
        methods.set_default_method(context, session, identity.driver_id, request.default_method_id)
        return build_methods_response(context, session, identity.driver_id)


@driver_router.delete(
    "/payout-methods/{method_id}", responses=describe_errors(PayoutMethodNotFoundError)
)
def remove_payout_method(
    method_id: UUID, context: Context, identity: Identity
) -> PayoutMethodsResponse:
    with context.begin_transaction() as session:
        methods.remove_method(context, session, identity.driver_id, method_id)
        return build_methods_response(context, session, identity.driver_id)


@driver_router.post(
    "/bank-accounts",
    status_code=201,
    dependencies=[HASHING_SLOT],
    responses=describe_errors(RateLimitedError, PayoutMethodLimitError),
)
def add_bank_account(
    request: BankAccountRequest, context: Context, identity: Identity
) -> PayoutMethodResponse:
    """Add a payout method. A wrong password is a `validation_error` on `password`."""
    methods.confirm_password(context, identity.driver_id, request.password)
    with context.begin_transaction() as session:
        method = methods.add_bank_account(session, context.settings, identity.driver_id, request)
        return PayoutMethodResponse.model_validate(method)


@driver_router.post(
    "/card-setups",
    status_code=201,
    dependencies=[HASHING_SLOT],
    responses=describe_errors(RateLimitedError),
)
def create_card_setup(
    request: PasswordRequest, context: Context, identity: Identity
) -> CardSetupResponse:
    """Allow one card to be added in the next 30 minutes."""
    # The gateway is called from another request: a slow one must not hold the hashing slot.
    methods.confirm_password(context, identity.driver_id, request.password)
    return card_setups.create_card_setup(context, identity.driver_id)


@driver_router.post(
    "/card-setups/{setup_id}/form",
    responses=describe_errors(
        NotFoundError, CardPayoutsUnavailableError, CardSetupExpiredError, CardGatewayError
    ),
)
def create_card_form(setup_id: UUID, context: Context, identity: Identity) -> CardFormResponse:
    """Return the address of the gateway's card form."""
    return card_setups.create_card_form(context, identity.driver_id, setup_id)


@driver_router.post(
    "/card-setups/{setup_id}/complete",
    responses=describe_errors(
        NotFoundError,
        CardPayoutsUnavailableError,
        CardSetupExpiredError,
        CardSetupIncompleteError,
        PayoutMethodLimitError,
        CardGatewayError,
    ),
)
def complete_card_setup(
    setup_id: UUID, context: Context, identity: Identity
) -> PayoutMethodResponse:
    """Add the card that the driver entered in the form as a payout method."""
    method = card_setups.complete_card_setup(context, identity.driver_id, setup_id)
    return PayoutMethodResponse.model_validate(method)
