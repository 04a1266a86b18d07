import asyncio
import json
from concurrent.futures import ThreadPoolExecutor

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Response
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from komshu.integrations.identity import Identity, IdentityProviderUnavailableError, InvalidIdTokenError

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
CLOCK_SKEW_SECONDS = 15


class GoogleIdentityVerifier:
    def __init__(
        self,
        *,
        client_ids: list[str],
        certificates_url: str = GOOGLE_CERTIFICATES_URL,
        timeout_seconds: float = 5,
    ) -> None:
        if not client_ids:
            raise ValueError("client_ids is empty; expected at least one OAuth client id")
        self._client_ids = client_ids
        self._certificates_url = certificates_url
        self._timeout_seconds = timeout_seconds
        # google-auth downloads the certificates for every token; the session caches them as Google allows.
        self._request = Request(CacheControl(requests.Session()))
        # A separate pool, so that a slow Google cannot occupy the threads of other requests.
        self._executor = ThreadPoolExecutor(max_workers=8, thread_name_prefix="google-identity")

    async def verify_id_token(self, id_token: str) -> Identity:
        return await asyncio.get_running_loop().run_in_executor(self._executor, self._verify_token, id_token)

    def _verify_token(self, id_token: str) -> Identity:
        try:
            claims = verify_oauth2_token(
                id_token,
                self._fetch_certificates,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
            return Identity(
                subject=claims["sub"],
                verified_email=claims.get("email") if claims.get("email_verified") is True else None,
                name=claims.get("name"),
            )
        except TransportError as error:
            raise IdentityProviderUnavailableError(f"certificate download failed: {error}") from error
        except (GoogleAuthError, ValueError, KeyError, TypeError) as error:
            # The library's message can quote the token, so only the type is passed on.
            raise InvalidIdTokenError(f"id_token failed verification: {type(error).__name__}") from error

    def _fetch_certificates(self, _url: str, method: str) -> Response:
        """The transport for google-auth, which has no timeout parameter."""
        response: Response = self._request(self._certificates_url, method, timeout=self._timeout_seconds)
        try:
            json.loads(response.data)
        except ValueError as error:
            # Inside google-auth this would be a ValueError, the same as for an invalid token.
            raise TransportError(f"response with status={response.status} is not JSON") from error
        return response
