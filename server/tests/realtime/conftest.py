"""Serves the app with real uvicorn, since only a real connection has close codes and back pressure."""

import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
import websockets

from komshu.realtime.router import run_socket_hub
from komshu.realtime.settings import UVICORN_SOCKET_OPTIONS
from tests.support.offers import create_offer
from tests.support.sockets import SocketClient, wait_until

# Small, so that a client that does not read fills it with a few messages.
SEND_BUFFER_BYTES = 4096


@pytest.fixture
async def offer(factory, user, neighbor):
    """`neighbor`'s offer on `user`'s listing. Its text is the conversation's first message."""
    return await create_offer(factory, sender=neighbor, owner=user, message="Is it available?")


@pytest.fixture
async def hub(app):
    async with run_socket_hub(app):
        await wait_until(lambda: app.state.socket_hub.is_listening)
        yield app.state.socket_hub


@pytest.fixture
async def server_port(app, hub):
    # Without the app's lifespan no worker runs, so jobs wait for `run_jobs`.
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, **UVICORN_SOCKET_OPTIONS))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        listening_socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, SEND_BUFFER_BYTES)
        server_task = asyncio.create_task(server.serve([listening_socket]))
        await wait_until(lambda: server.started)
        yield listening_socket.getsockname()[1]
        server.should_exit = True
        await server_task


@pytest.fixture
async def open_socket(server_port):
    """Complete the handshake with the given headers, whether or not the server then refuses."""
    async with AsyncExitStack() as exit_stack:

        async def open_socket(headers, *, port=server_port, **options):
            url = f"ws://127.0.0.1:{port}/ws"
            connection = websockets.connect(
                url, additional_headers=headers, proxy=None, max_queue=None, **options
            )
            return SocketClient(await exit_stack.enter_async_context(connection))

        yield open_socket


@pytest.fixture
def connect(open_socket):
    """Open a signed-in user's socket, and wait until it is subscribed."""

    async def connect(user, **options):
        client = await open_socket(user.headers, **options)
        assert await client.receive_event() == {"type": "ready"}
        return client

    return connect
