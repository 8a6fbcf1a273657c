from landside.clock import get_current_time
from landside.context import AppContext
from landside.documents.models import DriverDocument
from landside.periodic import PeriodicTask
from landside.storage.retention import delete_rows_and_files


def delete_obsolete_documents(context: AppContext) -> None:
    """Delete replaced photos and unfinished uploads."""
    is_due = DriverDocument.deletion_due_at <= get_current_time()
    delete_rows_and_files(context, DriverDocument, is_due)


PERIODIC_TASKS = [PeriodicTask(delete_obsolete_documents, interval_seconds=60)]
