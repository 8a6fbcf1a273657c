from io import BytesIO
from uuid import uuid4

from PIL import Image

from landside.clock import get_current_time
from landside.errors import ServiceUnavailableError

AUDIO = b"\0\0\0\x18ftypM4A \0\0\0\0M4A isom"


def encode_photo(image_format="JPEG", *, size=(64, 48), mode="RGB", color="navy", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def upload_document(driver, content=None, kind="licence"):
    content = encode_photo() if content is None else content
    return driver.put(f"/me/documents/{kind}", files={"file": ("photo.jpg", content)})


def upload_recording(driver, order, recording_id=None, content=AUDIO, **fields):
    return driver.put(
        f"/orders/{order['id']}/recordings/{recording_id or uuid4()}",
        data={"startedAt": get_current_time().isoformat(), "durationSec": 120, **fields},
        files={"file": ("segment.m4a", content)},
    )


def raise_storage_outage(*_arguments):
    raise ServiceUnavailableError("file storage is unavailable")
