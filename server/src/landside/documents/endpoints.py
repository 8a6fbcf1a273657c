import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from fastapi import Depends, UploadFile

from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.documents import service
from landside.documents.models import DocumentKind, DriverDocument
from landside.documents.photos import InvalidImageError, normalize_photo
from landside.documents.schemas import DocumentResponse
from landside.errors import InvalidFieldsError, RateLimitedError, describe_errors
from landside.schemas import Page
from landside.storage.transfers import MAX_UPLOAD_BODY_BYTES, FileTooLargeError, read_upload

driver_router = create_driver_router()

# One photo can take 300 MB to decode. Other uploads wait without holding a request thread.
photo_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")


def consume_upload_limit(context: Context, identity: Identity) -> None:
    service.UPLOAD_LIMIT.consume(context, str(identity.driver_id))


async def read_photo(file: UploadFile) -> bytes:
    return await asyncio.wrap_future(
        photo_executor.submit(lambda: normalize_photo(read_upload(file)))
    )


@driver_router.get("/me/documents")
def list_own_documents(context: Context, identity: Identity) -> Page[DocumentResponse]:
    """Return the current photo of each kind that the driver has uploaded, in one page."""
    statement = service.select_current_documents().where(
        DriverDocument.driver_id == identity.driver_id
    )
    with context.begin_transaction() as session:
        documents = session.scalars(statement.order_by(DriverDocument.kind))
        return Page(items=[service.build_document_response(document) for document in documents])


@driver_router.put(
    "/me/documents/{kind}",
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    dependencies=[Depends(consume_upload_limit)],
    responses=describe_errors(
        FileTooLargeError, InvalidFieldsError, InvalidImageError, RateLimitedError
    ),
)
def upload_document(
    kind: DocumentKind,
    photo: Annotated[bytes, Depends(read_photo)],
    context: Context,
    identity: Identity,
) -> DocumentResponse:
    """Replace the photo of this kind. It is stored as a JPEG with no metadata, pending review."""
    return service.store_document(context, identity.driver_id, kind, photo)
