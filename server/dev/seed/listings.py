from datetime import timedelta
from itertools import cycle

from dev.seed.context import Json, SeedContext, backdate

ITEMS_BY_OWNER = {
    "deniz": [
        "tent", "bonsai", "stool", "instant-camera",
        "tablet", "orchid", "basketball", "picture-books",
    ],
    "elif": [
        "armchair", "cactus", "film-camera", "novels",
        "pendant-lamp", "teddy-bear", "canvas-sneakers",
    ],
    "mert": [
        "skateboard", "keyboard", "road-bike", "vinyl-records",
        "hand-tools", "monitor", "soccer-ball",
    ],
    "zeynep": [
        "tulips", "toy-train", "white-chair", "succulents",
        "white-sneakers", "suitcase", "stacking-rings",
    ],
    "can": [
        "twin-lens-camera", "leather-sofa", "toolbox", "running-shoes",
        "mouse", "tennis-balls", "hard-drive",
    ],
    "selin": [
        "hanging-plant", "black-chair", "bedside-table", "colorful-sneakers",
        "wooden-blocks", "jump-rope", "pocket-camera", "zebra-plant",
    ],
    "emre": [
        "curved-monitor", "computer-case", "memory-module", "network-cable",
        "zoom-lens", "black-sneakers", "tripod", "charging-cable",
    ],
    "anna": [
        "desk", "dining-chairs", "gray-sofa", "bellows-camera",
        "lion-statue", "pine-seedling", "moving-boxes", "retro-camera", "cookbooks",
    ],
}  # fmt: skip
DONATED_ITEMS = {
    "stool", "orchid", "cactus", "pendant-lamp", "teddy-bear", "soccer-ball", "tulips", "stacking-rings",
    "tennis-balls", "zebra-plant", "network-cable", "charging-cable", "moving-boxes", "dining-chairs",
}  # fmt: skip
DESIRED_CATEGORIES = {
    "armchair": ["sports", "books"],
    "keyboard": ["electronics", "collectibles"],
    "tent": ["home_garden"],
    "twin-lens-camera": ["tools", "sports"],
}
EXTRA_PHOTOS = {"succulents": ["zebra-plant"], "dining-chairs": ["white-chair", "black-chair"]}
OLDEST_LISTING_AGE = timedelta(days=30)
LISTING_INTERVAL = timedelta(hours=9)


async def seed_listings(seed: SeedContext) -> None:
    conditions = cycle(["good", "like_new", "good", "fair", "like_new", "new"])
    age = OLDEST_LISTING_AGE
    for owner_name, item_names in ITEMS_BY_OWNER.items():
        for item_name in item_names:
            overrides: Json = {
                "condition": next(conditions),
                "mode": "donation" if item_name in DONATED_ITEMS else "swap",
                "desiredCategories": DESIRED_CATEGORIES.get(item_name, []),
            }
            with backdate(age):
                await seed.create_listing(
                    owner_name, item_name, overrides, extra_photo_names=EXTRA_PHOTOS.get(item_name, [])
                )
            age -= LISTING_INTERVAL
