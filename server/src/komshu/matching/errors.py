from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode


class SavedSearchLimitReachedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.SAVED_SEARCH_LIMIT_REACHED
