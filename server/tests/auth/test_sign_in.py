import asyncio
from datetime import timedelta

import jwt
import pytest
import time_machine

from komshu.auth.service import SESSION_LIFETIME, suggest_name
from komshu.core.clock import get_current_time
from komshu.integrations.identity import Identity, IdentityProviderUnavailableError, InvalidIdTokenError
from komshu.models.users import User
from tests.support.responses import get_refusal


async def sign_in(client, account_name="deniz"):
    return await client.post("/auth/google", json={"idToken": f"dev:{account_name}"})


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def test_first_sign_in_is_new(client):
    assert (await sign_in(client)).json()["isNew"] is True


async def test_sign_in_stays_new_until_the_profile_is_saved(client):
    await sign_in(client)

    assert (await sign_in(client)).json()["isNew"] is True


async def test_sign_in_with_a_saved_profile_is_not_new(client, factory):
    await factory.create_user(auth_id="dev:deniz")

    assert (await sign_in(client)).json()["isNew"] is False


async def test_sign_in_returns_the_user_id(client, factory):
    user = await factory.create_user(auth_id="dev:deniz")

    assert (await sign_in(client)).json()["userId"] == str(user.id)


async def test_session_token_opens_the_account(client):
    token = (await sign_in(client)).json()["token"]

    response = await client.get("/profile", headers=build_headers(token))

    assert response.json()["email"] == "deniz@example.com"


async def test_parallel_first_sign_ins_create_one_user(client, factory):
    await asyncio.gather(sign_in(client), sign_in(client), sign_in(client))

    assert await factory.count_rows(User) == 1


async def test_invalid_id_token_is_unauthenticated(client, adapters):
    adapters.identity_verifier.error = InvalidIdTokenError()

    assert get_refusal(await sign_in(client)) == (401, "UNAUTHENTICATED")


async def test_unreachable_google_is_unavailable(client, adapters):
    adapters.identity_verifier.error = IdentityProviderUnavailableError()

    assert get_refusal(await sign_in(client)) == (503, "SIGN_IN_UNAVAILABLE")


async def test_banned_user_is_refused_with_the_reason(client, factory):
    await factory.create_user(auth_id="dev:deniz", status="banned", ban_reason="scam")

    response = await sign_in(client)

    assert get_refusal(response) == (403, "USER_BANNED")
    assert response.json()["banReason"] == "scam"


async def test_expired_session_token_is_unauthenticated(client):
    token = (await sign_in(client)).json()["token"]
    await client.get("/profile", headers=build_headers(token))

    with time_machine.travel(get_current_time() + SESSION_LIFETIME + timedelta(minutes=1)):
        response = await client.get("/profile", headers=build_headers(token))

    assert get_refusal(response) == (401, "UNAUTHENTICATED")


async def test_token_signed_with_another_secret_is_unauthenticated(client, user):
    claims = {"sub": str(user.id), "sid": str(user.session_id), "exp": get_current_time() + timedelta(days=1)}
    token = jwt.encode(
        claims, jwt.Key.load("another-secret-of-at-least-32-bytes", "HS256"), algorithm="HS256"
    )

    assert get_refusal(await client.get("/profile", headers=build_headers(token))) == (401, "UNAUTHENTICATED")


async def test_sign_out_ends_the_session(client, user):
    await client.post("/auth/sign-out", headers=user.headers)

    assert get_refusal(await client.get("/profile", headers=user.headers)) == (401, "UNAUTHENTICATED")


async def test_sign_out_keeps_the_other_device_signed_in(client, factory, user):
    other_device = await factory.create_session(user.id)

    await client.post("/auth/sign-out", headers=user.headers)

    assert (await client.get("/profile", headers=other_device.headers)).status_code == 200


@pytest.mark.parametrize(
    ("google_name", "expected_name"),
    [
        ("Deniz Öztürk", "Deniz Ö."),
        ("Ayşe Nur İnce", "Ayşe İ."),
        ("Deniz", "Deniz"),
        (" ", None),
        (None, None),
    ],
)
def test_suggested_name_shortens_the_surname(google_name, expected_name):
    assert suggest_name(Identity(subject="1", verified_email=None, name=google_name)) == expected_name
