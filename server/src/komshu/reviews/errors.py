from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode


class ReviewExistsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.REVIEW_EXISTS


class ReviewPeriodEndedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.REVIEW_PERIOD_ENDED
