from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode


class SignInUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SIGN_IN_UNAVAILABLE
