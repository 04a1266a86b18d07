from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Identity:
    subject: str
    verified_email: str | None
    name: str | None


class InvalidIdTokenError(Exception):
    """The token is malformed, expired, wrongly signed or issued to another client."""


class IdentityProviderUnavailableError(Exception):
    """The token could not be checked, so it may be valid."""


class IdentityVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> Identity:
        """Raise InvalidIdTokenError or IdentityProviderUnavailableError unless `id_token` is verified."""
