import asyncio
import os
import socket
import sys

import pytest
from tenacity import retry, stop_after_delay, wait_fixed

from komshu.chat.service import remove_message
from tests.support.chat import append_texts, send_text
from tests.support.offers import create_offer, post_offer_action
from tests.support.sockets import build_read_command, build_send_command


@pytest.fixture
async def second_process_port(database_url, tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as probe_socket:
        port = probe_socket.getsockname()[1]
    settings = {
        "DATABASE_URL": database_url,
        "HOST": "127.0.0.1",
        "PORT": str(port),
        "MEDIA_DIRECTORY": str(tmp_path),
    }
    process = await asyncio.create_subprocess_exec(sys.executable, "-m", "dev", env=os.environ | settings)
    yield port
    process.terminate()
    await process.wait()


async def test_recipient_gets_the_message(offer, connect, user, neighbor):
    sender_socket, recipient_socket = await connect(neighbor), await connect(user)

    sender_event = await sender_socket.run_command(build_send_command(offer))

    assert await recipient_socket.receive_event() == sender_event


async def test_senders_other_device_gets_the_message(factory, offer, connect, neighbor):
    phone_socket = await connect(neighbor)
    tablet_socket = await connect(await factory.create_session(neighbor.id))

    phone_event = await phone_socket.run_command(build_send_command(offer))

    assert await tablet_socket.receive_event() == phone_event


async def test_message_crosses_server_processes(offer, second_process_port, connect, user, neighbor):
    connect_once_started = retry(wait=wait_fixed(0.2), stop=stop_after_delay(120), reraise=True)(connect)
    sender_socket = await connect_once_started(neighbor, port=second_process_port)
    recipient_socket = await connect(user)

    sender_event = await sender_socket.run_command(build_send_command(offer))

    assert await recipient_socket.receive_event() == sender_event


async def test_third_user_gets_none_of_a_conversations_events(factory, offer, connect, user, neighbor):
    third_user = await factory.create_user()
    own_offer = await create_offer(factory, sender=third_user, owner=user)
    third_user_socket = await connect(third_user)

    await send_text(factory, offer, neighbor, "Private")
    await send_text(factory, own_offer, user, "For the third user")

    assert (await third_user_socket.receive_event())["message"]["body"] == "For the third user"


async def test_burst_of_messages_arrives_in_sequence_order(factory, offer, connect, user):
    recipient_socket = await connect(user)

    await append_texts(factory, offer, count=150)

    sequences = [(await recipient_socket.receive_event())["message"]["sequence"] for _ in range(150)]
    assert sequences == list(range(2, 152))


async def test_read_receipt_reaches_the_sender(offer, connect, user, neighbor):
    sender_socket, reader_socket = await connect(neighbor), await connect(user)

    await reader_socket.send_command(build_read_command(offer, sequence=1))

    event = await sender_socket.receive_event()
    assert (event["type"], event["readerId"], event["sequence"]) == ("message.read", str(user.id), 1)


async def test_read_receipt_reaches_the_readers_other_device(factory, offer, connect, user):
    phone_socket = await connect(user)
    tablet_socket = await connect(await factory.create_session(user.id))

    await phone_socket.send_command(build_read_command(offer, sequence=1))

    assert (await tablet_socket.receive_event())["type"] == "message.read"


async def test_read_receipt_never_covers_a_message_that_does_not_exist(offer, connect, user):
    reader_socket = await connect(user)

    event = await reader_socket.run_command(build_read_command(offer, sequence=99))

    assert event["sequence"] == 1


async def test_offer_status_reaches_the_offers_sender(client, offer, connect, user, neighbor):
    sender_socket = await connect(neighbor)

    await post_offer_action(client, offer, "accept", user)

    event = await sender_socket.receive_event_of_type("offer.status")
    assert (event["offerId"], event["status"]) == (str(offer.id), "accepted")


async def test_approval_of_an_edited_item_reaches_the_other_side(
    client, offer, connect, user, neighbor, run_jobs
):
    path = f"/listings/{offer.offered_listings[0].id}"
    owner_socket = await connect(user)
    await client.patch(path, json={"title": "Floor lamp"}, headers=neighbor.headers)
    await owner_socket.receive_event_of_type("offer.status")

    await run_jobs()

    assert (await owner_socket.receive_event_of_type("offer.status"))["offerId"] == str(offer.id)


async def test_listing_status_reaches_its_owner(client, factory, connect, user):
    listing = await factory.create_listing(user)
    owner_socket = await connect(user)

    await client.post(f"/listings/{listing.id}/pause", headers=user.headers)

    expected_event = {"type": "listing.status", "listingId": str(listing.id), "status": "paused"}
    assert await owner_socket.receive_event() == expected_event


async def test_moderators_removal_reaches_the_recipient(context, factory, offer, connect, user, neighbor):
    message = await send_text(factory, offer, neighbor)
    recipient_socket = await connect(user)

    async with context.database.begin_transaction() as db_session:
        await remove_message(db_session, message_id=message.id)

    event = await recipient_socket.receive_event_of_type("message.removed")
    assert event["sequence"] == message.sequence
