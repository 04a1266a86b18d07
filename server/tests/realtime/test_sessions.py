from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete

from komshu.core.clock import get_current_time
from komshu.models.enums import UserStatus
from komshu.models.users import User, UserSession
from komshu.realtime.schemas import CloseCode
from tests.support.moderation import ban_user
from tests.support.sockets import build_send_command


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_handshake_without_a_valid_token_closes_as_unauthenticated(open_socket, headers):
    socket = await open_socket(headers)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_banned_users_handshake_closes_as_banned(factory, open_socket, user):
    await factory.update_row(User, user.id, status=UserStatus.BANNED)

    socket = await open_socket(user.headers)

    assert await socket.wait_for_close_code() == CloseCode.USER_BANNED


async def test_sign_out_closes_the_sessions_socket(client, connect, user):
    socket = await connect(user)

    await client.post("/auth/sign-out", headers=user.headers)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_sign_out_keeps_the_other_devices_socket(client, factory, connect, user):
    phone_socket = await connect(user)
    tablet_socket = await connect(await factory.create_session(user.id))

    await client.post("/auth/sign-out", headers=user.headers)
    await phone_socket.wait_for_close_code()

    assert await tablet_socket.run_command({"type": "ping"}) == {"type": "pong"}


async def test_ban_closes_the_users_socket(client, connect, user, moderator):
    socket = await connect(user)

    await ban_user(client, moderator, user)

    assert await socket.wait_for_close_code() == CloseCode.USER_BANNED


async def test_account_deletion_closes_the_users_socket(client, connect, user):
    socket = await connect(user)

    await client.delete("/profile", headers=user.headers)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_each_message_rechecks_the_ban(factory, offer, connect, user):
    socket = await connect(user)
    await factory.update_row(User, user.id, status=UserStatus.BANNED)

    event = await socket.run_command(build_send_command(offer))

    assert (event["code"], await socket.wait_for_close_code()) == ("USER_BANNED", CloseCode.USER_BANNED)


async def test_each_message_rechecks_the_session(context, offer, connect, user):
    socket = await connect(user)
    async with context.database.begin_transaction() as db_session:
        await db_session.execute(delete(UserSession))

    event = await socket.run_command(build_send_command(offer))

    assert event["code"] == "UNAUTHENTICATED"


async def test_ping_with_an_expired_token_closes_the_socket(connect, user):
    socket = await connect(user)

    with time_machine.travel(get_current_time() + timedelta(days=400)):
        await socket.run_command({"type": "ping"})

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED
