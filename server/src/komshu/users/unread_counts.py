"""The numbers on the app's tab badges and icon."""

from uuid import UUID

from pydantic import Field
from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.schemas import ApiModel
from komshu.core.statements import VIEWER_ID
from komshu.models.chat import Conversation, Message
from komshu.models.offers import Offer, OfferStatus
from komshu.users.blocks import is_not_blocked


def count_unread_messages(user_id: SQLColumnExpression[UUID]) -> ScalarSelect[int]:
    return (
        select(func.count())
        .join_from(Message, Conversation)
        .where(Message.recipient_id == user_id, Message.read_at.is_(None))
        .where(is_not_blocked(Conversation.from_user_id, viewer_id=user_id))
        .where(is_not_blocked(Conversation.to_user_id, viewer_id=user_id))
        .scalar_subquery()
    )


SELECT_UNREAD_COUNTS = select(
    count_unread_messages(VIEWER_ID).label("unread_message_count"),
    select(func.count())
    .where(Offer.to_user_id == VIEWER_ID, Offer.status == OfferStatus.PENDING)
    .scalar_subquery()
    .label("pending_offer_count"),
)


class UnreadCounts(ApiModel):
    unread_message_count: int = Field(description="The sum of `unreadCount` over GET /conversations.")
    pending_offer_count: int = Field(description="Received offers that wait for the caller's answer.")


async def get_unread_counts(db_session: AsyncSession, *, user_id: UUID) -> UnreadCounts:
    result = await db_session.execute(SELECT_UNREAD_COUNTS, {"viewer_id": user_id})
    return UnreadCounts.model_validate(result.one())
