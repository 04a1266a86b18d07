from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode


class ListingNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.LISTING_NOT_FOUND


class ListingHiddenError(ApiError):
    """The listing is paused or under review, so it may come back."""

    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.LISTING_HIDDEN


class InvalidListingStatusError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.INVALID_LISTING_STATUS


class ListingHasPendingOffersError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.LISTING_HAS_PENDING_OFFERS


class DailyLimitReachedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.LIMIT_REACHED


class AiUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.AI_UNAVAILABLE
