import json
import time
from types import SimpleNamespace

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from portone.accounts.identity import GoogleTokenVerifier, Identity
from portone.core.errors import UnauthenticatedError, UnavailableError

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
CLIENT_IDS = ["ios-client", "android-client"]


def request_certificates(url, method):
    public_key = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return SimpleNamespace(status=200, data=json.dumps({"key-1": public_key.decode()}).encode())


def sign_token(key=SIGNING_KEY, **changes):
    now = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "1084",
        "email": "marco@example.com",
        "email_verified": True,
        "name": "Marco Ferri",
        "iat": now,
        "exp": now + 3600,
        **changes,
    }
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(present_claims, jwt.Key.load(key, "RS256"), headers={"kid": "key-1"})


@pytest.fixture
def verifier():
    return GoogleTokenVerifier(CLIENT_IDS, request_certificates)


@pytest.mark.parametrize("client_id", CLIENT_IDS)
async def test_valid_token_gives_the_identity(verifier, client_id):
    identity = await verifier.verify_token(sign_token(aud=client_id))

    assert identity == Identity(subject="1084", email="marco@example.com", name="Marco Ferri")


async def test_token_issued_seconds_ahead_of_the_server_clock_is_accepted(verifier):
    identity = await verifier.verify_token(sign_token(iat=int(time.time()) + 10))

    assert identity.subject == "1084"


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        pytest.param({"iat": 1_700_000_000, "exp": 1_700_003_600}, "invalid_id_token", id="expired"),
        pytest.param({"aud": "another-app"}, "invalid_id_token", id="wrong audience"),
        pytest.param({"iss": "https://example.com"}, "invalid_id_token", id="wrong issuer"),
        pytest.param({"email_verified": False}, "email_not_verified", id="unverified e-mail"),
        pytest.param({"email_verified": None}, "email_not_verified", id="no verification claim"),
        pytest.param({"sub": None}, "email_not_verified", id="no subject"),
    ],
)
async def test_token_with_a_bad_claim_is_refused(verifier, changes, expected_code):
    with pytest.raises(UnauthenticatedError) as refusal:
        await verifier.verify_token(sign_token(**changes))

    assert refusal.value.code == expected_code


async def test_token_signed_with_another_key_is_refused(verifier):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    with pytest.raises(UnauthenticatedError):
        await verifier.verify_token(sign_token(other_key))


@pytest.mark.parametrize("token", ["text", "a.b.c", "è.è.è", "W10.W10.W10", "eyJhbGciOltdfQ.e30.e30"])
async def test_malformed_token_is_refused(verifier, token):
    with pytest.raises(UnauthenticatedError):
        await verifier.verify_token(token)


async def test_certificate_outage_is_reported_as_unavailable():
    verifier = GoogleTokenVerifier(CLIENT_IDS, lambda url, method: SimpleNamespace(status=503))

    with pytest.raises(UnavailableError):
        await verifier.verify_token(sign_token())
