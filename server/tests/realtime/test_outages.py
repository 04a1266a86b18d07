from unittest.mock import Mock

import pytest
from sqlalchemy import text

from komshu.realtime.hub import LISTENER_APPLICATION_NAME
from komshu.realtime.schemas import CloseCode
from tests.support.chat import send_text
from tests.support.sockets import build_send_command, wait_until

TERMINATE_LISTENER = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :application_name
""")


@pytest.fixture
def terminate_listener(context, hub):
    async def terminate_listener():
        async with context.database.read_engine.connect() as connection:
            await connection.execute(TERMINATE_LISTENER, {"application_name": LISTENER_APPLICATION_NAME})
        await wait_until(lambda: not hub.is_listening)

    return terminate_listener


async def test_losing_the_listener_closes_open_sockets(connect, terminate_listener, user):
    socket = await connect(user)

    await terminate_listener()

    assert await socket.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER


async def test_new_sockets_are_refused_while_the_listener_is_down(
    context, monkeypatch, open_socket, terminate_listener, user
):
    # The pools keep the real address, so only the listener fails to reconnect.
    monkeypatch.setattr(context.database, "url", f"{context.database.url}_missing")
    await terminate_listener()

    socket = await open_socket(user.headers)

    assert await socket.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER


async def test_delivery_resumes_after_the_listener_reconnects(
    factory, offer, hub, connect, terminate_listener, user, neighbor
):
    await terminate_listener()
    await wait_until(lambda: hub.is_listening)
    socket = await connect(user)

    await send_text(factory, offer, neighbor, "Back again")

    assert (await socket.receive_event())["message"]["body"] == "Back again"


async def test_message_during_a_database_outage_is_refused_as_unavailable(
    context, monkeypatch, offer, connect, user
):
    socket = await connect(user)
    monkeypatch.setattr(context.database, "begin_transaction", Mock(side_effect=ConnectionRefusedError))

    event = await socket.run_command(build_send_command(offer))

    assert event["code"] == "SERVICE_UNAVAILABLE"
