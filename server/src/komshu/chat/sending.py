"""What a participant does over the socket: send a message, and mark messages as read."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.chat.access import IS_PARTICIPANT, OWN_CONVERSATIONS, READ_ONLY_REASON
from komshu.chat.errors import ConversationNotFoundError, ConversationReadOnlyError
from komshu.chat.messages import NewMessage, append_message
from komshu.chat.schemas import MessageCreate, ReadOnlyReason
from komshu.core.clock import get_current_time
from komshu.core.events import EventType, publish_event
from komshu.core.statements import USER_ID
from komshu.media.service import resolve_optional_media_url
from komshu.models.chat import Conversation, Message, MessageKind
from komshu.models.enums import MediaPurpose
from komshu.models.users import User
from komshu.notifications.service import notify_about_message
from komshu.users.errors import UserUnavailableError
from komshu.users.service import require_active

# The statements are built once, because they run for every message.
IS_REQUESTED_CONVERSATION = Conversation.id == bindparam("conversation_id")

LOCK_PARTICIPANTS = (
    select(User.id, User.status, User.ban_reason)
    .join(Conversation, User.id.in_([Conversation.from_user_id, Conversation.to_user_id]))
    .where(IS_REQUESTED_CONVERSATION, IS_PARTICIPANT)
    .order_by(User.id)
    .with_for_update(key_share=True, of=User)
)
SELECT_SEND_STATE = OWN_CONVERSATIONS.where(IS_REQUESTED_CONVERSATION).with_only_columns(
    Conversation.offer_id,
    READ_ONLY_REASON,
    select(Message.id)
    .where(Message.sender_id == USER_ID, Message.client_id == bindparam("client_id"))
    .scalar_subquery(),
)
LOCK_CONVERSATION = (
    select(Conversation.from_user_id, Conversation.to_user_id)
    .where(IS_REQUESTED_CONVERSATION, IS_PARTICIPANT)
    .with_for_update(key_share=True)
)
MARK_READ = (
    update(Message)
    .where(Message.conversation_id == bindparam("read_conversation_id"), Message.recipient_id == USER_ID)
    .where(Message.read_at.is_(None), Message.sequence <= bindparam("read_sequence"))
    .values(read_at=bindparam("read_time"))
    .returning(Message.sequence, Message.id)
)


async def send_message(db_session: AsyncSession, *, user_id: UUID, message: MessageCreate) -> None:
    """Store and publish the message. A repeated `client_id` only returns the stored one to its sender."""
    recipient_id = await lock_conversation_users(
        db_session, conversation_id=message.conversation_id, user_id=user_id
    )
    # A statement of its own, so that it sees whatever committed while the locks were awaited.
    connection = await db_session.connection()
    result = await connection.execute(
        SELECT_SEND_STATE,
        {"conversation_id": message.conversation_id, "user_id": user_id, "client_id": message.client_id},
    )
    offer_id, read_only_reason, stored_message_id = result.one()
    if stored_message_id:
        publish_event(
            db_session, EventType.MESSAGE_NEW, resource_id=stored_message_id, recipient_ids=[user_id]
        )
        return
    if read_only_reason == ReadOnlyReason.USER_UNAVAILABLE:
        raise UserUnavailableError(f"user_id={recipient_id} is not available to the caller")
    if read_only_reason == ReadOnlyReason.LISTING_REMOVED:
        raise ConversationReadOnlyError(
            f"The listing of conversation_id={message.conversation_id} is removed"
        )

    new_message = NewMessage(
        sender_id=user_id,
        client_id=message.client_id,
        kind=MessageKind.IMAGE if message.image_url else MessageKind.TEXT,
        body=message.body or "",
        media_id=await resolve_optional_media_url(
            db_session, url=message.image_url, owner_id=user_id, purpose=MediaPurpose.MESSAGE
        ),
    )
    await append_message(db_session, new_message, offer_id=offer_id)
    notify_about_message(db_session, message_id=new_message.id, recipient_id=recipient_id)


async def lock_conversation_users(db_session: AsyncSession, *, conversation_id: UUID, user_id: UUID) -> UUID:
    """Lock both users, recheck that the caller may act, and return the counterpart's id."""
    connection = await db_session.connection()
    users = await connection.execute(
        LOCK_PARTICIPANTS, {"conversation_id": conversation_id, "user_id": user_id}
    )
    users_by_id = {user.id: user for user in users}
    if not users_by_id:
        raise ConversationNotFoundError(conversation_id)
    require_active(users_by_id.pop(user_id))
    counterpart_id: UUID
    [counterpart_id] = users_by_id
    return counterpart_id


async def mark_messages_read(
    db_session: AsyncSession, *, user_id: UUID, conversation_id: UUID, sequence: int
) -> None:
    """Mark what the user received up to `sequence` as read, and tell both participants."""
    connection = await db_session.connection()
    result = await connection.execute(
        LOCK_CONVERSATION, {"conversation_id": conversation_id, "user_id": user_id}
    )
    participant_ids = result.first()
    if participant_ids is None:
        raise ConversationNotFoundError(conversation_id)
    parameters = {
        "read_conversation_id": conversation_id,
        "user_id": user_id,
        "read_sequence": sequence,
        "read_time": get_current_time(),
    }
    if read_messages := (await connection.execute(MARK_READ, parameters)).all():
        newest_message = max(read_messages, key=lambda message: message.sequence)
        publish_event(
            db_session, EventType.MESSAGE_READ, resource_id=newest_message.id, recipient_ids=participant_ids
        )
