from typing import Annotated

from fastapi import Depends, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from komshu.auth.service import AuthenticatedUser, authenticate_token
from komshu.core.context import Context
from komshu.core.errors import ForbiddenError
from komshu.core.rate_limits import RateLimit
from komshu.models.enums import UserRole
from komshu.users.errors import UnauthenticatedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_signed_in_user(credentials: BearerCredentials, context: Context) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no Bearer token")
    return await authenticate_token(context, token=credentials.credentials)


async def get_current_user(credentials: BearerCredentials, context: Context) -> AuthenticatedUser:
    user = await get_signed_in_user(credentials, context)
    user.require_not_banned()
    return user


# Admits a banned user: only for export, account deletion and sign-out.
SignedInUser = Annotated[AuthenticatedUser, Depends(get_signed_in_user)]
CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_current_moderator(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not UserRole.MODERATOR:
        raise ForbiddenError(f"The caller has role={user.role}; expected role=moderator")
    return user


CurrentModerator = Annotated[AuthenticatedUser, Depends(get_current_moderator)]


def limit_rate(action: str, limit: RateLimit) -> params.Depends:
    """Return a route dependency that counts `action` against the caller's `limit`."""

    async def consume_rate_limit(user: CurrentUser, context: Context) -> None:
        context.rate_limiter.consume(limit, action=action, key=user.id)

    return params.Depends(consume_rate_limit)
