from datetime import timedelta
from uuid import UUID

import limits
from sqlalchemy import Select, select, update
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.documents.models import DocumentKind, DocumentStatus, DriverDocument
from landside.documents.photos import PHOTO_CONTENT_TYPE
from landside.documents.schemas import DocumentResponse
from landside.drivers.queries import lock_driver
from landside.errors import NotFoundError
from landside.rate_limits import RateLimit

UNFINISHED_UPLOAD_TTL = timedelta(hours=1)

UPLOAD_LIMIT = RateLimit("document_upload", limits.parse_many("30/hour"))


def build_document_response(document: DriverDocument) -> DocumentResponse:
    response = DocumentResponse.model_validate(document)
    response.uploaded_at = document.uploaded_at.astimezone(document.driver.zone)
    return response


def select_current_documents() -> Select[DriverDocument]:
    return select(DriverDocument).where(DriverDocument.deletion_due_at.is_(None))


def get_current_document(session: Session, document_id: UUID) -> DriverDocument:
    document = session.scalar(select_current_documents().where(DriverDocument.id == document_id))
    if document is None:
        raise NotFoundError(f"document_id={document_id} does not exist or was replaced")
    return document


def store_document(
    context: AppContext, driver_id: UUID, kind: DocumentKind, photo: bytes
) -> DocumentResponse:
    """Replace the driver's current photo of `kind`, which stays current if storing fails."""
    # The row comes first, so that a crash cannot leave a file that no task deletes.
    deletion_due_at = get_current_time() + UNFINISHED_UPLOAD_TTL
    document = DriverDocument(driver_id=driver_id, kind=kind, deletion_due_at=deletion_due_at)
    with context.begin_transaction() as session:
        session.add(document)

    context.adapters.file_storage.write_file(document.storage_key, photo, PHOTO_CONTENT_TYPE)

    with context.begin_transaction() as session:
        lock_driver(session, driver_id)
        session.execute(
            update(DriverDocument)
            .filter_by(driver_id=driver_id, kind=kind, deletion_due_at=None)
            .values(deletion_due_at=get_current_time())
        )
        document = session.get_one(DriverDocument, document.id)
        document.deletion_due_at = None
        return build_document_response(document)


def review_document(
    session: Session, document_id: UUID, status: DocumentStatus, rejection_reason: str | None
) -> DocumentResponse:
    document = get_current_document(session, document_id)
    document.status = status
    document.rejection_reason = rejection_reason
    return build_document_response(document)
