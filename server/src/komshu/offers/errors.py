from http import HTTPStatus
from uuid import UUID

from komshu.core.errors import ApiError, ErrorCode


class OfferNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.OFFER_NOT_FOUND

    def __init__(self, offer_id: UUID) -> None:
        super().__init__(f"offer_id={offer_id} is not an offer of the caller")


class OfferExistsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.OFFER_EXISTS


class OfferOnOwnListingError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.OFFER_ON_OWN_LISTING


class OfferItemsRequiredError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.OFFER_ITEMS_REQUIRED


class OfferItemsNotAllowedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.OFFER_ITEMS_NOT_ALLOWED


class TooManyOfferItemsError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.TOO_MANY_OFFER_ITEMS


class InvalidOfferItemError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_OFFER_ITEM


class OfferMessageTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.OFFER_MESSAGE_TOO_LONG


class OfferItemsChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.OFFER_ITEMS_CHANGED


class OfferExpiredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.OFFER_EXPIRED


class InvalidOfferStatusError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.INVALID_OFFER_STATUS


class ListingUnavailableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.LISTING_UNAVAILABLE
