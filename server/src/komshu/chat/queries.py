from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from komshu.chat.access import build_read_only_reason, is_participant, select_conversations
from komshu.chat.errors import ConversationNotFoundError
from komshu.chat.schemas import ConversationPublic, MessagePublic
from komshu.core.pagination import Page, paginate
from komshu.listings.schemas import ListingSummary
from komshu.models.chat import Conversation, Message
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.users.blocks import is_not_blocked
from komshu.users.schemas import UserSummary

MESSAGE_PAGE_SIZE = 50

LastMessage = aliased(Message)


async def list_conversations(
    db_session: AsyncSession, *, user_id: UUID, page: int
) -> Page[ConversationPublic]:
    statement = (
        select_conversation_details(user_id)
        .where(is_not_blocked(User.id, viewer_id=user_id))
        .order_by(Conversation.last_message_at.desc(), Conversation.id)
    )
    rows = await db_session.execute(paginate(statement, page))
    return Page[ConversationPublic].from_items([build_conversation(row) for row in rows])


async def get_conversation(
    db_session: AsyncSession, *, conversation_id: UUID, user_id: UUID
) -> ConversationPublic:
    result = await db_session.execute(
        select_conversation_details(user_id).where(Conversation.id == conversation_id)
    )
    row = result.first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    return build_conversation(row)


def select_conversation_details(user_id: UUID) -> Select[*tuple[Any, ...]]:
    in_conversation = Message.conversation_id == Conversation.id
    is_unread = and_(in_conversation, Message.read_at.is_(None))
    unread_count = select(func.count()).where(is_unread, Message.recipient_id == user_id)
    counterpart_read_sequence = select(func.min(Message.sequence) - 1).where(
        is_unread, Message.recipient_id == User.id
    )
    removed_sequences = select(Message.sequence).where(in_conversation, Message.is_removed)
    return (
        select_conversations(user_id)
        .join(
            LastMessage,
            and_(
                LastMessage.conversation_id == Conversation.id,
                LastMessage.sequence == Conversation.last_sequence,
            ),
        )
        .add_columns(
            Listing,
            User,
            LastMessage,
            Offer.status.label("offer_status"),
            unread_count.scalar_subquery().label("unread_count"),
            build_read_only_reason(user_id).label("read_only_reason"),
            func.coalesce(counterpart_read_sequence.scalar_subquery(), Conversation.last_sequence).label(
                "counterpart_read_sequence"
            ),
            func.array(removed_sequences.scalar_subquery()).label("removed_sequences"),
        )
    )


def build_conversation(row: Row[*tuple[Any, ...]]) -> ConversationPublic:
    conversation, listing, counterpart, last_message, *_ = row
    return ConversationPublic(
        id=conversation.id,
        offer_id=conversation.offer_id,
        offer_status=row.offer_status,
        listing=ListingSummary.model_validate(listing),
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
    is_readable = exists().where(Conversation.id == conversation_id, is_participant(user_id))
    if not await db_session.scalar(select(is_readable)):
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
