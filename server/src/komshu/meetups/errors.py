from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode


class InvalidMeetupTimeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_MEETUP_TIME


class MeetupChangedError(ApiError):
    """The proposal that the caller confirms is not the current one."""

    status = HTTPStatus.CONFLICT
    code = ErrorCode.MEETUP_CHANGED
