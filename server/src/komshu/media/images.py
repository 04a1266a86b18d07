import math
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from komshu.media.errors import ImageTooLargeError, InvalidImageError, UnsupportedImageFormatError

SUPPORTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
FULL_LONG_EDGE = 1600
THUMBNAIL_LONG_EDGE = 480
JPEG_QUALITY = 80


@dataclass(frozen=True)
class ProcessedImage:
    full: bytes
    thumbnail: bytes


def process_image(data: bytes) -> ProcessedImage:
    """Re-encode an upload as upright RGB JPEGs without metadata. This blocks, so call it in a thread."""
    image = _decode_image(data)
    image.thumbnail((FULL_LONG_EDGE, FULL_LONG_EDGE))
    full = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_LONG_EDGE, THUMBNAIL_LONG_EDGE))
    return ProcessedImage(full=full, thumbnail=_encode_jpeg(image))


def _decode_image(data: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(data), formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(
                f"file has {image.width}x{image.height} pixels; expected at most {MAX_PIXEL_COUNT}"
            )
        # A large JPEG is decoded at a fraction of its size, which saves time and memory.
        scale = min(1, FULL_LONG_EDGE / max(image.size))
        image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
        ImageOps.exif_transpose(image, in_place=True)
        return _convert_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"file has too many pixels; expected at most {MAX_PIXEL_COUNT}") from error
    except UnidentifiedImageError as error:
        raise UnsupportedImageFormatError(f"file is not one of {', '.join(SUPPORTED_FORMATS)}") from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidImageError(f"file cannot be decoded: {error}") from error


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
