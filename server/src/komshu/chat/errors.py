from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode


class ConversationNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.CONVERSATION_NOT_FOUND


class ConversationReadOnlyError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CONVERSATION_READ_ONLY


class MessageNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.MESSAGE_NOT_FOUND
