"""The numbers on the app's tab badges and icon."""

from uuid import UUID

from pydantic import Field
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.schemas import ApiModel
from komshu.models.chat import Conversation, Message
from komshu.models.offers import Offer, OfferStatus
from komshu.users.blocks import is_not_blocked

USER_ID = bindparam("user_id", type_=Message.recipient_id.type)
# Built once, because it runs for every push.
UNREAD_COUNTS_STATEMENT = select(
    select(func.count())
    .join_from(Message, Conversation)
    .where(Message.recipient_id == USER_ID, Message.read_at.is_(None))
    .where(is_not_blocked(Conversation.from_user_id, viewer_id=USER_ID))
    .where(is_not_blocked(Conversation.to_user_id, viewer_id=USER_ID))
    .scalar_subquery()
    .label("unread_message_count"),
    select(func.count())
    .where(Offer.to_user_id == USER_ID, Offer.status == OfferStatus.PENDING)
    .scalar_subquery()
    .label("pending_offer_count"),
)


class UnreadCounts(ApiModel):
    unread_message_count: int = Field(description="The sum of `unreadCount` over GET /conversations.")
    pending_offer_count: int = Field(description="Received offers that wait for the caller's answer.")


async def get_unread_counts(db_session: AsyncSession, *, user_id: UUID) -> UnreadCounts:
    result = await db_session.execute(UNREAD_COUNTS_STATEMENT, {"user_id": user_id})
    return UnreadCounts.model_validate(result.one())
