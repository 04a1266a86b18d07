from typing import Annotated, Self

from pydantic import Field, model_validator

from komshu.core.geo import Point
from komshu.core.pagination import MAX_PAGE
from komshu.core.schemas import ApiModel, Latitude, Longitude, Text
from komshu.listings.schemas import Categories, ListingCard
from komshu.models.enums import ListingMode

MAX_RADIUS_KM = 50

RadiusKm = Annotated[float, Field(gt=0, le=MAX_RADIUS_KM, allow_inf_nan=False)]
SearchQuery = Annotated[Text, Field(max_length=100)]


class SearchFilters(ApiModel):
    lat: Latitude
    lng: Longitude
    radius: RadiusKm = Field(10, description="In kilometers.")
    category: Categories = Field(default_factory=list)
    mode: ListingMode | None = None
    q: SearchQuery = ""

    @property
    def origin(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def radius_m(self) -> float:
        return self.radius * 1000


class ListSearch(SearchFilters):
    page: int = Field(1, ge=1, le=MAX_PAGE)


class MapSearch(SearchFilters):
    """`west` is greater than `east` when the viewport crosses the antimeridian."""

    north: Latitude
    south: Latitude
    east: Longitude
    west: Longitude

    @model_validator(mode="after")
    def require_ordered_latitudes(self) -> Self:
        if self.south > self.north:
            raise ValueError("south must not be greater than north")
        return self


class MapCluster(ApiModel):
    lat: float
    lng: float
    count: int


class MapResults(ApiModel):
    """Up to 300 listings come as `pins`, nearest first. More come as `clusters`, and `pins` is empty."""

    pins: list[ListingCard]
    clusters: list[MapCluster]
