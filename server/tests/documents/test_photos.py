import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from landside.documents.photos import MAX_STORED_SIDE_PIXELS, InvalidImageError, normalize_photo
from tests.support.uploads import encode_photo

PHONE_FORMATS = ["JPEG", "PNG", "HEIF"]
ROTATED_CLOCKWISE = 6


def open_normalized_photo(content):
    return Image.open(BytesIO(normalize_photo(content)))


@pytest.mark.parametrize("image_format", PHONE_FORMATS)
def test_phone_format_becomes_a_jpeg(image_format):
    photo = open_normalized_photo(encode_photo(image_format))

    assert (photo.format, photo.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize("image_format", PHONE_FORMATS)
def test_gps_metadata_is_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"GPS marker"}
    content = encode_photo(image_format, exif=exif.tobytes(), xmp=b"GPS marker")
    assert b"GPS marker" in content

    assert b"GPS marker" not in normalize_photo(content)


def test_exif_orientation_is_applied_to_the_pixels():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE

    assert open_normalized_photo(encode_photo(exif=exif)).size == (48, 64)


def test_large_photo_is_scaled_down():
    photo = open_normalized_photo(encode_photo(size=(6000, 200)))

    assert photo.size == (MAX_STORED_SIDE_PIXELS, 100)


def test_transparent_pixels_become_white():
    photo = open_normalized_photo(encode_photo("PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg/>", encode_photo("GIF"), encode_photo(size=(640, 480))[:2000]],
    ids=["empty", "pdf", "svg", "gif", "truncated"],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidImageError, match="not a complete JPEG, PNG or HEIC"):
        normalize_photo(content)


def test_decompression_bomb_is_refused_by_its_pixel_count():
    content = encode_photo("PNG", size=(10_000, 10_000), mode="1", color=0)

    with pytest.raises(InvalidImageError, match="pixel_count=100000000"):
        normalize_photo(content)


@pytest.mark.parametrize("image_format", PHONE_FORMATS)
def test_corrupted_photo_is_converted_or_refused(image_format):
    generator, original = random.Random(1), encode_photo(image_format)
    for _ in range(200):
        content = bytearray(original)
        content[generator.randrange(len(content))] = generator.randrange(256)
        try:
            photo = normalize_photo(bytes(content))
        except InvalidImageError:
            continue
        assert photo.startswith(b"\xff\xd8")
