"""Who may read and write a conversation, for use inside queries."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, or_, select

from komshu.chat.schemas import ReadOnlyReason
from komshu.models.chat import Conversation
from komshu.models.enums import ListingStatus, UserStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.users.blocks import is_not_blocked

UserIdExpression = UUID | SQLColumnExpression[UUID]


def is_participant(user_id: UserIdExpression) -> ColumnElement[bool]:
    return or_(Conversation.from_user_id == user_id, Conversation.to_user_id == user_id)


def select_conversations(user_id: UserIdExpression) -> Select[Conversation]:
    """Select the user's conversations, joined to `Offer`, its `Listing`, and the counterpart as `User`."""
    counterpart_id = case(
        (Conversation.from_user_id == user_id, Conversation.to_user_id), else_=Conversation.from_user_id
    )
    return (
        select(Conversation)
        .join(Offer, Offer.id == Conversation.offer_id)
        .join(Listing, Listing.id == Offer.listing_id)
        .join(User, User.id == counterpart_id)
        .where(is_participant(user_id))
    )


def build_read_only_reason(user_id: UserIdExpression) -> ColumnElement[str | None]:
    """Return a column for `select_conversations`: why the user cannot write, or NULL."""
    is_unavailable = or_(User.status != UserStatus.ACTIVE, ~is_not_blocked(User.id, viewer_id=user_id))
    return case(
        (is_unavailable, ReadOnlyReason.USER_UNAVAILABLE.value),
        (Listing.status == ListingStatus.REMOVED, ReadOnlyReason.LISTING_REMOVED.value),
    )
