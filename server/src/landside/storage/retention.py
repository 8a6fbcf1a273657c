from sqlalchemy import ColumnElement, select

from landside.context import AppContext
from landside.periodic import isolate_failure
from landside.storage.models import StoredFile

BATCH_SIZE = 2000


def delete_rows_and_files(
    context: AppContext, model: type[StoredFile], condition: ColumnElement[bool]
) -> None:
    """Delete each file before its row, so that an interrupted run leaves no file without a row."""
    with context.begin_transaction() as session:
        rows = session.scalars(select(model).where(condition).limit(BATCH_SIZE)).all()
    for row in rows:
        with isolate_failure(storage_key=row.storage_key):
            context.adapters.file_storage.delete_file(row.storage_key)
            with context.begin_transaction() as session:
                session.delete(row)
