"""A card gateway for development and tests, which serves docs/card-gateway.md over HTTP."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Form, Header, HTTPException, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader

from dev.settings import DEFAULTS
from landside.payouts.card_gateway import (
    GatewayCard,
    GatewayCardSetup,
    GatewayOutcome,
    GatewayStatus,
)
from landside.schemas import ApiModel

API_KEY = DEFAULTS["card_gateway_api_key"]
# The last four digits of a card choose what happens to its payouts. Any other card is paid.
DECLINED_LAST_FOUR = "0002"
TIMEOUT_LAST_FOUR = "0003"
DELAYED_LAST_FOUR = "0004"

templates = Environment(loader=FileSystemLoader(Path(__file__).parent), autoescape=True)


class SetupRequest(ApiModel):
    return_url: str


class TransferRequest(ApiModel):
    card_token: str
    amount_cents: int
    currency: str


@dataclass
class FakeSetup:
    return_url: str
    card: GatewayCard | None = None


@dataclass
class FakeCardGateway:
    setups: dict[UUID, FakeSetup] = field(default_factory=dict)
    # The cents that reached a card, by payout id.
    transfers: dict[UUID, int] = field(default_factory=dict)

    def get_setup(self, setup_id: UUID) -> FakeSetup:
        if setup_id not in self.setups:
            raise HTTPException(404, f"setup_id={setup_id} does not exist")
        return self.setups[setup_id]


def build_card(last_four: str) -> GatewayCard:
    return GatewayCard(token=f"fake-card-{last_four}", last_four=last_four)


async def check_api_key(authorization: Annotated[str, Header()] = "") -> None:
    if authorization != f"Bearer {API_KEY}":
        raise HTTPException(401, "Authorization header has no valid API key")


def create_api_router(gateway: FakeCardGateway) -> APIRouter:
    router = APIRouter(dependencies=[Depends(check_api_key)])

    @router.get("/card-setups/{setup_id}")
    async def get_card_setup(setup_id: UUID, request: Request) -> GatewayCardSetup:
        form_url = request.url.replace(path=f"{request.url.path}/form")
        card = gateway.get_setup(setup_id).card
        return GatewayCardSetup.model_validate({"form_url": str(form_url), "card": card})

    @router.put("/card-setups/{setup_id}")
    async def put_card_setup(
        setup_id: UUID, body: SetupRequest, request: Request
    ) -> GatewayCardSetup:
        gateway.setups.setdefault(setup_id, FakeSetup(body.return_url))
        return await get_card_setup(setup_id, request)

    @router.put("/payouts/{payout_id}")
    async def put_payout(
        payout_id: UUID, body: TransferRequest, request: Request
    ) -> GatewayOutcome:
        last_four = body.card_token[-4:]
        if last_four == DECLINED_LAST_FOUR:
            reason = "The card issuer declined the payment."
            return GatewayOutcome(
                payout_id=payout_id, status=GatewayStatus.FAILED, failure_reason=reason
            )
        is_first_request = payout_id not in gateway.transfers
        gateway.transfers.setdefault(payout_id, body.amount_cents)
        if is_first_request and last_four == TIMEOUT_LAST_FOUR:
            # The body has been read, so the next message is the client's disconnect.
            await request.receive()
        is_delayed = is_first_request and last_four == DELAYED_LAST_FOUR
        status = GatewayStatus.PROCESSING if is_delayed else GatewayStatus.PAID
        return GatewayOutcome(payout_id=payout_id, status=status)

    return router


def create_form_router(gateway: FakeCardGateway) -> APIRouter:
    router = APIRouter(default_response_class=HTMLResponse)

    @router.get("/card-setups/{setup_id}/form")
    async def show_card_form(setup_id: UUID) -> str:
        return templates.get_template("card_form.html").render(setup=gateway.get_setup(setup_id))

    @router.post("/card-setups/{setup_id}/form")
    async def submit_card_form(
        setup_id: UUID, last_four: Annotated[str, Form(pattern=r"^[0-9]{4}$")]
    ) -> str:
        gateway.get_setup(setup_id).card = build_card(last_four)
        return await show_card_form(setup_id)

    return router


def create_card_gateway_app(gateway: FakeCardGateway | None = None) -> FastAPI:
    gateway = gateway or FakeCardGateway()
    app = FastAPI(openapi_url=None)
    app.include_router(create_api_router(gateway))
    app.include_router(create_form_router(gateway))
    return app
