from uuid import UUID

import pytest
from fastapi import FastAPI, Request, Response
from pydantic import ValidationError

from dev.settings import load_development_settings
from landside.payouts.card_gateway import CardGateway, CardGatewayError
from tests.support.http_server import serve_app

PAYOUT_ID = UUID(int=1)
PAID_BODY = f'{{"payoutId": "{PAYOUT_ID}", "status": "paid"}}'


def send_payout(status_code, body, requests):
    """Call a server that gives one response, and append what it receives to `requests`."""
    app = FastAPI()

    @app.put("/{path:path}")
    async def respond(request: Request):
        requests.append((request.url.path, request.headers["Authorization"], await request.json()))
        return Response(body, status_code)

    with serve_app(app) as url:
        return CardGateway(f"{url}/v1/", "key", 10).send_payout(PAYOUT_ID, "token", 1850)


def test_payout_request_follows_the_contract():
    requests = []

    send_payout(200, PAID_BODY, requests)

    expected_body = {"cardToken": "token", "amountCents": 1850, "currency": "AUD"}
    assert requests == [(f"/v1/payouts/{PAYOUT_ID}", "Bearer key", expected_body)]


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (500, PAID_BODY),
        (302, PAID_BODY),
        (200, "<html>Bad gateway</html>"),
        (200, PAID_BODY.replace("paid", "unknown")),
        (200, PAID_BODY.replace(str(PAYOUT_ID), str(UUID(int=2)))),
    ],
)
def test_response_outside_the_contract_gives_no_outcome(status_code, body):
    with pytest.raises(CardGatewayError):
        send_payout(status_code, body, [])


def test_gateway_address_without_a_key_is_refused():
    with pytest.raises(ValidationError, match="CARD_GATEWAY_API_KEY is not"):
        load_development_settings(card_gateway_url="https://example.com", card_gateway_api_key=None)
