"""What the upload and download endpoints share."""

from typing import Any

from fastapi import Response, UploadFile

from landside.errors import ApiError

MAX_FILE_BYTES = 10 * 1024 * 1024
# Leaves room for the multipart boundaries and the other form fields.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 16 * 1024


class FileTooLargeError(ApiError):
    """The file exceeds 10 MiB. For a much larger body, the response is plain text."""

    status_code = 413
    code = "payload_too_large"


def read_upload(file: UploadFile) -> bytes:
    content = file.file.read()
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"size={len(content)} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}")
    return content


def describe_download(content_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of an endpoint that returns a file."""
    schema = {"type": "string", "contentMediaType": content_type}
    return {200: {"description": "The file.", "content": {content_type: {"schema": schema}}}}


def build_download_response(content: bytes, content_type: str, file_name: str) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "X-Content-Type-Options": "nosniff",
    }
    return Response(content, media_type=content_type, headers=headers)
