"""What other domains do to a conversation, inside their own transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.chat.errors import MessageNotFoundError
from komshu.chat.messages import NewMessage, append_message
from komshu.chat.schemas import SystemMessageParameters
from komshu.core.events import EventType, publish_event
from komshu.media.service import build_hide_media_statement
from komshu.models.chat import Conversation, Message, MessageKind, SystemMessageCode
from komshu.models.media import Media
from komshu.models.offers import Offer, OfferCloseReason


async def open_conversation(db_session: AsyncSession, *, offer: Offer) -> None:
    """Create the conversation of a flushed offer, starting with the offer's message."""
    db_session.add(
        Conversation(offer_id=offer.id, from_user_id=offer.from_user_id, to_user_id=offer.to_user_id)
    )
    await db_session.flush()
    if offer.message:
        first_message = NewMessage(sender_id=offer.from_user_id, kind=MessageKind.TEXT, body=offer.message)
        await append_message(db_session, first_message, offer_id=offer.id)
    else:
        await post_system_message(
            db_session, SystemMessageCode.OFFER_CREATED, offer_id=offer.id, actor_id=offer.from_user_id
        )


async def post_system_message(
    db_session: AsyncSession,
    code: SystemMessageCode,
    *,
    offer_id: UUID,
    actor_id: UUID | None,
    recipient_id: UUID | None = None,
    close_reason: OfferCloseReason | None = None,
    meetup_time: datetime | None = None,
) -> None:
    """Post to the offer's conversation. `actor_id` is the participant who caused it, if one did."""
    parameters = SystemMessageParameters(close_reason=close_reason, meetup_time=meetup_time)
    message = NewMessage(
        sender_id=actor_id,
        recipient_id=recipient_id,
        kind=MessageKind.SYSTEM,
        system_code=code,
        system_parameters=parameters.model_dump(mode="json"),
    )
    await append_message(db_session, message, offer_id=offer_id)


async def remove_message(db_session: AsyncSession, *, message_id: UUID) -> None:
    """Erase the text and hide the photo. The row stays, so that the sequence has no gap."""
    message = await db_session.get(Message, message_id)
    if message is None:
        raise MessageNotFoundError(f"message_id={message_id} does not exist")
    conversation = await db_session.get_one(Conversation, message.conversation_id)
    if message.sequence == 1:
        # The first message repeats the offer's own text.
        await db_session.execute(update(Offer).where(Offer.id == conversation.offer_id).values(message=None))
    if message.media_id:
        await db_session.execute(build_hide_media_statement(Media.id == message.media_id))
    message.is_removed = True
    message.body = ""
    message.media_id = None
    message.mentions_payment = False
    publish_event(
        db_session,
        EventType.MESSAGE_REMOVED,
        resource_id=message.id,
        recipient_ids=[conversation.from_user_id, conversation.to_user_id],
    )
