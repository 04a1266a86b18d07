"""Delivers the events of all server processes to the sockets of this one."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

import asyncpg

from komshu.core.database import Database
from komshu.core.events import Event, EventType
from komshu.core.outbox import EVENT_CHANNEL
from komshu.realtime.client_socket import ClientSocket
from komshu.realtime.frames import FRAME_SOURCES, load_frames
from komshu.realtime.schemas import CloseCode

logger = logging.getLogger(__name__)

LISTENER_APPLICATION_NAME = "komshu_event_listener"
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 5
FRAME_QUERY_TIMEOUT_SECONDS = 10
MAX_BATCH_SIZE = 100
MAX_SOCKETS_PER_USER = 20


class SocketHub:
    """NOTIFY has no replay, so whenever an event may be lost, the hub closes every socket.

    Clients then reconnect and fetch what they missed.
    """

    def __init__(self, database: Database) -> None:
        self.is_listening = False
        self._database = database
        self._sockets: dict[UUID, set[ClientSocket]] = {}
        self._events: asyncio.Queue[Event] = asyncio.Queue()

    def can_subscribe(self, user_id: UUID) -> bool:
        return self.is_listening and len(self._sockets.get(user_id, ())) < MAX_SOCKETS_PER_USER

    @contextmanager
    def subscribe(self, socket: ClientSocket) -> Iterator[None]:
        user_sockets = self._sockets.setdefault(socket.user.id, set())
        user_sockets.add(socket)
        try:
            yield
        finally:
            user_sockets.remove(socket)
            if not user_sockets:
                del self._sockets[socket.user.id]

    async def run(self) -> None:
        """Listen and deliver until cancelled, starting over after any failure."""
        while True:
            try:
                await self._listen_until_failure()
            except* Exception as errors:
                logger.warning(
                    "Event delivery failed with %r; reconnecting in %d s",
                    errors.exceptions,
                    RECONNECT_DELAY_SECONDS,
                )
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_failure(self) -> None:
        connection = await self._database.open_listener_connection(application_name=LISTENER_APPLICATION_NAME)
        try:
            await connection.add_listener(EVENT_CHANNEL, self._handle_notification)
            self.is_listening = True
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(raise_on_disconnect(connection))
                task_group.create_task(self._deliver_events())
        finally:
            self.is_listening = False
            connection.terminate()
            for socket in self._get_sockets(list(self._sockets)):
                socket.close(CloseCode.TRY_AGAIN_LATER)

    def _handle_notification(self, _connection: object, _pid: int, _channel: str, payload: object) -> None:
        event = Event.model_validate_json(str(payload))
        sockets = self._get_sockets(event.recipient_ids)
        for socket in sockets:
            if close_code := get_close_code(event, socket):
                socket.close(close_code)
        if sockets and event.type in FRAME_SOURCES:
            self._events.put_nowait(event)

    async def _deliver_events(self) -> None:
        """Deliver in commit order. Events that arrive during one query share the next."""
        while True:
            events = [await self._events.get()]
            while not self._events.empty() and len(events) < MAX_BATCH_SIZE:
                events.append(self._events.get_nowait())
            async with (
                asyncio.timeout(FRAME_QUERY_TIMEOUT_SECONDS),
                self._database.read_engine.connect() as connection,
            ):
                frames = await load_frames(connection, events)
            for event in events:
                if frame := frames.get((event.type, event.resource_id)):
                    for socket in self._get_sockets(event.recipient_ids):
                        socket.send(frame)

    def _get_sockets(self, user_ids: list[UUID]) -> list[ClientSocket]:
        return [socket for user_id in user_ids for socket in self._sockets.get(user_id, ())]


def get_close_code(event: Event, socket: ClientSocket) -> CloseCode | None:
    match event.type:
        case EventType.SESSION_ENDED if event.resource_id == socket.user.session_id:
            return CloseCode.UNAUTHENTICATED
        case EventType.USER_DELETED:
            return CloseCode.UNAUTHENTICATED
        case EventType.USER_BANNED:
            return CloseCode.USER_BANNED
        case _:
            return None


async def raise_on_disconnect(connection: "asyncpg.Connection[Any]") -> None:
    """Raise at once when the connection closes, and within the timeouts when it only stops answering."""
    is_terminated = asyncio.Event()
    connection.add_termination_listener(lambda _: is_terminated.set())
    while not connection.is_closed():
        try:
            await asyncio.wait_for(is_terminated.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
        except TimeoutError:
            await connection.execute("SELECT 1")
    raise ConnectionError("PostgreSQL closed the LISTEN connection")
