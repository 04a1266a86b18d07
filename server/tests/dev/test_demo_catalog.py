from pathlib import Path

import pytest
from PIL import Image

from dev.demo_catalog.catalog import DemoCatalog
from dev.demo_catalog.illustrations import ILLUSTRATIONS
from komshu.core.contact_detection import find_contact_detail
from komshu.media.images import process_image
from komshu.models.enums import Category, Locale

ALL_ITEMS = DemoCatalog(Path("unused")).items.values()


def test_every_category_has_an_item():
    assert {item.category for item in ALL_ITEMS} == set(Category)


def test_exactly_the_items_without_photo_are_illustrated():
    assert {item.name for item in ALL_ITEMS if item.photo_file_name is None} == set(ILLUSTRATIONS)


@pytest.mark.parametrize("locale", Locale)
def test_no_item_has_contact_details(locale):
    texts = [f"{item.title[locale]}\n{item.description[locale]}" for item in ALL_ITEMS]

    assert [text for text in texts if find_contact_detail(text)] == []


def test_reencoded_photo_is_recognized():
    catalog = DemoCatalog()

    item = catalog.find_item_by_photo(process_image(catalog.read_photo("book")).thumbnail)

    assert item.name == "book"


def test_other_photo_is_not_recognized(tmp_path):
    photo_path = tmp_path / "photo.jpg"
    Image.new("RGB", (64, 48), "green").save(photo_path)

    assert DemoCatalog().find_item_by_photo(photo_path.read_bytes()) is None
