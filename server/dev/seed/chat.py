"""Continues the conversations of the seeded offers. It calls the services that the socket calls."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.context import SeedContext, backdate
from komshu.chat.schemas import MAX_SEQUENCE, MessageCreate
from komshu.chat.sending import mark_messages_read, send_message
from komshu.core.clock import get_current_time
from komshu.models.chat import Conversation
from komshu.models.enums import MediaPurpose
from komshu.models.offers import Offer

REPLY_DELAY = timedelta(minutes=4)
# Conversations that have been idle for longer than this are read by both participants.
UNREAD_PERIOD = timedelta(hours=6)


@dataclass(frozen=True)
class DemoPhoto:
    item_name: str


DemoMessage = tuple[str, str | DemoPhoto]

# By the offer's sender and the requested item.
CONVERSATIONS: dict[tuple[str, str], list[DemoMessage]] = {
    ("deniz", "toolbox"): [
        ("can", "Saturday works. Does the tablet come with its charger?"),
        ("deniz", "It does, and with a case."),
        ("deniz", DemoPhoto("tablet")),
        ("can", "Perfect. I'll put the spare drill bits in the box."),
        ("deniz", "Great, thank you!"),
    ],
    ("deniz", "pendant-lamp"): [
        ("deniz", "It's up already and looks lovely."),
        ("elif", "So glad it found a home!"),
    ],
    ("mert", "bonsai"): [
        ("deniz", "Thanks! How long is the deck?"),
        ("mert", "80 cm. I can bring it to Moda this evening."),
    ],
    ("selin", "stool"): [
        ("selin", "How tall is it?"),
        ("deniz", "It is 65 cm tall."),
    ],
    ("can", "orchid"): [
        ("can", "Annem çok sevindi, tekrar teşekkürler!"),
        ("deniz", "Rica ederim. Haftada bir sulamak yetiyor."),
    ],
    ("deniz", "novels"): [
        ("elif", "Thanks again! Tell me how you like the second one."),
    ],
    ("deniz", "road-bike"): [
        ("mert", "Sorry, I'm hoping for camping gear. Lovely tree, though!"),
        ("deniz", "No problem at all."),
    ],
}


async def seed_chat(seed: SeedContext) -> None:
    for (sender_name, item_name), messages in CONVERSATIONS.items():
        conversation = await find_conversation(seed, sender_name, item_name)
        idle_time = get_current_time() - conversation.last_message_at
        for position, (author_name, content) in enumerate(messages, start=1):
            with backdate(idle_time - position * REPLY_DELAY):
                await send_reply(seed, conversation.id, author_name, content)
    await read_old_conversations(seed)


async def find_conversation(seed: SeedContext, sender_name: str, item_name: str) -> Conversation:
    async with seed.context.database.open_read_session() as db_session:
        conversations = await db_session.scalars(
            select(Conversation)
            .join(Offer)
            .where(Offer.from_user_id == seed.accounts[sender_name].id)
            .where(Offer.listing_id == UUID(seed.listing_ids[item_name]))
        )
        return conversations.one()


async def send_reply(
    seed: SeedContext, conversation_id: UUID, author_name: str, content: str | DemoPhoto
) -> None:
    body, image_url = None, None
    if isinstance(content, DemoPhoto):
        image_url = await seed.upload_photo(author_name, content.item_name, MediaPurpose.MESSAGE)
    else:
        body = content
    message = MessageCreate(
        conversation_id=conversation_id, client_id=uuid4(), body=body, image_url=image_url
    )
    user_id = seed.accounts[author_name].id
    async with seed.context.database.begin_transaction() as db_session:
        await send_message(db_session, user_id=user_id, message=message)
        await mark_messages_read(
            db_session, user_id=user_id, conversation_id=conversation_id, sequence=MAX_SEQUENCE
        )


async def read_old_conversations(seed: SeedContext) -> None:
    async with seed.context.database.begin_transaction() as db_session:
        conversations = await db_session.scalars(
            select(Conversation).where(Conversation.last_message_at < get_current_time() - UNREAD_PERIOD)
        )
        for conversation in conversations.all():
            for user_id in (conversation.from_user_id, conversation.to_user_id):
                await mark_messages_read(
                    db_session, user_id=user_id, conversation_id=conversation.id, sequence=MAX_SEQUENCE
                )
