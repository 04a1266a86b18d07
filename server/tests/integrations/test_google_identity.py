import time

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from google.auth import crypt, jwt

from komshu.integrations.google_identity import GoogleIdentityVerifier
from komshu.integrations.identity import Identity, IdentityProviderUnavailableError, InvalidIdTokenError

KEY_ID = "key-1"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY_PEM = PRIVATE_KEY.public_key().public_bytes(
    serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
)


def build_id_token(*, private_key=PRIVATE_KEY, age_seconds=0, **claim_overrides):
    issued_at = int(time.time()) - age_seconds
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "web-client",
        "sub": "1234567890",
        "email": "ayse@example.com",
        "email_verified": True,
        "name": "Ayşe",
        "iat": issued_at,
        "exp": issued_at + 3600,
    } | claim_overrides
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(crypt.RSASigner(private_key, KEY_ID), present_claims).decode()


def build_verifier(certificates_url, **options):
    return GoogleIdentityVerifier(
        client_ids=["ios-client", "web-client"], certificates_url=certificates_url, **options
    )


@pytest.fixture
def verifier(http_server):
    http_server.set_response({KEY_ID: PUBLIC_KEY_PEM.decode()}, headers={"Cache-Control": "max-age=3600"})
    return build_verifier(http_server.url)


async def test_valid_token_gives_identity(verifier):
    identity = await verifier.verify_id_token(build_id_token())

    assert identity == Identity(subject="1234567890", verified_email="ayse@example.com", name="Ayşe")


async def test_unverified_email_is_omitted(verifier):
    identity = await verifier.verify_id_token(build_id_token(email_verified=False))

    assert identity.verified_email is None


async def test_small_clock_difference_is_tolerated(verifier):
    identity = await verifier.verify_id_token(build_id_token(age_seconds=-10))

    assert identity.subject == "1234567890"


async def test_certificates_are_downloaded_once(verifier, http_server):
    await verifier.verify_id_token(build_id_token())
    await verifier.verify_id_token(build_id_token())

    assert len(http_server.requests) == 1


@pytest.mark.parametrize(
    "token_options",
    [
        {"age_seconds": 7200},
        {"aud": "another-app"},
        {"iss": "https://example.com"},
        {"iss": None},
        {"sub": None},
        {"private_key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
    ids=["expired", "other audience", "other issuer", "no issuer", "no subject", "other key"],
)
async def test_token_that_fails_a_check_is_invalid(verifier, token_options):
    with pytest.raises(InvalidIdTokenError):
        await verifier.verify_id_token(build_id_token(**token_options))


@pytest.mark.parametrize("id_token", ["", "text", "a.b.c", "W10.W10.W10", "ğ.ğ.ğ"])
async def test_malformed_token_is_invalid(verifier, id_token):
    with pytest.raises(InvalidIdTokenError):
        await verifier.verify_id_token(id_token)


@pytest.mark.parametrize(("body", "status"), [({}, 503), (b"<html>Proxy login</html>", 200)])
async def test_unusable_certificate_response_means_unavailable(verifier, http_server, body, status):
    http_server.set_response(body, status=status)

    with pytest.raises(IdentityProviderUnavailableError):
        await verifier.verify_id_token(build_id_token())


async def test_timeout_means_unavailable(http_server):
    http_server.is_hanging = True

    with pytest.raises(IdentityProviderUnavailableError):
        await build_verifier(http_server.url, timeout_seconds=0.05).verify_id_token(build_id_token())


async def test_refused_connection_means_unavailable(refusing_port):
    with pytest.raises(IdentityProviderUnavailableError):
        await build_verifier(f"http://127.0.0.1:{refusing_port}").verify_id_token(build_id_token())


def test_empty_client_ids_are_refused():
    with pytest.raises(ValueError, match="client_ids"):
        GoogleIdentityVerifier(client_ids=[])
