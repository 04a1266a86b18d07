from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from komshu.core.pagination import Page
from komshu.core.schemas import ApiModel, RequestModel
from komshu.discovery.schemas import SearchFilters
from komshu.listings.schemas import ListingCard, ListingSummary
from komshu.models.enums import Category, ListingMode
from komshu.users.schemas import AreaName, UserSummary


class FavoriteAvailability(StrEnum):
    AVAILABLE = auto()
    RESERVED = auto()
    HIDDEN = auto()
    GONE = auto()


class FavoritePublic(ApiModel):
    id: UUID = Field(description="The listing's id.")
    availability: FavoriteAvailability = Field(description="A hidden listing may come back.")
    category: Category
    listing: ListingCard | None = Field(
        description="Null unless the listing is published, so that no unapproved text or photo is shown."
    )


class MatchKind(StrEnum):
    """Who has a favorite in the pair. An owner who has none would swap for the other item's category."""

    MUTUAL_FAVORITES = auto()
    VIEWER_FAVORITE = auto()
    NEIGHBOR_FAVORITE = auto()


class MatchPublic(ApiModel):
    kind: MatchKind
    own_listing: ListingSummary
    other_listing: ListingSummary
    neighbor: UserSummary
    distance_m: int


class MatchPage(Page[MatchPublic]):
    total_count: int = Field(description="The number of matches on all pages; 0 for a page past the last.")


class SavedSearchCreate(SearchFilters, RequestModel):
    area_name: AreaName


class SavedSearchPublic(ApiModel):
    """The filters have the names of the query parameters of `GET /listings`."""

    id: UUID
    lat: float
    lng: float
    area_name: str
    radius: float = Field(description="In kilometers.")
    category: list[Category]
    mode: ListingMode | None
    q: str
    created_at: datetime
