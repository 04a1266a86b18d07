from dev.demo_catalog.catalog import DemoCatalog
from komshu.core.settings import Settings


async def seed_database(settings: Settings, catalog: DemoCatalog, *, with_neighborhood: bool) -> None:
    return None
