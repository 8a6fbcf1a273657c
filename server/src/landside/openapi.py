from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from landside.api import create_http_api
from landside.auth.schemas import SessionEndEvent, SocketHandshake
from landside.flights.schemas import FlightUpdate

# No endpoint's signature names these: they travel over the socket, or are validated one by one.
# The other socket payloads are also HTTP bodies.
UNREFERENCED_MODELS: list[type[BaseModel]] = [SocketHandshake, SessionEndEvent, FlightUpdate]


def build_openapi_document() -> dict[str, Any]:
    document = create_http_api().openapi()
    _, extra_schemas = models_json_schema(
        [(model, "validation") for model in UNREFERENCED_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = extra_schemas["$defs"] | components["schemas"]
    return document
