import pytest

from tests.support.active_account import create_active_account


@pytest.fixture
async def account(client, factory, neighbor, moderator):
    return await create_active_account(client, factory, partner=neighbor, moderator=moderator)
