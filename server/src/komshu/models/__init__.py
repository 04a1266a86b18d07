"""The tables. Importing this package registers all of them on `Base.metadata`."""

from komshu.models import (
    chat,
    listings,
    matching,
    media,
    meetups,
    moderation,
    notifications,
    offers,
    reviews,
    users,
)

__all__ = [
    "chat",
    "listings",
    "matching",
    "media",
    "meetups",
    "moderation",
    "notifications",
    "offers",
    "reviews",
    "users",
]
