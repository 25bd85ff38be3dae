from dataclasses import dataclass
from typing import Protocol

import requests
from anyio import to_thread
from cachecontrol import CacheControl
from google.auth import exceptions, transport
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from portone.core.errors import UnauthenticatedError, UnavailableError

CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str
    name: str


class TokenVerifier(Protocol):
    async def verify_token(self, id_token: str) -> Identity:
        """Return the identity that `id_token` proves, or raise `UnauthenticatedError`."""


def create_caching_request() -> transport.Request:
    """Create a transport that keeps Google's certificates for as long as their response headers allow."""
    return Request(CacheControl(requests.Session()))


class GoogleTokenVerifier:
    def __init__(self, client_ids: list[str], request: transport.Request) -> None:
        self._client_ids = client_ids
        self._request = request

    async def verify_token(self, id_token: str) -> Identity:
        try:
            claims = await to_thread.run_sync(
                verify_oauth2_token, id_token, self._request, self._client_ids, CLOCK_SKEW_SECONDS
            )
        except exceptions.TransportError as error:
            raise UnavailableError("google_unavailable", "Google is not answering. Try again in a moment.") from error
        except (ValueError, exceptions.GoogleAuthError) as error:
            raise UnauthenticatedError("invalid_id_token", "Google did not confirm this sign-in. Try again.") from error
        if claims.get("email_verified") is not True or not claims.get("email") or not claims.get("sub"):
            raise UnauthenticatedError("email_not_verified", "Verify your e-mail address with Google, then sign in.")
        return Identity(subject=claims["sub"], email=claims["email"], name=claims.get("name", ""))
