"""A WebSocket client for tests against a running server."""

import asyncio
import json
from uuid import uuid4

# Bounds a failing test. A passing one never waits this long.
TIMEOUT_SECONDS = 30


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    async def send_command(self, command):
        await self.connection.send(json.dumps(command))

    async def receive_event(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SECONDS))

    async def receive_event_of_type(self, event_type):
        """Skip events until one of `event_type` arrives."""
        while (event := await self.receive_event())["type"] != event_type:
            pass
        return event

    async def run_command(self, command):
        """Send the command and return the next event."""
        await self.send_command(command)
        return await self.receive_event()

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code


def build_send_command(offer, **overrides):
    return {
        "type": "message.send",
        "conversationId": str(offer.conversation_id),
        "clientId": str(uuid4()),
        "body": "Hello",
    } | overrides


def build_read_command(offer, *, sequence):
    return {"type": "message.read", "conversationId": str(offer.conversation_id), "sequence": sequence}


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(0.01)
