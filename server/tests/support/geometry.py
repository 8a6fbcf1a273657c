from tests.support.factories import AIRPORT_STOP

KM_PER_DEGREE_OF_LATITUDE = 111.2


def get_position_from_airport(distance_km):
    """Return the position `distance_km` north of the pick-up of the factory's default order."""
    lat = AIRPORT_STOP["lat"] + distance_km / KM_PER_DEGREE_OF_LATITUDE
    return {"lat": lat, "lng": AIRPORT_STOP["lng"]}
