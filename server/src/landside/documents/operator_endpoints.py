from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from landside.context import Context
from landside.documents import service
from landside.documents.models import DocumentStatus, DriverDocument
from landside.documents.photos import PHOTO_CONTENT_TYPE
from landside.documents.schemas import DocumentResponse, RejectDocumentRequest
from landside.errors import NotFoundError, describe_errors
from landside.operators.audit import record_audit
from landside.operators.dependencies import OperatorKey, create_operator_router
from landside.pagination import PageQuery, fetch_page
from landside.schemas import Page
from landside.storage.transfers import build_download_response, describe_download

operator_router = create_operator_router()


@operator_router.get("/documents")
def list_documents(
    context: Context,
    page_request: PageQuery,
    status: DocumentStatus | None = None,
    driver_id: Annotated[UUID | None, Query(alias="driverId")] = None,
) -> Page[DocumentResponse]:
    """List current photos, oldest first. `status=pending` is the review queue."""
    statement = service.select_current_documents()
    if status:
        statement = statement.where(DriverDocument.status == status)
    if driver_id:
        statement = statement.where(DriverDocument.driver_id == driver_id)
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            statement,
            page_request,
            sort_by=(DriverDocument.uploaded_at, DriverDocument.id),
            is_descending=False,
            build_item=service.build_document_response,
        )


@operator_router.get(
    "/documents/{document_id}/file",
    response_class=Response,
    responses=describe_download(PHOTO_CONTENT_TYPE) | describe_errors(NotFoundError),
)
def download_document(document_id: UUID, context: Context, api_key: OperatorKey) -> Response:
    with context.begin_transaction() as session:
        document = service.get_current_document(session, document_id)
        record_audit(session, api_key, "download_document", document.id)
    content = context.adapters.file_storage.read_file(document.storage_key)
    return build_download_response(content, PHOTO_CONTENT_TYPE, f"{document.id}.jpg")


@operator_router.post("/documents/{document_id}/approve", responses=describe_errors(NotFoundError))
def approve_document(document_id: UUID, context: Context, api_key: OperatorKey) -> DocumentResponse:
    """A photo that the driver has since replaced is not found."""
    with context.begin_transaction() as session:
        record_audit(session, api_key, "approve_document", document_id)
        return service.review_document(session, document_id, DocumentStatus.APPROVED, None)


@operator_router.post("/documents/{document_id}/reject", responses=describe_errors(NotFoundError))
def reject_document(
    document_id: UUID, request: RejectDocumentRequest, context: Context, api_key: OperatorKey
) -> DocumentResponse:
    with context.begin_transaction() as session:
        record_audit(session, api_key, "reject_document", document_id, reason=request.reason)
        return service.review_document(
            session, document_id, DocumentStatus.REJECTED, request.reason
        )
