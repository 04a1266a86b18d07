import asyncio

import pytest

from komshu.models.chat import Message
from komshu.models.enums import MediaPurpose, UserStatus
from komshu.models.users import User
from tests.support.notifications import get_pushes, register_device
from tests.support.sockets import build_read_command, build_send_command


async def count_sent_messages(factory):
    return await factory.count_rows(Message, Message.client_id.is_not(None))


async def test_sender_gets_the_stored_message_with_its_client_id(offer, connect, neighbor):
    socket = await connect(neighbor)
    command = build_send_command(offer)

    event = await socket.run_command(command)

    assert event["type"] == "message.new"
    assert (event["message"]["clientId"], event["message"]["sequence"]) == (command["clientId"], 2)


async def test_photo_message_carries_its_url(factory, offer, connect, neighbor):
    image_url = await factory.create_media_url(neighbor, MediaPurpose.MESSAGE)
    socket = await connect(neighbor)

    event = await socket.run_command(build_send_command(offer, body=None, imageUrl=image_url))

    assert (event["message"]["kind"], event["message"]["imageUrl"]) == ("image", image_url)


async def test_longest_message_fits_in_a_frame_with_every_character_escaped(offer, connect, neighbor):
    socket = await connect(neighbor)

    event = await socket.run_command(build_send_command(offer, body="🌱" * 1000))

    assert event["message"]["body"] == "🌱" * 1000


async def test_repeated_client_id_returns_the_first_message(offer, connect, neighbor):
    socket = await connect(neighbor)
    command = build_send_command(offer)

    first_event = await socket.run_command(command)

    assert await socket.run_command(command) == first_event


async def test_repeated_client_id_sends_one_push(client, adapters, run_jobs, offer, connect, user, neighbor):
    await run_jobs()
    await register_device(client, user)
    socket = await connect(neighbor)
    command = build_send_command(offer, body="ok")

    await socket.run_command(command)
    await socket.run_command(command)
    await run_jobs()

    assert [push.body for push in get_pushes(adapters, user)] == ["ok"]


async def test_one_client_id_on_two_sockets_at_once_stores_one_message(factory, offer, connect, neighbor):
    sockets = [await connect(neighbor), await connect(neighbor)]
    command = build_send_command(offer)

    await asyncio.gather(*(socket.send_command(command) for socket in sockets))

    events = [await sockets[0].receive_event(), await sockets[0].receive_event()]
    assert [event["type"] for event in events] == ["message.new"] * 2
    assert await count_sent_messages(factory) == 1


async def test_same_text_with_two_client_ids_stores_two_messages(factory, offer, connect, neighbor):
    socket = await connect(neighbor)

    await socket.run_command(build_send_command(offer, body="ok"))
    await socket.run_command(build_send_command(offer, body="ok"))

    assert await count_sent_messages(factory) == 2


async def test_refusal_names_the_client_id(offer, connect, neighbor):
    socket = await connect(neighbor)
    command = build_send_command(offer, body="a" * 1001)

    event = await socket.run_command(command)

    assert (event["code"], event["clientId"]) == ("VALIDATION_FAILED", command["clientId"])


async def test_third_user_cannot_send(factory, offer, connect):
    socket = await connect(await factory.create_user())

    event = await socket.run_command(build_send_command(offer))

    assert event["code"] == "CONVERSATION_NOT_FOUND"


async def test_third_user_cannot_mark_as_read(factory, offer, connect):
    socket = await connect(await factory.create_user())

    event = await socket.run_command(build_read_command(offer, sequence=1))

    assert event["code"] == "CONVERSATION_NOT_FOUND"


async def test_another_users_photo_is_refused(factory, offer, connect, user, neighbor):
    image_url = await factory.create_media_url(user, MediaPurpose.MESSAGE)
    socket = await connect(neighbor)

    event = await socket.run_command(build_send_command(offer, body=None, imageUrl=image_url))

    assert event["code"] == "MEDIA_NOT_FOUND"


async def test_sending_about_a_removed_listing_is_refused(client, offer, connect, user, neighbor):
    await client.delete(f"/listings/{offer.listing.id}", headers=user.headers)
    socket = await connect(neighbor)

    event = await socket.run_command(build_send_command(offer))

    assert event["code"] == "CONVERSATION_READ_ONLY"


@pytest.mark.parametrize("status", [UserStatus.BANNED, UserStatus.DELETED])
async def test_sending_to_an_inactive_user_is_refused(factory, offer, connect, user, neighbor, status):
    await factory.update_row(User, user.id, status=status)
    socket = await connect(neighbor)

    event = await socket.run_command(build_send_command(offer))

    assert event["code"] == "USER_UNAVAILABLE"


async def test_blocked_user_cannot_send(factory, offer, connect, user, neighbor):
    await factory.create_block(blocker=user, blocked=neighbor)
    socket = await connect(neighbor)

    event = await socket.run_command(build_send_command(offer))

    assert (event["code"], await count_sent_messages(factory)) == ("USER_UNAVAILABLE", 0)


async def test_retry_after_a_block_still_returns_the_stored_message(factory, offer, connect, user, neighbor):
    socket = await connect(neighbor)
    command = build_send_command(offer)
    first_event = await socket.run_command(command)

    await factory.create_block(blocker=user, blocked=neighbor)

    assert await socket.run_command(command) == first_event
