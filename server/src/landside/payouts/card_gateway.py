"""The HTTP adapter for the operator's card gateway. docs/card-gateway.md has the contract."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated, Any, TypeVar
from uuid import UUID

import httpx2
import structlog
from pydantic import BeforeValidator, HttpUrl, StringConstraints, ValidationError

from landside.config import Settings
from landside.errors import ApiError
from landside.fields import constrain_line
from landside.schemas import ApiModel

MAX_FAILURE_REASON_LENGTH = 200

ModelT = TypeVar("ModelT", bound=ApiModel)

logger = structlog.get_logger()


class CardGatewayError(ApiError):
    """The card gateway gave no valid response. Retry later."""

    status_code = 503
    code = "card_gateway_unavailable"


class GatewayStatus(StrEnum):
    PROCESSING = auto()
    PAID = auto()
    FAILED = auto()


def normalize_failure_reason(reason: object) -> str | None:
    """Shorten the text rather than reject it, so that an odd reason cannot delay a refund."""
    if not isinstance(reason, str):
        return None
    printable = "".join(character if character.isprintable() else " " for character in reason)
    return printable.strip()[:MAX_FAILURE_REASON_LENGTH] or None


class GatewayOutcome(ApiModel):
    """The gateway's response to a payout, and the body of its callback."""

    payout_id: UUID
    status: GatewayStatus
    failure_reason: Annotated[str | None, BeforeValidator(normalize_failure_reason)] = None


class GatewayCard(ApiModel):
    token: Annotated[str, constrain_line(500)]
    last_four: Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]


class GatewayCardSetup(ApiModel):
    form_url: HttpUrl
    card: GatewayCard | None = None


@dataclass(frozen=True)
class CardGateway:
    base_url: str
    api_key: str
    timeout_seconds: float

    def create_card_setup(self, setup_id: UUID, return_url: str) -> GatewayCardSetup:
        body = {"returnUrl": return_url}
        return self.request("PUT", f"/card-setups/{setup_id}", GatewayCardSetup, body)

    def fetch_card_setup(self, setup_id: UUID) -> GatewayCardSetup:
        return self.request("GET", f"/card-setups/{setup_id}", GatewayCardSetup)

    def send_payout(self, payout_id: UUID, card_token: str, amount_cents: int) -> GatewayOutcome:
        """Safe to repeat: the gateway pays each `payout_id` once, and returns its status."""
        body = {"cardToken": card_token, "amountCents": amount_cents, "currency": "AUD"}
        outcome = self.request("PUT", f"/payouts/{payout_id}", GatewayOutcome, body)
        if outcome.payout_id != payout_id:
            raise CardGatewayError(f"expected payoutId={payout_id}, got {outcome.payout_id}")
        return outcome

    def request(
        self, method: str, path: str, model: type[ModelT], body: dict[str, Any] | None = None
    ) -> ModelT:
        try:
            response = httpx2.request(
                method,
                self.base_url.rstrip("/") + path,
                json=body,
                headers={"Authorization": f"Bearer {self.api_key}"},
                timeout=self.timeout_seconds,
                trust_env=False,
            )
            return model.model_validate_json(response.raise_for_status().content)
        except httpx2.HTTPError as error:
            reason = repr(error)
        except ValidationError:
            # Pydantic's message would quote the response, which can hold a card token.
            reason = f"response is not a {model.__name__}"
        logger.warning("card_gateway_unavailable", method=method, path=path, reason=reason)
        raise CardGatewayError(f"card gateway gave no valid response to {method} {path}")


def create_card_gateway(settings: Settings) -> CardGateway | None:
    if settings.card_gateway_url is None or settings.card_gateway_api_key is None:
        return None
    return CardGateway(
        str(settings.card_gateway_url),
        settings.card_gateway_api_key.get_secret_value(),
        settings.card_gateway_timeout_seconds,
    )
