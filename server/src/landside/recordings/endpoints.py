from typing import Annotated
from uuid import UUID

from fastapi import Form, Response

from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.errors import InvalidFieldsError, NotFoundError, describe_errors
from landside.operators.audit import record_audit
from landside.operators.dependencies import OperatorKey, create_operator_router
from landside.orders.queries import get_order
from landside.pagination import PageQuery, fetch_page
from landside.recordings import service
from landside.recordings.models import Recording
from landside.recordings.schemas import RecordingResponse, RecordingUpload
from landside.schemas import Page
from landside.storage.transfers import (
    MAX_UPLOAD_BODY_BYTES,
    FileTooLargeError,
    build_download_response,
    describe_download,
)

driver_router = create_driver_router()
operator_router = create_operator_router()


@driver_router.put(
    "/orders/{order_id}/recordings/{recording_id}",
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    responses=describe_errors(
        NotFoundError,
        FileTooLargeError,
        InvalidFieldsError,
        service.InvalidAudioError,
        service.TooManySegmentsError,
    ),
)
def upload_recording(
    order_id: UUID,
    recording_id: UUID,
    upload: Annotated[RecordingUpload, Form(media_type="multipart/form-data")],
    context: Context,
    identity: Identity,
) -> RecordingResponse:
    """Store one audio segment of a trip that the driver started. Repeating it changes nothing."""
    recording = service.store_segment(context, identity.driver_id, order_id, recording_id, upload)
    return RecordingResponse.model_validate(recording)


@operator_router.get("/orders/{order_id}/recordings", responses=describe_errors(NotFoundError))
def list_recordings(
    order_id: UUID, context: Context, page_request: PageQuery
) -> Page[RecordingResponse]:
    """List the order's segments in playing order. Each is deleted 30 days after its upload."""
    with context.begin_transaction() as session:
        order = get_order(session, order_id)
        return fetch_page(
            session,
            service.select_readable_recordings().where(Recording.order_id == order.id),
            page_request,
            sort_by=(Recording.started_at, Recording.id),
            is_descending=False,
            build_item=RecordingResponse.model_validate,
        )


@operator_router.get(
    "/recordings/{recording_id}/file",
    response_class=Response,
    responses=describe_download(service.AUDIO_CONTENT_TYPE) | describe_errors(NotFoundError),
)
def download_recording(recording_id: UUID, context: Context, api_key: OperatorKey) -> Response:
    """Each download is written to the audit log."""
    with context.begin_transaction() as session:
        recording = service.get_readable_recording(session, recording_id)
        record_audit(session, api_key, "download_recording", recording.id)
    content = context.adapters.file_storage.read_file(recording.storage_key)
    return build_download_response(content, service.AUDIO_CONTENT_TYPE, f"{recording.id}.m4a")
