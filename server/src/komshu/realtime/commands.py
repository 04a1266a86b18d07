"""Runs the frames that a client sends, each in its own short transaction."""

import logging
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError
from sqlalchemy.exc import DBAPIError

from komshu.auth.service import authenticate_token_on_connection
from komshu.chat.sending import mark_messages_read, send_message
from komshu.core.context import AppContext
from komshu.core.error_handlers import DATABASE_OUTAGE_ERRORS
from komshu.core.errors import ApiError, ErrorCode, RateLimitedError, ValidationFailedError
from komshu.core.rate_limits import RateLimit
from komshu.realtime.client_socket import ClientSocket
from komshu.realtime.schemas import (
    ClientCommand,
    CloseCode,
    ErrorEvent,
    MessageReadCommand,
    MessageSendCommand,
    PingCommand,
    PongEvent,
    SocketCommand,
)

logger = logging.getLogger(__name__)

# Both count per user. Exceeding the first refuses the message; exceeding the second closes the socket.
MESSAGE_RATE_LIMIT = RateLimit(60, window_seconds=10)
FRAME_RATE_LIMIT = RateLimit(200, window_seconds=10)
PONG_FRAME = PongEvent(type="pong").model_dump_json()
CLOSE_CODES = {
    ErrorCode.UNAUTHENTICATED: CloseCode.UNAUTHENTICATED,
    ErrorCode.USER_BANNED: CloseCode.USER_BANNED,
}


class FrameIdentity(BaseModel):
    """The one field of a refused frame that its `error` event repeats."""

    client_id: UUID = Field(alias="clientId")


async def handle_frame(context: AppContext, socket: ClientSocket, *, token: str, frame: str | bytes) -> None:
    try:
        context.rate_limiter.consume(FRAME_RATE_LIMIT, action="send_frame", key=socket.user.id)
    except RateLimitedError as error:
        send_error(socket, frame, error.code, str(error))
        socket.close(CloseCode.POLICY_VIOLATION)
        return

    try:
        await run_command(context, socket, token=token, command=parse_command(frame))
    except ApiError as error:
        send_error(socket, frame, error.code, str(error))
        if error.code in CLOSE_CODES:
            socket.close(CLOSE_CODES[error.code])
    except (DBAPIError, *DATABASE_OUTAGE_ERRORS) as error:
        logger.warning("A socket command failed in the database with %s", type(error).__name__)
        send_error(socket, frame, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")


def parse_command(frame: str | bytes) -> SocketCommand:
    if isinstance(frame, bytes):
        raise ValidationFailedError("Received a binary frame; expected JSON in a text frame")
    try:
        return ClientCommand.model_validate_json(frame).root
    except ValidationError as error:
        detail = error.errors()[0]
        location = ".".join(map(str, detail["loc"])) or "frame"
        raise ValidationFailedError(f"{location}: {detail['msg']}") from error


async def run_command(
    context: AppContext, socket: ClientSocket, *, token: str, command: SocketCommand
) -> None:
    if isinstance(command, PingCommand):
        # Expiry is the one way for a session to end without an event.
        socket.user.require_unexpired_session()
        socket.send(PONG_FRAME)
        return
    if isinstance(command, MessageSendCommand):
        context.rate_limiter.consume(MESSAGE_RATE_LIMIT, action="send_message", key=socket.user.id)

    async with context.database.begin_transaction() as db_session:
        # The session can expire or end, and the user be banned, at any time after the handshake.
        user = await authenticate_token_on_connection(
            await db_session.connection(), context.settings, token=token
        )
        user.require_not_banned()
        match command:
            case MessageSendCommand():
                await send_message(db_session, user_id=user.id, message=command)
            case MessageReadCommand():
                await mark_messages_read(
                    db_session,
                    user_id=user.id,
                    conversation_id=command.conversation_id,
                    sequence=command.sequence,
                )


def send_error(socket: ClientSocket, frame: str | bytes, code: ErrorCode, message: str) -> None:
    event = ErrorEvent(type="error", code=code, message=message, client_id=find_client_id(frame))
    socket.send(event.model_dump_json())


def find_client_id(frame: str | bytes) -> UUID | None:
    try:
        return FrameIdentity.model_validate_json(frame).client_id
    except ValidationError:
        return None
