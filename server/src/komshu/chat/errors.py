from http import HTTPStatus
from uuid import UUID

from komshu.core.errors import ApiError, ErrorCode


class ConversationNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.CONVERSATION_NOT_FOUND

    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(f"conversation_id={conversation_id} is not a conversation of the caller")


class ConversationReadOnlyError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CONVERSATION_READ_ONLY


class MessageNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.MESSAGE_NOT_FOUND
