from http import HTTPStatus

from komshu.core.errors import ApiError, ErrorCode


class InvalidImageError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_IMAGE


class UnsupportedImageFormatError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = ErrorCode.UNSUPPORTED_IMAGE_FORMAT


class ImageTooLargeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.IMAGE_TOO_LARGE


class MediaNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.MEDIA_NOT_FOUND


class MediaStorageUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.MEDIA_STORAGE_UNAVAILABLE
