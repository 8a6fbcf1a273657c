"""Turns an uploaded photo into an upright JPEG with no metadata."""

from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from landside.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF")
# Above a 64-megapixel camera's output. Decoding takes up to 4 bytes a pixel.
MAX_PIXEL_COUNT = 70_000_000
MAX_STORED_SIDE_PIXELS = 3000
JPEG_QUALITY = 88
PHOTO_CONTENT_TYPE = "image/jpeg"
# What Pillow's and libheif's decoders raise for a malformed file.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)

register_heif_opener()
# Pillow's own limit only warns until twice its value. MAX_PIXEL_COUNT takes its place.
Image.MAX_IMAGE_PIXELS = None


class InvalidImageError(ApiError):
    """The file is not a complete JPEG, PNG or HEIC image of at most 70 megapixels."""

    status_code = 422
    code = "invalid_image"


def decode_photo(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # The size comes from the header, so a decompression bomb is refused before it is decoded.
        pixel_count = image.width * image.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise InvalidImageError(
                f"pixel_count={pixel_count} exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}"
            )
        image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
        return ImageOps.exif_transpose(image).convert("RGBA")


def normalize_photo(content: bytes) -> bytes:
    try:
        photo = decode_photo(content)
    except DECODING_ERRORS:
        raise InvalidImageError("file is not a complete JPEG, PNG or HEIC image") from None
    # A new image takes only the pixels, which leaves the GPS position and all other metadata out.
    opaque_photo = Image.new("RGB", photo.size, "white")
    opaque_photo.paste(photo, mask=photo)
    output = BytesIO()
    opaque_photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
