import pytest

from dev.demo_catalog.catalog import DemoCatalog
from dev.seed import runner
from komshu.models.users import User


@pytest.fixture
def seed(context, monkeypatch):
    async def seed_with_steps(*steps):
        monkeypatch.setattr(runner, "NEIGHBORHOOD_STEPS", steps)
        await runner.seed_database(context.settings, DemoCatalog(), with_demo_data=True)

    return seed_with_steps


async def interrupt_seed(_):
    raise InterruptedError


async def test_database_with_users_is_left_unchanged(seed, factory, user):
    await seed()

    assert [row.id for row in await factory.list_rows(User)] == [user.id]


async def test_interrupted_seed_starts_over(seed, factory):
    with pytest.raises(InterruptedError):
        await seed(runner.seed_residents, interrupt_seed)

    await seed()

    assert [row.auth_id for row in await factory.list_rows(User)] == ["dev:moderator"]
