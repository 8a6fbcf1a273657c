from landside.clock import get_current_time
from landside.context import AppContext
from landside.periodic import PeriodicTask
from landside.recordings.models import Recording
from landside.recordings.service import RECORDING_RETENTION
from landside.storage.retention import delete_rows_and_files


def delete_expired_recordings(context: AppContext) -> None:
    is_expired = Recording.created_at <= get_current_time() - RECORDING_RETENTION
    delete_rows_and_files(context, Recording, is_expired)


PERIODIC_TASKS = [PeriodicTask(delete_expired_recordings, interval_seconds=60)]
