"""Reads offers as one of their participants sees them."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, ScalarSelect, Select, and_, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from komshu.core.clock import get_current_time
from komshu.core.pagination import Page, paginate
from komshu.listings.queries import get_listing_summaries
from komshu.listings.schemas import ListingSummary
from komshu.models.chat import Conversation
from komshu.models.enums import ListingMode, ListingStatus, UserStatus
from komshu.models.offers import Offer, OfferItem, OfferStatus
from komshu.models.reviews import Review
from komshu.models.users import User
from komshu.offers.conditions import IS_OPEN, IS_PENDING, has_participant, is_awaiting_availability
from komshu.offers.errors import OfferNotFoundError
from komshu.offers.limits import HANDOVER_REMINDER_DELAY, OFFER_LIFETIME, REVIEW_PERIOD
from komshu.offers.schemas import OfferDirection, OfferFilters, OfferPublic
from komshu.users.blocks import is_not_blocked
from komshu.users.schemas import UserSummary
from komshu.users.service import get_user_summaries

OfferRow = Row[*tuple[Any, ...]]

CompetingOffer = aliased(Offer)
CounterOfferConversation = aliased(Conversation)

IS_COMPETING = and_(
    CompetingOffer.listing_id == Offer.listing_id,
    CompetingOffer.id != Offer.id,
    CompetingOffer.status == OfferStatus.PENDING,
    IS_PENDING,
)
HAS_NEWER_COMPETITOR = exists().where(
    IS_COMPETING, tuple_(CompetingOffer.created_at, CompetingOffer.id) > tuple_(Offer.created_at, Offer.id)
)
COMPETING_OFFER_COUNT = select(func.count(CompetingOffer.id)).where(IS_COMPETING).scalar_subquery()


async def get_participant_offer(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> Offer:
    offer = await db_session.get(Offer, offer_id)
    if offer is None or user_id not in offer.participant_ids:
        raise OfferNotFoundError(f"offer_id={offer_id} is not an offer of the caller")
    return offer


async def get_offer(db_session: AsyncSession, *, offer_id: UUID, viewer_id: UUID) -> OfferPublic:
    statement = select_offer_rows(viewer_id).where(Offer.id == offer_id)
    offers = await load_offers(db_session, statement, viewer_id=viewer_id)
    if not offers:
        raise OfferNotFoundError(f"offer_id={offer_id} is not an offer of the caller")
    return offers[0]


async def list_offers(
    db_session: AsyncSession, *, viewer_id: UUID, filters: OfferFilters, page: int
) -> Page[OfferPublic]:
    statement = select_offer_rows(viewer_id).order_by(IS_OPEN.desc(), Offer.created_at.desc(), Offer.id)
    if filters.direction is OfferDirection.RECEIVED:
        statement = statement.where(Offer.to_user_id == viewer_id)
    if filters.direction is OfferDirection.SENT:
        statement = statement.where(Offer.from_user_id == viewer_id)
    if filters.listing_id:
        statement = statement.where(Offer.listing_id == filters.listing_id)
    if filters.status:
        statement = statement.where(Offer.status == filters.status)
    if filters.is_grouped:
        statement = statement.where(~and_(Offer.to_user_id == viewer_id, HAS_NEWER_COMPETITOR))
    offers = await load_offers(db_session, paginate(statement, page), viewer_id=viewer_id)
    return Page[OfferPublic].from_items(offers)


async def list_reviewable_offers(
    db_session: AsyncSession, *, viewer_id: UUID, page: int
) -> Page[OfferPublic]:
    statement = (
        select_offer_rows(viewer_id)
        .where(is_reviewable_by(viewer_id))
        .order_by(Offer.completed_at.desc(), Offer.id)
    )
    offers = await load_offers(db_session, paginate(statement, page), viewer_id=viewer_id)
    return Page[OfferPublic].from_items(offers)


def select_own_review_stars(viewer_id: UUID) -> ScalarSelect[int]:
    stars = select(Review.stars).where(Review.offer_id == Offer.id, Review.author_id == viewer_id)
    return stars.scalar_subquery()


def is_reviewable_by(viewer_id: UUID) -> ColumnElement[bool]:
    has_deleted_participant = exists().where(
        User.id.in_([Offer.from_user_id, Offer.to_user_id]), User.status == UserStatus.DELETED
    )
    return and_(
        Offer.status == OfferStatus.COMPLETED,
        Offer.completed_at >= get_current_time() - REVIEW_PERIOD,
        select_own_review_stars(viewer_id).is_(None),
        ~has_deleted_participant,
    )


def select_offer_rows(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    may_ask_again = and_(
        Offer.from_user_id == viewer_id,
        is_awaiting_availability(),
        is_not_blocked(Offer.to_user_id, viewer_id=viewer_id),
    )
    return (
        select(
            Offer,
            Conversation.id.label("conversation_id"),
            CounterOfferConversation.id.label("counter_offer_conversation_id"),
            COMPETING_OFFER_COUNT.label("competing_offer_count"),
            may_ask_again.label("may_ask_again"),
            is_reviewable_by(viewer_id).label("can_review"),
            select_own_review_stars(viewer_id).label("own_review_stars"),
        )
        .join(Conversation, Conversation.offer_id == Offer.id)
        .outerjoin(CounterOfferConversation, CounterOfferConversation.offer_id == Offer.counter_offer_id)
        .where(has_participant(viewer_id))
    )


async def get_offered_listing_ids(
    db_session: AsyncSession, offer_ids: Sequence[UUID]
) -> defaultdict[UUID, list[UUID]]:
    items = await db_session.execute(
        select(OfferItem.offer_id, OfferItem.listing_id)
        .where(OfferItem.offer_id.in_(offer_ids))
        .order_by(OfferItem.position)
    )
    listing_ids_by_offer_id = defaultdict(list)
    for offer_id, listing_id in items:
        listing_ids_by_offer_id[offer_id].append(listing_id)
    return listing_ids_by_offer_id


async def load_offers(
    db_session: AsyncSession, statement: Select[*tuple[Any, ...]], *, viewer_id: UUID
) -> list[OfferPublic]:
    """Run a statement from `select_offer_rows`, and add the listings and users with three more queries."""
    rows = (await db_session.execute(statement)).all()
    if not rows:
        return []
    offers: list[Offer] = [row.Offer for row in rows]
    offered_ids = await get_offered_listing_ids(db_session, [offer.id for offer in offers])
    listings = await get_listing_summaries(
        db_session, (item_id for offer in offers for item_id in (offer.listing_id, *offered_ids[offer.id]))
    )
    users = await get_user_summaries(db_session, (offer.get_counterpart_id(viewer_id) for offer in offers))
    return [
        build_offer(
            row,
            listing=listings[offer.listing_id],
            offered_listings=[listings[listing_id] for listing_id in offered_ids[offer.id]],
            counterpart=users[offer.get_counterpart_id(viewer_id)],
        )
        for row, offer in zip(rows, offers, strict=True)
    ]


def build_offer(
    row: OfferRow,
    *,
    listing: ListingSummary,
    offered_listings: list[ListingSummary],
    counterpart: UserSummary,
) -> OfferPublic:
    offer: Offer = row.Offer
    is_received = counterpart.id == offer.from_user_id
    return OfferPublic(
        id=offer.id,
        conversation_id=row.conversation_id,
        listing_id=offer.listing_id,
        from_user_id=offer.from_user_id,
        to_user_id=offer.to_user_id,
        offered_listing_ids=[offered_listing.id for offered_listing in offered_listings],
        message=offer.message,
        status=offer.status,
        completed_by_from=offer.completed_by_from,
        completed_by_to=offer.completed_by_to,
        close_reason=offer.close_reason,
        created_at=offer.created_at,
        responded_at=offer.responded_at,
        expires_at=offer.created_at + OFFER_LIFETIME,
        # Not `listing.mode`, which can change after the offer has closed.
        mode=ListingMode.SWAP if offered_listings else ListingMode.DONATION,
        direction=OfferDirection.RECEIVED if is_received else OfferDirection.SENT,
        counterpart=counterpart,
        listing=listing,
        offered_listings=offered_listings,
        competing_offer_count=row.competing_offer_count if is_received else 0,
        counter_offer_conversation_id=row.counter_offer_conversation_id,
        is_handover_overdue=is_handover_overdue(offer),
        can_ask_again=bool(row.may_ask_again) and listing.status is ListingStatus.ACTIVE,
        can_review=row.can_review,
        own_review_stars=row.own_review_stars,
    )


def is_handover_overdue(offer: Offer) -> bool:
    return (
        offer.status is OfferStatus.ACCEPTED
        and offer.responded_at is not None
        and offer.responded_at + HANDOVER_REMINDER_DELAY <= get_current_time()
    )
