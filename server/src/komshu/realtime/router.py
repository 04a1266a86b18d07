import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket
from sqlalchemy.exc import DBAPIError

from komshu.auth.dependencies import BearerCredentials, get_current_user
from komshu.core.context import AppContext, Context
from komshu.core.error_handlers import DATABASE_OUTAGE_ERRORS
from komshu.core.errors import ApiError
from komshu.realtime.client_socket import CLOSED_SOCKET_ERRORS, ClientSocket
from komshu.realtime.commands import CLOSE_CODES, handle_frame
from komshu.realtime.hub import SocketHub
from komshu.realtime.schemas import CloseCode, ReadyEvent

READY_FRAME = ReadyEvent(type="ready").model_dump_json()


@asynccontextmanager
async def run_socket_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.socket_hub = SocketHub(app.state.context.database)
    hub_task = asyncio.create_task(app.state.socket_hub.run())
    yield
    hub_task.cancel()
    with suppress(asyncio.CancelledError):
        await hub_task


router = APIRouter(lifespan=run_socket_hub)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, credentials: BearerCredentials, context: Context) -> None:
    # Accept before refusing: a close code sent during the handshake never reaches the client.
    await websocket.accept()
    try:
        await serve_socket(websocket, credentials, context)
    except ApiError as error:
        await refuse_socket(websocket, CLOSE_CODES[error.code])
    except (DBAPIError, *DATABASE_OUTAGE_ERRORS):
        await refuse_socket(websocket, CloseCode.TRY_AGAIN_LATER)


async def refuse_socket(websocket: WebSocket, code: CloseCode) -> None:
    with suppress(*CLOSED_SOCKET_ERRORS):
        await websocket.close(code)


async def serve_socket(websocket: WebSocket, credentials: BearerCredentials, context: AppContext) -> None:
    if credentials is None:
        await refuse_socket(websocket, CloseCode.UNAUTHENTICATED)
        return
    hub: SocketHub = websocket.app.state.socket_hub
    user = await get_current_user(credentials, context)
    if not hub.can_subscribe(user.id):
        await refuse_socket(websocket, CloseCode.TRY_AGAIN_LATER)
        return

    socket = ClientSocket(websocket, user)
    async with socket.run_writer():
        with hub.subscribe(socket):
            # A sign-out or ban that committed before the subscription sent its event to nobody.
            await get_current_user(credentials, context)
            socket.send(READY_FRAME)
            async for frame in socket.receive_frames():
                await handle_frame(context, socket, token=credentials.credentials, frame=frame)
