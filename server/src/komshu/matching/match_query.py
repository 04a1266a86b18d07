"""The SQL of matches, seen from one viewer.

Every match has at least one favorite, so the query starts from the favorites by the viewer and those of the
viewer's listings. Its cost depends on the viewer's activity, not on the number of listings nearby.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Float,
    Select,
    any_,
    exists,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from komshu.core.geo import convert_arc_to_chord_m
from komshu.core.pagination import paginate_by_parameter
from komshu.core.statements import LISTING_ID, VIEWER_ID
from komshu.discovery.filters import ORIGIN_ECEF
from komshu.discovery.schemas import MAX_RADIUS_KM
from komshu.matching.schemas import MatchKind
from komshu.models.enums import ListingMode, ListingStatus
from komshu.models.listings import Listing
from komshu.models.matching import Favorite, MatchRecord
from komshu.models.offers import Offer, OfferStatus
from komshu.users.blocks import is_not_blocked

MAX_CHORD_DISTANCE_M = convert_arc_to_chord_m(MAX_RADIUS_KM * 1000)

ViewerListing = aliased(Listing, name="own_listing")
OtherListing = aliased(Listing, name="other_listing")
ViewerFavorite = aliased(Favorite, name="viewer_favorite")
NeighborFavorite = aliased(Favorite, name="neighbor_favorite")

CHORD_DISTANCE_M = ViewerListing.position_ecef.op("<->", return_type=Float)(OtherListing.position_ecef)


def select_pairs(kind: MatchKind) -> Select[*tuple[Any, ...]]:
    """Select the pairs of listings whose owners' interest is of this `kind`."""
    has_viewer_favorite = exists().where(
        ViewerFavorite.user_id == VIEWER_ID, ViewerFavorite.listing_id == OtherListing.id
    )
    has_neighbor_favorite = exists().where(
        NeighborFavorite.user_id == OtherListing.owner_id, NeighborFavorite.listing_id == ViewerListing.id
    )
    interest_conditions: dict[MatchKind, list[ColumnElement[bool]]] = {
        MatchKind.MUTUAL_FAVORITES: [has_viewer_favorite, has_neighbor_favorite],
        MatchKind.VIEWER_FAVORITE: [
            has_viewer_favorite,
            ~has_neighbor_favorite,
            ViewerListing.category == any_(OtherListing.desired_categories),
        ],
        MatchKind.NEIGHBOR_FAVORITE: [
            has_neighbor_favorite,
            ~has_viewer_favorite,
            OtherListing.category == any_(ViewerListing.desired_categories),
        ],
    }
    return (
        select(
            literal(kind).label("kind"),
            ViewerListing.id.label("own_listing_id"),
            OtherListing.id.label("other_listing_id"),
            OtherListing.owner_id.label("neighbor_id"),
            OtherListing.position_ecef.label("position_ecef"),
        )
        .join_from(ViewerListing, OtherListing, OtherListing.owner_id != ViewerListing.owner_id)
        .where(*interest_conditions[kind], *build_eligibility_conditions())
    )


def build_eligibility_conditions() -> list[ColumnElement[bool]]:
    """Return every condition of a match but the owners' interest. A banned owner has no active listing."""
    pending_offer = exists().where(Offer.status == OfferStatus.PENDING)
    return [
        ViewerListing.owner_id == VIEWER_ID,
        ViewerListing.status == ListingStatus.ACTIVE,
        ViewerListing.mode == ListingMode.SWAP,
        OtherListing.status == ListingStatus.ACTIVE,
        OtherListing.mode == ListingMode.SWAP,
        CHORD_DISTANCE_M <= MAX_CHORD_DISTANCE_M,
        is_not_blocked(OtherListing.owner_id, viewer_id=VIEWER_ID),
        # A pending offer between the two, on either listing, replaces the match.
        ~pending_offer.where(Offer.listing_id == OtherListing.id, Offer.from_user_id == VIEWER_ID),
        ~pending_offer.where(
            Offer.listing_id == ViewerListing.id, Offer.from_user_id == OtherListing.owner_id
        ),
    ]


def select_ranked_matches() -> Select[*tuple[Any, ...]]:
    pairs = union_all(*(select_pairs(kind) for kind in MatchKind)).subquery("pairs")
    is_dismissed = exists().where(
        MatchRecord.user_id == VIEWER_ID,
        MatchRecord.own_listing_id == pairs.c.own_listing_id,
        MatchRecord.other_listing_id == pairs.c.other_listing_id,
        MatchRecord.is_dismissed,
    )
    # From the viewer's home, as on the listing's card.
    chord_distance_m = pairs.c.position_ecef.op("<->", return_type=Float)(func.cube(ORIGIN_ECEF))
    return (
        select(pairs, chord_distance_m.label("chord_distance_m"), func.count().over().label("total_count"))
        .where(~is_dismissed)
        .order_by(
            pairs.c.kind != MatchKind.MUTUAL_FAVORITES,
            "chord_distance_m",
            pairs.c.other_listing_id,
            pairs.c.own_listing_id,
        )
    )


RANKED_MATCHES = select_ranked_matches()
RANKED_MATCHES_PAGE = paginate_by_parameter(RANKED_MATCHES)
MUTUAL_MATCHES = select_pairs(MatchKind.MUTUAL_FAVORITES).where(ViewerListing.id == LISTING_ID)
