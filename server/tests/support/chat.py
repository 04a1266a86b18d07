"""Writes to an offer's conversation through the services, without a socket."""

from uuid import uuid4

from komshu.chat.messages import NewMessage, append_message
from komshu.chat.schemas import MessageCreate
from komshu.chat.sending import mark_messages_read, send_message
from komshu.models.chat import Message, MessageKind


async def send_text(factory, offer, sender, body="Hello"):
    return await send_content(factory, offer, sender, body=body)


async def send_content(factory, offer, sender, **content):
    message = MessageCreate(conversation_id=offer.conversation_id, client_id=uuid4(), **content)
    async with factory.context.database.begin_transaction() as db_session:
        await send_message(db_session, user_id=sender.id, message=message)
    [row] = await factory.list_rows(Message, Message.client_id == message.client_id)
    return row


async def append_texts(factory, offer, *, count, body="Hello"):
    """Append `count` messages from the offer's sender in one transaction."""
    async with factory.context.database.begin_transaction() as db_session:
        for _ in range(count):
            message = NewMessage(sender_id=offer.sender.id, kind=MessageKind.TEXT, body=body)
            await append_message(db_session, message, offer_id=offer.id)


async def mark_read(factory, offer, reader, *, sequence):
    async with factory.context.database.begin_transaction() as db_session:
        await mark_messages_read(
            db_session, user_id=reader.id, conversation_id=offer.conversation_id, sequence=sequence
        )


async def get_conversation(client, offer, user):
    response = await client.get(f"/conversations/{offer.conversation_id}", headers=user.headers)
    return response.raise_for_status().json()


async def get_messages(client, offer, user, **parameters):
    path = f"/conversations/{offer.conversation_id}/messages"
    response = await client.get(path, params=parameters, headers=user.headers)
    return response.raise_for_status().json()


async def get_unread_counts(client, user):
    response = await client.get("/profile/unread-counts", headers=user.headers)
    return response.raise_for_status().json()
