import json
from socket import SO_RCVBUF, SOL_SOCKET
from socket import socket as create_tcp_socket

import pytest
import time_machine
from websockets import CloseCode as ProtocolCloseCode

from komshu.core.clock import get_current_time
from komshu.realtime.client_socket import MAX_QUEUED_FRAMES
from komshu.realtime.commands import FRAME_RATE_LIMIT, MESSAGE_RATE_LIMIT
from komshu.realtime.hub import MAX_SOCKETS_PER_USER
from komshu.realtime.schemas import CloseCode
from komshu.realtime.settings import MAX_FRAME_BYTES
from tests.support.chat import append_texts
from tests.support.sockets import build_read_command, build_send_command

PING = {"type": "ping"}
BURST_SIZE = 50
# Enough to fill the kernel's and uvicorn's buffers, and then the socket's queue.
OVERFLOW_MESSAGE_COUNT = 2 * MAX_QUEUED_FRAMES


@pytest.fixture
def frozen_clock():
    """Keep a rate limit's window from ending during the test."""
    with time_machine.travel(get_current_time(), tick=False):
        yield


@pytest.fixture
async def stalled_socket(offer, server_port, connect, neighbor):
    tcp_socket = create_tcp_socket()
    tcp_socket.setsockopt(SOL_SOCKET, SO_RCVBUF, 4096)
    tcp_socket.connect(("127.0.0.1", server_port))
    socket = await connect(neighbor, sock=tcp_socket)
    socket.connection.transport.pause_reading()
    yield socket
    socket.connection.transport.abort()


async def deliver_overflow(factory, offer, reading_socket):
    """Send long messages in bursts that `reading_socket` keeps up with, and return its event count."""
    event_count = 0
    while event_count < OVERFLOW_MESSAGE_COUNT:
        await append_texts(factory, offer, count=BURST_SIZE, body="ok " * 300)
        event_count += len([await reading_socket.receive_event() for _ in range(BURST_SIZE)])
    return event_count


@pytest.mark.parametrize(
    "frame",
    ["", "{", "[]", "null", '{"type": "unknown"}', "[" * 5000, b'{"type": "ping"}'],
    ids=lambda frame: repr(frame[:20]),
)
async def test_malformed_frame_gets_an_error_and_keeps_the_socket(connect, user, frame):
    socket = await connect(user)

    await socket.connection.send(frame)

    assert (await socket.receive_event())["code"] == "VALIDATION_FAILED"
    assert await socket.run_command(PING) == {"type": "pong"}


@pytest.mark.parametrize(
    "overrides",
    [
        {"body": None},
        {"body": " \n "},
        {"body": "a\x00b"},
        {"body": "\ud800"},
        {"body": None, "imageUrl": "https://example.com/photo.jpg"},
        {"imageUrl": "/media/00000000-0000-0000-0000-000000000000.jpg"},
        {"clientId": "1"},
    ],
    ids=json.dumps,
)
async def test_invalid_message_is_refused(offer, connect, user, overrides):
    socket = await connect(user)

    event = await socket.run_command(build_send_command(offer, **overrides))

    assert event["code"] == "VALIDATION_FAILED"


async def test_sequence_beyond_the_columns_range_is_refused(offer, connect, user):
    socket = await connect(user)

    event = await socket.run_command(build_read_command(offer, sequence=2**31))

    assert event["code"] == "VALIDATION_FAILED"


async def test_oversized_frame_closes_only_its_socket(connect, user):
    socket, other_socket = await connect(user), await connect(user)

    await socket.connection.send("a" * (MAX_FRAME_BYTES + 1))

    assert await socket.wait_for_close_code() == ProtocolCloseCode.MESSAGE_TOO_BIG
    assert await other_socket.run_command(PING) == {"type": "pong"}


async def test_message_beyond_the_rate_limit_is_refused(offer, frozen_clock, connect, user):
    socket = await connect(user)
    for _ in range(MESSAGE_RATE_LIMIT.amount):
        await socket.run_command(build_send_command(offer))

    event = await socket.run_command(build_send_command(offer))

    assert event["code"] == "RATE_LIMITED"


async def test_too_many_frames_close_only_their_socket(frozen_clock, connect, user, neighbor):
    socket, other_socket = await connect(user), await connect(neighbor)
    for _ in range(FRAME_RATE_LIMIT.amount):
        await socket.run_command(PING)

    event = await socket.run_command(PING)

    assert (event["code"], await socket.wait_for_close_code()) == ("RATE_LIMITED", CloseCode.POLICY_VIOLATION)
    assert await other_socket.run_command(PING) == {"type": "pong"}


async def test_socket_beyond_the_users_limit_is_refused(connect, open_socket, user):
    for _ in range(MAX_SOCKETS_PER_USER):
        await connect(user)

    socket = await open_socket(user.headers)

    assert await socket.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER


async def test_idle_sockets_hold_no_database_connection(context, offer, connect, user, neighbor):
    sockets = [await connect(participant) for participant in [user, neighbor] * 15]

    await sockets[0].send_command(build_send_command(offer))
    for socket in sockets:
        await socket.receive_event()
    await sockets[0].run_command(PING)

    engines = [context.database.read_engine, context.database.write_engine]
    assert [engine.pool.checkedout() for engine in engines] == [0, 0]


async def test_client_that_never_reads_delays_nobody(factory, offer, stalled_socket, connect, user):
    reading_socket = await connect(user)

    assert await deliver_overflow(factory, offer, reading_socket) >= OVERFLOW_MESSAGE_COUNT


async def test_client_that_falls_too_far_behind_is_closed(factory, offer, stalled_socket, connect, user):
    await deliver_overflow(factory, offer, await connect(user))

    stalled_socket.connection.transport.resume_reading()

    # The close frame is lost too if the close timeout passes before the client reads again.
    expected_codes = {CloseCode.TRY_AGAIN_LATER, ProtocolCloseCode.ABNORMAL_CLOSURE}
    assert await stalled_socket.wait_for_close_code() in expected_codes
