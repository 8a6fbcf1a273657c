from landside.context import AppContext
from landside.locations.store import delete_expired_positions
from landside.periodic import PeriodicTask


def delete_old_positions(context: AppContext) -> None:
    delete_expired_positions(context.redis)


PERIODIC_TASKS = [
    PeriodicTask(delete_old_positions, interval_seconds=15),
]
