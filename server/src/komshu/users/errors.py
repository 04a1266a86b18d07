from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode, ErrorResponse
from komshu.models.enums import ModerationReason


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.UNAUTHENTICATED


class UserBannedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.USER_BANNED

    def __init__(self, ban_reason: ModerationReason | None) -> None:
        super().__init__(f"The caller is banned with ban_reason={ban_reason}")
        self.ban_reason = ban_reason

    def build_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self), ban_reason=self.ban_reason)


class UserNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.USER_NOT_FOUND


class UserUnavailableError(ApiError):
    """The other user is banned or deleted, or one of the two has blocked the other."""

    status = HTTPStatus.CONFLICT
    code = ErrorCode.USER_UNAVAILABLE


class ProfileIncompleteError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.PROFILE_INCOMPLETE


class ContactDetailsNotAllowedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.CONTACT_DETAILS_NOT_ALLOWED


class CannotTargetSelfError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.CANNOT_TARGET_SELF
