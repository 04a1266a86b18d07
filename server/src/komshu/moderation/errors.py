from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode


class AppealNotAllowedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.APPEAL_NOT_ALLOWED


class AlreadyModeratedError(ApiError):
    """The queue item is no longer as the moderator saw it: it was decided, edited or deleted."""

    status = HTTPStatus.CONFLICT
    code = ErrorCode.ALREADY_MODERATED
