from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.pagination import Page, paginate
from komshu.models.offers import Offer, OfferStatus
from komshu.models.reviews import Review
from komshu.models.users import User
from komshu.offers.limits import REVIEW_PERIOD
from komshu.offers.locking import lock_offer, lock_participants
from komshu.offers.states import publish_offer_change, require_status
from komshu.reviews.errors import ReviewExistsError, ReviewPeriodEndedError
from komshu.reviews.schemas import ReviewCreate, ReviewPublic
from komshu.users.errors import UserUnavailableError
from komshu.users.schemas import UserSummary
from komshu.users.service import get_visible_user, require_no_contact_details


async def create_review(db_session: AsyncSession, *, author_id: UUID, body: ReviewCreate) -> ReviewPublic:
    """A block does not prevent a review, or blocking would be a way to avoid a bad one."""
    require_no_contact_details(body.comment, field_name="comment")
    users = await lock_participants(db_session, offer_id=body.offer_id, user_id=author_id)
    offer = await lock_offer(db_session, offer_id=body.offer_id)
    subject = users[offer.get_counterpart_id(author_id)]
    await require_reviewable(db_session, offer=offer, author_id=author_id)
    if subject.is_deleted:
        raise UserUnavailableError(f"user_id={subject.id} is deleted")

    review = Review(
        offer_id=offer.id,
        author_id=author_id,
        subject_id=subject.id,
        stars=body.stars,
        comment=body.comment or None,
    )
    db_session.add(review)
    subject.rating_sum += review.stars
    subject.rating_count += 1
    await db_session.flush()
    publish_offer_change(db_session, offer)
    return build_review(review, author=users[author_id])


async def require_reviewable(db_session: AsyncSession, *, offer: Offer, author_id: UUID) -> None:
    require_status(offer, OfferStatus.COMPLETED)
    if await db_session.scalar(
        select(Review.id).where(Review.offer_id == offer.id, Review.author_id == author_id)
    ):
        raise ReviewExistsError(f"The caller has already reviewed offer_id={offer.id}")
    if offer.completed_at and offer.completed_at + REVIEW_PERIOD < get_current_time():
        raise ReviewPeriodEndedError(f"offer_id={offer.id} was completed over {REVIEW_PERIOD.days} days ago")


async def list_reviews(
    db_session: AsyncSession, *, subject_id: UUID, viewer_id: UUID, page: int
) -> Page[ReviewPublic]:
    await get_visible_user(db_session, user_id=subject_id, viewer_id=viewer_id)
    statement = (
        select(Review, User)
        .join(User, User.id == Review.author_id)
        .where(Review.subject_id == subject_id)
        .order_by(Review.created_at.desc(), Review.id)
    )
    rows = await db_session.execute(paginate(statement, page))
    return Page[ReviewPublic].from_items([build_review(review, author=author) for review, author in rows])


def build_review(review: Review, *, author: User) -> ReviewPublic:
    return ReviewPublic(
        id=review.id,
        author=UserSummary.model_validate(author),
        stars=review.stars,
        comment=None if author.ban_reason else review.comment,
        created_at=review.created_at,
    )
