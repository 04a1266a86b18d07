import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import WebSocket, WebSocketDisconnect

from komshu.auth.service import AuthenticatedUser
from komshu.realtime.schemas import CloseCode

MAX_QUEUED_FRAMES = 256
CLOSE_TIMEOUT_SECONDS = 5
# Writing to a closed connection raises either error, depending on which side closed it.
CLOSED_SOCKET_ERRORS = (WebSocketDisconnect, RuntimeError)


class ClientSocket:
    """One device's connection. Sending only enqueues, so a client that does not read delays nobody."""

    def __init__(self, websocket: WebSocket, user: AuthenticatedUser) -> None:
        self.user = user
        self.is_closing = False
        self._websocket = websocket
        self._queue: asyncio.Queue[str | CloseCode] = asyncio.Queue()
        self._close_timeout = asyncio.timeout(None)

    @asynccontextmanager
    async def run_writer(self) -> AsyncIterator[None]:
        """Write queued frames while the block runs. The block times out shortly after `close`."""
        writer_task = asyncio.create_task(self._write_frames())
        try:
            with suppress(TimeoutError):
                async with self._close_timeout:
                    yield
        finally:
            self.is_closing = True
            writer_task.cancel()

    async def receive_frames(self) -> AsyncIterator[str | bytes]:
        """Yield frames until the connection ends, dropping those that arrive after `close`."""
        while (message := await self._websocket.receive())["type"] == "websocket.receive":
            if not self.is_closing:
                text: str | None = message.get("text")
                yield message["bytes"] if text is None else text

    def send(self, frame: str) -> None:
        if self._queue.qsize() >= MAX_QUEUED_FRAMES:
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self.is_closing:
            self._queue.put_nowait(frame)

    def close(self, code: CloseCode) -> None:
        """Close after the frames that are already queued."""
        if not self.is_closing:
            self.is_closing = True
            self._queue.put_nowait(code)
            self._close_timeout.reschedule(asyncio.get_running_loop().time() + CLOSE_TIMEOUT_SECONDS)

    async def _write_frames(self) -> None:
        with suppress(*CLOSED_SOCKET_ERRORS):
            while isinstance(item := await self._queue.get(), str):
                await self._websocket.send_text(item)
            await self._websocket.close(item)
