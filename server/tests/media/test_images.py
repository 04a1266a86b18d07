import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from komshu.media.errors import ImageTooLargeError, InvalidImageError, UnsupportedImageFormatError
from komshu.media.images import process_image

RED = pytest.approx((255, 0, 0), abs=8)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def open_full_image(data):
    return Image.open(BytesIO(process_image(data).full))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((3264, 2448), (1600, 1200)),
        ((1200, 1800), (1067, 1600)),
        ((640, 480), (640, 480)),
        ((5000, 1), (1600, 1)),
    ],
)
def test_long_edge_is_at_most_1600_pixels(size, expected_size):
    assert open_full_image(encode_image(Image.new("RGB", size))).size == expected_size


def test_thumbnail_has_long_edge_of_480_pixels():
    thumbnail = process_image(encode_image(Image.new("RGB", (1600, 1200)))).thumbnail

    assert Image.open(BytesIO(thumbnail)).size == (480, 360)


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [
        ("RGB", "PNG"),
        ("P", "PNG"),
        ("LA", "PNG"),
        ("1", "PNG"),
        ("RGB", "WEBP"),
        ("L", "JPEG"),
        ("RGB", "MPO"),
    ],
)
def test_supported_image_becomes_rgb_jpeg(mode, image_format):
    image = open_full_image(encode_image(Image.new(mode, (64, 48)), image_format))

    assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize(
    ("orientation", "stored_transposition"),
    [
        (2, Image.Transpose.FLIP_LEFT_RIGHT),
        (3, Image.Transpose.ROTATE_180),
        (4, Image.Transpose.FLIP_TOP_BOTTOM),
        (5, Image.Transpose.TRANSPOSE),
        (6, Image.Transpose.ROTATE_90),
        (7, Image.Transpose.TRANSVERSE),
        (8, Image.Transpose.ROTATE_270),
    ],
)
def test_image_is_rotated_upright(orientation, stored_transposition):
    upright_image = ImageOps.expand(Image.new("RGB", (32, 32), "red"), (0, 0, 96, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = open_full_image(encode_image(upright_image.transpose(stored_transposition), exif=exif))

    assert (image.size, image.getpixel((8, 8))) == ((128, 64), RED)


def test_metadata_is_removed_from_both_sizes():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    data = encode_image(
        Image.new("RGB", (64, 48)), exif=exif, comment="private", xmp=b"private", icc_profile=b"private"
    )

    processed_image = process_image(data)

    assert b"private" not in processed_image.full + processed_image.thumbnail


def test_damaged_exif_tag_does_not_prevent_rotation():
    # A big-endian directory of two entries: orientation 6, and an XResolution whose type is text.
    entries = struct.pack(">HHIH2x", 0x0112, 3, 1, 6) + struct.pack(">HHI4s", 0x011A, 2, 4, b"bad")
    exif = b"Exif\0\0MM\0*" + struct.pack(">IH", 8, 2) + entries + bytes(4)

    assert open_full_image(encode_image(Image.new("RGB", (64, 48)), exif=exif)).size == (48, 64)


def test_cmyk_keeps_its_color():
    data = encode_image(Image.new("CMYK", (16, 16), (0, 255, 255, 0)))

    assert open_full_image(data).getpixel((0, 0)) == RED


def test_transparency_becomes_white():
    data = encode_image(Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG")

    assert open_full_image(data).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_gray_is_scaled():
    data = encode_image(Image.new("I;16", (16, 16), 32768), "PNG")

    assert open_full_image(data).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "data",
    [b"", b"plain text", b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", encode_image(Image.new("P", (8, 8)), "GIF")],
    ids=["empty", "text", "heic", "gif"],
)
def test_unsupported_format_is_rejected(data):
    with pytest.raises(UnsupportedImageFormatError):
        process_image(data)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_file_is_rejected(image_format):
    data = encode_image(Image.effect_noise((256, 256), 64), image_format)

    with pytest.raises(InvalidImageError):
        process_image(data[: len(data) // 2])


@pytest.mark.parametrize("size", [(10_000, 5_001), (15_000, 15_000)])
def test_image_over_50_megapixels_is_rejected(size):
    with pytest.raises(ImageTooLargeError):
        process_image(encode_image(Image.new("1", size), "PNG"))
