import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, UnidentifiedImageError

from komshu.media.errors import ImageTooLargeError, InvalidImageError, UnsupportedImageFormatError

SUPPORTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
FULL_LONG_EDGE = 1600
THUMBNAIL_LONG_EDGE = 480
JPEG_QUALITY = 80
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


def process_image(data: bytes) -> ProcessedImage:
    """Re-encode an upload as upright RGB JPEGs without metadata. This blocks, so call it in a thread."""
    image = _decode_image(data)
    full = image.resize(_limit_size(image.size, FULL_LONG_EDGE))
    thumbnail = full.resize(_limit_size(full.size, THUMBNAIL_LONG_EDGE))
    return ProcessedImage(full=_encode_jpeg(full), thumbnail=_encode_jpeg(thumbnail))


def _limit_size(size: tuple[int, int], max_long_edge: int) -> tuple[int, int]:
    width, height = size
    scale = min(1, max_long_edge / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def _decode_image(data: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(data), formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(
                f"file has {image.width}x{image.height} pixels; expected at most {MAX_PIXEL_COUNT}"
            )
        # A large JPEG is decoded at a fraction of its size, which saves time and memory.
        image.draft(None, _limit_size(image.size, FULL_LONG_EDGE))
        image.load()
        return _convert_to_rgb(_rotate_upright(image))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"file has too many pixels; expected at most {MAX_PIXEL_COUNT}") from error
    except UnidentifiedImageError as error:
        raise UnsupportedImageFormatError(f"file is not one of {', '.join(SUPPORTED_FORMATS)}") from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidImageError(f"file cannot be decoded: {error}") from error


def _rotate_upright(image: Image.Image) -> Image.Image:
    # Not ImageOps.exif_transpose, which rewrites every EXIF tag and fails on any damaged one.
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (LookupError, SyntaxError, struct.error):
        return image
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit values to 255 instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    # save() would copy the JPEG comment from `info`.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
