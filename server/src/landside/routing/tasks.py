from landside.context import AppContext
from landside.periodic import PeriodicTask
from landside.routing.incidents import select_active_incidents
from landside.routing.map_matching import match_incident
from landside.routing.observations import update_observed_speeds
from landside.routing.traffic_extract import replace_live_speeds

# The worker for this queue runs beside Valhalla, with write access to its traffic extract.
TRAFFIC_QUEUE = "traffic"


def update_live_traffic(context: AppContext) -> None:
    """Write the lowest of each edge's observed speed and its incidents' speeds."""
    extract_path = context.settings.traffic_extract_path
    if extract_path is None:
        raise RuntimeError(f"a worker for queue={TRAFFIC_QUEUE} requires TRAFFIC_EXTRACT_PATH")
    with context.begin_transaction() as session:
        incidents = session.scalars(select_active_incidents()).all()

    speeds = update_observed_speeds(context)
    for incident in incidents:
        for edge_id, speed in match_incident(context.routing_engine, incident).items():
            speeds[edge_id] = min(speed, speeds.get(edge_id, speed))
    replace_live_speeds(extract_path, speeds)


PERIODIC_TASKS = [PeriodicTask(update_live_traffic, interval_seconds=30, queue=TRAFFIC_QUEUE)]
