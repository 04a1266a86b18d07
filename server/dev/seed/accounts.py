from datetime import timedelta

from sqlalchemy import update

from dev.seed.context import SeedContext, backdate
from komshu.models.enums import UserRole
from komshu.models.users import User

# Account name, display name, locale, area, home latitude and longitude, and account age in days.
RESIDENTS = [
    ("deniz", "Deniz Ö.", "en", "Kadıköy", 40.9903, 29.0290, 170),
    ("elif", "Elif A.", "en", "Kadıköy", 40.9858, 29.0268, 160),
    ("mert", "Mert K.", "en", "Kadıköy", 40.9968, 29.0345, 140),
    ("zeynep", "Zeynep D.", "tr", "Kadıköy", 40.9832, 29.0431, 110),
    ("can", "Can Y.", "tr", "Kadıköy", 40.9745, 29.0572, 95),
    ("selin", "Selin T.", "en", "Üsküdar", 41.0226, 29.0170, 80),
    ("emre", "Emre B.", "tr", "Ataşehir", 40.9923, 29.1075, 70),
    ("anna", "Anna W.", "en", "Beşiktaş", 41.0430, 29.0065, 60),
]


async def seed_moderator(seed: SeedContext) -> None:
    profile = {"displayName": "Ayşe M.", "areaName": "Kadıköy", "homeLat": 40.9915, "homeLng": 29.0252}
    await seed.create_account("moderator", profile)
    async with seed.context.database.begin_transaction() as db_session:
        await db_session.execute(
            update(User).where(User.id == seed.accounts["moderator"].id).values(role=UserRole.MODERATOR)
        )


async def seed_residents(seed: SeedContext) -> None:
    for account_name, display_name, locale, area_name, lat, lng, age_days in RESIDENTS:
        profile = {
            "displayName": display_name,
            "locale": locale,
            "areaName": area_name,
            "homeLat": lat,
            "homeLng": lng,
        }
        with backdate(timedelta(days=age_days)):
            await seed.create_account(account_name, profile)
