import httpx2
from sqlalchemy import exists, func, select, text

from dev.demo_catalog.catalog import DemoCatalog
from dev.fakes.adapters import create_fake_adapters
from dev.seed.accounts import seed_moderator, seed_residents
from dev.seed.chat import seed_chat
from dev.seed.context import SeedContext
from dev.seed.listings import seed_listings
from dev.seed.matching import seed_matching
from dev.seed.moderation import seed_moderation
from dev.seed.offers import seed_offers
from dev.seed.safety import seed_safety
from komshu.app import create_app
from komshu.core.context import AppContext
from komshu.core.settings import Settings
from komshu.models.users import User

# Exists only while the seed runs, which takes many transactions.
MARKER_TABLE_NAME = "seed_in_progress"
NEIGHBORHOOD_STEPS = (
    seed_residents,
    seed_listings,
    seed_offers,
    seed_chat,
    seed_matching,
    seed_moderation,
    seed_safety,
)


async def seed_database(settings: Settings, catalog: DemoCatalog, *, with_demo_data: bool) -> None:
    """Give a database without users its moderator and, with `with_demo_data`, the demo neighborhood."""
    adapters = create_fake_adapters(catalog=catalog)
    app = create_app(settings, adapters)
    context: AppContext = app.state.context
    try:
        await discard_interrupted_seed(context)
        if await has_users(context):
            return
        await execute_sql(context, f"CREATE TABLE {MARKER_TABLE_NAME} ()")
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://seed") as client:
            seed = SeedContext(context, adapters, client, catalog)
            await seed_moderator(seed)
            if with_demo_data:
                print("Seeding the demo neighborhood...")
                for seed_step in NEIGHBORHOOD_STEPS:
                    await seed_step(seed)
                    await seed.run_jobs()
        await execute_sql(context, f"DROP TABLE {MARKER_TABLE_NAME}")
    finally:
        await context.database.dispose()


async def discard_interrupted_seed(context: AppContext) -> None:
    async with context.database.begin_transaction() as db_session:
        if await db_session.scalar(select(func.to_regclass(MARKER_TABLE_NAME).is_not(None))):
            await db_session.execute(text("TRUNCATE users, pgqueuer CASCADE"))
            await db_session.execute(text(f"DROP TABLE {MARKER_TABLE_NAME}"))


async def execute_sql(context: AppContext, sql: str) -> None:
    async with context.database.begin_transaction() as db_session:
        await db_session.execute(text(sql))


async def has_users(context: AppContext) -> bool:
    async with context.database.open_read_session() as db_session:
        return bool(await db_session.scalar(select(exists(User.id))))
