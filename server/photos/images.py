import struct
from dataclasses import dataclass
from io import BytesIO

from django.conf import settings
from PIL import ExifTags, Image

from photos.exceptions import InvalidImageError

THUMBNAIL_SIDE_PIXELS = 400
JPEG_QUALITY = 85
START_OF_SCAN_MARKER = b"\xff\xda"
# A progressive JPEG has about 10 scans, and the decoder passes over the whole image for each.
MAX_SCAN_COUNT = 100

TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class ProcessedImage:
    full: bytes
    thumbnail: bytes


def validate_jpeg(content: bytes) -> None:
    """Raises `InvalidImageError` unless `content` is a decodable JPEG within the limits."""
    pixel_limit_message = f"Image exceeds {settings.MAX_IMAGE_PIXELS} pixels."
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            if image.width * image.height > settings.MAX_IMAGE_PIXELS:
                raise InvalidImageError(pixel_limit_message)
            if content.count(START_OF_SCAN_MARKER) > MAX_SCAN_COUNT:
                raise InvalidImageError(f"Image exceeds {MAX_SCAN_COUNT} JPEG scans.")
            # Decoding at 1/8 scale reads all of the data into 1/64 of the pixels.
            image.draft(None, (1, 1))
            image.load()
    except Image.DecompressionBombError as error:
        raise InvalidImageError(pixel_limit_message) from error
    except (OSError, ValueError) as error:
        raise InvalidImageError("Request body is not a decodable JPEG.") from error


def process_jpeg(content: bytes) -> ProcessedImage:
    """Returns `content` upright in both sizes, with no metadata but its color profile."""
    with Image.open(BytesIO(content), formats=["JPEG"]) as upload:
        image = _apply_orientation(upload)
        icc_profile = image.info.get("icc_profile")
        # The encoder copies some entries of `info`, such as the comment.
        image.info.clear()
        return ProcessedImage(
            full=_encode_jpeg(image, icc_profile),
            thumbnail=_encode_jpeg(_create_thumbnail(image), icc_profile),
        )


def _apply_orientation(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose also rewrites the EXIF data, and raises if any tag is malformed.
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, struct.error):
        # The EXIF header or the orientation tag itself is malformed.
        return image
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def _create_thumbnail(image: Image.Image) -> Image.Image:
    # Image.thumbnail rounds the short side of a very narrow image to 0, which cannot be encoded.
    scale = min(1, THUMBNAIL_SIDE_PIXELS / max(image.size))
    size = [max(1, round(side * scale)) for side in image.size]
    return image.resize(size, reducing_gap=2)


def _encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()
