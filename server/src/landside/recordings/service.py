from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.errors import ApiError, NotFoundError
from landside.orders.models import InterruptedTrip, Order
from landside.orders.queries import build_not_found_error
from landside.recordings.models import Recording
from landside.recordings.schemas import RecordingUpload
from landside.storage.transfers import read_upload

AUDIO_CONTENT_TYPE = "audio/mp4"
RECORDING_RETENTION = timedelta(days=30)
MAX_SEGMENT_COUNT_PER_TRIP = 500


class InvalidAudioError(ApiError):
    """The file is not MPEG-4 audio."""

    status_code = 422
    code = "invalid_audio"


class TooManySegmentsError(ApiError):
    """The trip already has 500 segments."""

    status_code = 409
    code = "too_many_segments"


def validate_audio(content: bytes) -> None:
    """An MPEG-4 file starts with the length and the name of its `ftyp` box."""
    if content[4:8] != b"ftyp":
        raise InvalidAudioError("file does not start with an MPEG-4 ftyp box")


def check_driver_started_trip(session: Session, order_id: UUID, driver_id: UUID) -> None:
    """A phone uploads late, so the trip may since have been completed or taken from the driver."""
    is_own_trip = exists().where(
        Order.id == order_id, Order.driver_id == driver_id, Order.en_route_at.is_not(None)
    )
    is_interrupted_trip = exists().where(
        InterruptedTrip.order_id == order_id, InterruptedTrip.driver_id == driver_id
    )
    if not session.scalar(select(is_own_trip | is_interrupted_trip)):
        raise build_not_found_error(order_id)


def register_segment(
    session: Session, driver_id: UUID, order_id: UUID, recording_id: UUID, upload: RecordingUpload
) -> Recording:
    """Return the segment's row, which an earlier attempt may have inserted."""
    check_driver_started_trip(session, order_id, driver_id)
    session.execute(
        insert(Recording)
        .values(
            id=recording_id,
            order_id=order_id,
            driver_id=driver_id,
            started_at=upload.started_at,
            duration_sec=upload.duration_sec,
        )
        .on_conflict_do_nothing()
    )
    is_trip_segment = (Recording.order_id == order_id) & (Recording.driver_id == driver_id)
    recording = session.scalar(
        select(Recording).where(is_trip_segment, Recording.id == recording_id)
    )
    if recording is None:
        raise NotFoundError(f"recording_id={recording_id} does not belong to this trip")
    segment_count = session.scalars(select(func.count()).where(is_trip_segment)).one()
    if segment_count > MAX_SEGMENT_COUNT_PER_TRIP:
        raise TooManySegmentsError(
            f"order_id={order_id} has MAX_SEGMENT_COUNT_PER_TRIP={MAX_SEGMENT_COUNT_PER_TRIP}"
        )
    return recording


def store_segment(
    context: AppContext,
    driver_id: UUID,
    order_id: UUID,
    recording_id: UUID,
    upload: RecordingUpload,
) -> Recording:
    """Store the segment. Audio that is already stored is never overwritten."""
    content = read_upload(upload.file)
    validate_audio(content)
    with context.begin_transaction() as session:
        recording = register_segment(session, driver_id, order_id, recording_id, upload)
    if not recording.uploaded:
        context.adapters.file_storage.write_file(recording.storage_key, content, AUDIO_CONTENT_TYPE)
        with context.begin_transaction() as session:
            session.add(recording)
            recording.uploaded = True
    return recording


def select_readable_recordings() -> Select[Recording]:
    """Exclude expired audio at once, also when an outage delays its deletion."""
    return select(Recording).where(
        Recording.uploaded, Recording.created_at > get_current_time() - RECORDING_RETENTION
    )


def get_readable_recording(session: Session, recording_id: UUID) -> Recording:
    recording = session.scalar(select_readable_recordings().where(Recording.id == recording_id))
    if recording is None:
        raise NotFoundError(f"recording_id={recording_id} does not exist")
    return recording
