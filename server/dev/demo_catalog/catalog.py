"""The items that the seed lists, the photo chooser offers and FakeVisionModel recognizes."""

import tomllib
from functools import cache, cached_property
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageChops, ImageOps, ImageStat
from pydantic import BaseModel

from dev.demo_catalog.illustrations import ILLUSTRATIONS
from komshu.models.enums import Category, Locale

ITEMS_PATH = Path(__file__).with_name("items.toml")
FINGERPRINT_SIZE = (16, 16)
# Out of 255 per channel. Resizing and re-encoding a photo changes its fingerprint by about 1.
MAX_FINGERPRINT_DIFFERENCE = 4


class DemoItem(BaseModel):
    name: str
    category: Category
    title: dict[Locale, str]
    description: dict[Locale, str]
    # None when the item's picture is in ILLUSTRATIONS.
    photo_file_name: str | None = None


class DemoCatalog:
    """Without `photo_directory`, the catalog holds only the illustrated items."""

    def __init__(self, photo_directory: Path | None = None) -> None:
        self._photo_directory = photo_directory
        self.items = {
            name: DemoItem(name=name, **fields)
            for name, fields in tomllib.loads(ITEMS_PATH.read_text(encoding="utf-8")).items()
            if photo_directory or name in ILLUSTRATIONS
        }

    def read_photo(self, name: str) -> bytes:
        """Return the JPEG of the item called `name`."""
        photo_file_name = self.items[name].photo_file_name
        if self._photo_directory and photo_file_name:
            return (self._photo_directory / photo_file_name).read_bytes()
        return _render_illustration(name)

    def find_item_by_photo(self, photo: bytes) -> DemoItem | None:
        """Return the item whose photo looks the same as `photo`, whatever its size and encoding."""
        fingerprint = _compute_fingerprint(photo)
        difference, name = min(
            (max(ImageStat.Stat(ImageChops.difference(fingerprint, item_fingerprint)).mean), name)
            for name, item_fingerprint in self._fingerprints_by_name.items()
        )
        return self.items[name] if difference <= MAX_FINGERPRINT_DIFFERENCE else None

    @cached_property
    def _fingerprints_by_name(self) -> dict[str, Image.Image]:
        return {name: _compute_fingerprint(self.read_photo(name)) for name in self.items}


@cache
def _render_illustration(name: str) -> bytes:
    return ILLUSTRATIONS[name]().encode_jpeg()


def _compute_fingerprint(photo: bytes) -> Image.Image:
    image = Image.open(BytesIO(photo))
    image.draft("RGB", (256, 256))
    return ImageOps.exif_transpose(image).convert("RGB").resize(FINGERPRINT_SIZE, Image.Resampling.BOX)
