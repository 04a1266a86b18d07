import pytest

from komshu.models.notifications import DeviceToken
from tests.support.notifications import build_push_token, register_device
from tests.support.responses import get_refusal


async def list_tokens(factory, user):
    return [device.token for device in await factory.list_rows(DeviceToken, DeviceToken.user_id == user.id)]


async def test_registering_twice_keeps_one_token(client, factory, user):
    await register_device(client, user)
    await register_device(client, user)

    assert await list_tokens(factory, user) == [build_push_token(user)]


async def test_new_token_replaces_previous_token_of_session(client, factory, user):
    await register_device(client, user, token="ExponentPushToken[old]")
    await register_device(client, user, token="ExponentPushToken[new]")

    assert await list_tokens(factory, user) == ["ExponentPushToken[new]"]


async def test_token_moves_to_next_user_of_phone(client, factory, user, neighbor):
    await register_device(client, user, token="ExponentPushToken[shared]")
    await register_device(client, neighbor, token="ExponentPushToken[shared]")

    assert await list_tokens(factory, user) == []
    assert await list_tokens(factory, neighbor) == ["ExponentPushToken[shared]"]


@pytest.mark.parametrize(("method", "path"), [("DELETE", "/device-tokens"), ("POST", "/auth/sign-out")])
async def test_only_token_of_current_session_is_removed(client, factory, user, method, path):
    tablet_session = await factory.create_session(user.id)
    await register_device(client, user)
    await register_device(client, tablet_session)

    await client.request(method, path, headers=user.headers)

    assert await list_tokens(factory, user) == [build_push_token(tablet_session)]


@pytest.mark.parametrize("token", ["", "ExpoPushToken[abc]", "ExponentPushToken[]", "ExponentPushToken[a\0]"])
async def test_token_of_another_form_is_rejected(client, user, token):
    response = await client.put(
        "/device-tokens", json={"token": token, "platform": "ios"}, headers=user.headers
    )

    assert get_refusal(response) == (422, "VALIDATION_FAILED")
