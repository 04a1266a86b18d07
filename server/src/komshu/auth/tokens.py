"""Session tokens: JWTs that name a row of `user_sessions`."""

import hmac
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from komshu.core.settings import Settings
from komshu.models.users import UserSession
from komshu.users.errors import UnauthenticatedError

ALGORITHM = "HS256"


def encode_session_token(settings: Settings, session: UserSession) -> str:
    claims = {"sub": str(session.user_id), "sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, load_signing_key(settings.jwt_secret), algorithm=ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_id(secret: SecretStr, token: str) -> UUID:
    """Verify the token. The result is cached, so the caller must check the session row's own expiry."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[ALGORITHM],
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"The session token is invalid: {type(error).__name__}") from error
    return UUID(claims["sid"])


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def hash_auth_id(settings: Settings, auth_id: str) -> str:
    """Return the keyed hash that recognizes a deleted account's Google id without storing it."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"auth_id:{auth_id}".encode(), "sha256").hexdigest()
