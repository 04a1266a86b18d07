import httpx2
from sqlalchemy import exists, select

from dev.demo_catalog.catalog import DemoCatalog
from dev.fakes.adapters import create_fake_adapters
from dev.seed.accounts import seed_moderator, seed_residents
from dev.seed.chat import seed_chat
from dev.seed.listings import seed_listings
from dev.seed.matching import seed_matching
from dev.seed.moderation import seed_moderation
from dev.seed.neighborhood import Neighborhood
from dev.seed.offers import seed_offers
from dev.seed.safety import seed_safety
from komshu.app import create_app
from komshu.core.context import AppContext
from komshu.core.settings import Settings
from komshu.models.users import User

NEIGHBORHOOD_STEPS = (
    seed_residents,
    seed_listings,
    seed_offers,
    seed_chat,
    seed_matching,
    seed_moderation,
    seed_safety,
)


async def seed_database(settings: Settings, catalog: DemoCatalog, *, with_neighborhood: bool) -> None:
    """Give a database without users its moderator and, with `with_neighborhood`, the demo neighborhood."""
    adapters = create_fake_adapters(catalog=catalog)
    app = create_app(settings, adapters)
    context: AppContext = app.state.context
    try:
        if await has_users(context):
            return
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://seed") as client:
            neighborhood = Neighborhood(context, adapters, client, catalog)
            await seed_moderator(neighborhood)
            if with_neighborhood:
                print("Seeding the demo neighborhood...")
                for seed_step in NEIGHBORHOOD_STEPS:
                    await seed_step(neighborhood)
                    await neighborhood.run_jobs()
    finally:
        await context.database.dispose()


async def has_users(context: AppContext) -> bool:
    async with context.database.open_read_session() as db_session:
        return bool(await db_session.scalar(select(exists(User.id))))
