from landside.airports import service
from landside.airports.schemas import AirportCode, AirportRequest, AirportResponse
from landside.auth.dependencies import create_driver_router
from landside.context import Context
from landside.operators.dependencies import create_operator_router
from landside.schemas import Page

driver_router = create_driver_router()
operator_router = create_operator_router()


@driver_router.get("/airports")
@operator_router.get("/airports", name="list_airports_as_operator")
def list_airports(context: Context) -> Page[AirportResponse]:
    with context.begin_transaction() as session:
        airports = service.list_airports(session)
        return Page(items=[AirportResponse.model_validate(airport) for airport in airports])


@operator_router.put("/airports/{code}")
def save_airport(code: AirportCode, request: AirportRequest, context: Context) -> AirportResponse:
    """Create the airport, or replace it and all of its terminals."""
    with context.begin_transaction() as session:
        return AirportResponse.model_validate(service.save_airport(session, code, request))
