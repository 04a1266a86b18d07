from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from komshu.chat.access import IS_NOT_BLOCKED, IS_PARTICIPANT, OWN_CONVERSATIONS, READ_ONLY_REASON
from komshu.chat.errors import ConversationNotFoundError
from komshu.chat.schemas import ConversationPublic, MessagePublic
from komshu.core.pagination import Page, get_page_offset, paginate_by_parameter
from komshu.core.statements import USER_ID
from komshu.listings.queries import build_approved_summary
from komshu.models.chat import Conversation, Message
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.users.schemas import UserSummary

MESSAGE_PAGE_SIZE = 50

LastMessage = aliased(Message)
IS_IN_CONVERSATION = Message.conversation_id == Conversation.id
IS_LAST_MESSAGE = and_(
    LastMessage.conversation_id == Conversation.id, LastMessage.sequence == Conversation.last_sequence
)
UNREAD_COUNT = (
    select(func.count())
    .where(IS_IN_CONVERSATION, Message.read_at.is_(None), Message.recipient_id == USER_ID)
    .scalar_subquery()
)
COUNTERPART_READ_SEQUENCE = func.coalesce(
    select(func.min(Message.sequence) - 1)
    .where(IS_IN_CONVERSATION, Message.read_at.is_(None), Message.recipient_id == User.id)
    .scalar_subquery(),
    Conversation.last_sequence,
)
REMOVED_SEQUENCES = func.array(
    select(Message.sequence).where(IS_IN_CONVERSATION, Message.is_removed).scalar_subquery()
)
# Built once, because the app fetches its list again after every message.
SELECT_DETAILS = OWN_CONVERSATIONS.join(LastMessage, IS_LAST_MESSAGE).add_columns(
    Listing,
    User,
    LastMessage,
    Offer.status.label("offer_status"),
    UNREAD_COUNT.label("unread_count"),
    READ_ONLY_REASON.label("read_only_reason"),
    COUNTERPART_READ_SEQUENCE.label("counterpart_read_sequence"),
    REMOVED_SEQUENCES.label("removed_sequences"),
)
SELECT_PAGE = paginate_by_parameter(
    SELECT_DETAILS.where(IS_NOT_BLOCKED).order_by(Conversation.last_message_at.desc(), Conversation.id)
)
SELECT_CONVERSATION = SELECT_DETAILS.where(Conversation.id == bindparam("conversation_id"))


async def list_conversations(
    db_session: AsyncSession, *, user_id: UUID, page: int
) -> Page[ConversationPublic]:
    rows = await db_session.execute(SELECT_PAGE, {"user_id": user_id, "offset": get_page_offset(page)})
    return Page[ConversationPublic].from_items([build_conversation(row) for row in rows])


async def get_conversation(
    db_session: AsyncSession, *, conversation_id: UUID, user_id: UUID
) -> ConversationPublic:
    parameters = {"user_id": user_id, "conversation_id": conversation_id}
    row = (await db_session.execute(SELECT_CONVERSATION, parameters)).first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    return build_conversation(row)


def build_conversation(row: Row[*tuple[Any, ...]]) -> ConversationPublic:
    conversation, listing, counterpart, last_message, *_ = row
    return ConversationPublic(
        id=conversation.id,
        offer_id=conversation.offer_id,
        offer_status=row.offer_status,
        listing=build_approved_summary(listing),
        participant_ids=[conversation.from_user_id, conversation.to_user_id],
        counterpart=UserSummary.model_validate(counterpart),
        last_message=MessagePublic.model_validate(last_message),
        last_message_at=conversation.last_message_at,
        last_message_preview=last_message.body,
        unread_count=row.unread_count,
        read_only_reason=row.read_only_reason,
        counterpart_read_sequence=row.counterpart_read_sequence,
        removed_sequences=row.removed_sequences,
    )


async def list_messages(
    db_session: AsyncSession,
    *,
    conversation_id: UUID,
    user_id: UUID,
    before_sequence: int | None,
    after_sequence: int | None,
) -> Page[MessagePublic]:
    is_readable = exists().where(Conversation.id == conversation_id, IS_PARTICIPANT)
    if not await db_session.scalar(select(is_readable), {"user_id": user_id}):
        raise ConversationNotFoundError(conversation_id)

    statement = select(Message).where(Message.conversation_id == conversation_id)
    if before_sequence is not None:
        statement = statement.where(Message.sequence < before_sequence)
    if after_sequence is not None:
        statement = statement.where(Message.sequence > after_sequence).order_by(Message.sequence)
    else:
        statement = statement.order_by(Message.sequence.desc())
    messages = (await db_session.scalars(statement.limit(MESSAGE_PAGE_SIZE + 1))).all()
    page_messages = sorted(messages[:MESSAGE_PAGE_SIZE], key=lambda message: message.sequence)
    return Page[MessagePublic](
        items=[MessagePublic.model_validate(message) for message in page_messages],
        has_more=len(messages) > MESSAGE_PAGE_SIZE,
    )
