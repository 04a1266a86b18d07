"""Inserts rows directly, so that a test calls the API only for what it checks."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import func, select, update

from komshu.auth.tokens import encode_session_token
from komshu.core.clock import get_current_time
from komshu.core.geo import Point, calculate_destination
from komshu.core.text_folding import build_search_text
from komshu.media.images import ProcessedImage
from komshu.media.storage import write_photo_files
from komshu.media.urls import build_media_url
from komshu.models.enums import Category, Condition, ListingMode, ListingStatus, MediaPurpose
from komshu.models.listings import Listing, ListingPhoto
from komshu.models.media import Media
from komshu.models.users import Block, User, UserSession

KADIKOY = Point(40.9903, 29.0290)


def build_jpeg(size=(64, 48)):
    buffer = BytesIO()
    Image.new("RGB", size, "seagreen").save(buffer, "JPEG")
    return buffer.getvalue()


def get_point_north_of_kadikoy(distance_m):
    return calculate_destination(KADIKOY, bearing=0, distance_m=distance_m)


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    session_id: UUID
    email: str | None
    headers: dict[str, str]


class Factory:
    def __init__(self, context):
        self.context = context

    async def insert(self, *rows):
        """Insert the rows in order, and return the first."""
        async with self.context.database.begin_transaction() as db_session:
            for row in rows:
                db_session.add(row)
                await db_session.flush()
        return rows[0]

    async def get_row(self, model, row_id):
        async with self.context.database.open_read_session() as db_session:
            return await db_session.get(model, row_id)

    async def list_rows(self, model, *conditions):
        async with self.context.database.open_read_session() as db_session:
            return list(await db_session.scalars(select(model).where(*conditions)))

    async def count_rows(self, model, *conditions):
        async with self.context.database.open_read_session() as db_session:
            return await db_session.scalar(select(func.count()).select_from(model).where(*conditions))

    async def update_row(self, model, row_id, **values):
        async with self.context.database.begin_transaction() as db_session:
            await db_session.execute(update(model).where(model.id == row_id).values(**values))

    async def create_user(self, *, home=KADIKOY, **overrides):
        """Create a user with a profile. To keep distances exact, the public point is the home."""
        values = {
            "auth_id": f"dev:{uuid4().hex}",
            "email": f"{uuid4().hex}@example.com",
            "display_name": "Neighbor",
            "area_name": "Kadıköy",
            "home_lat": home.lat,
            "home_lng": home.lng,
            "public_lat": home.lat,
            "public_lng": home.lng,
        }
        user = await self.insert(User(**values | overrides))
        return await self.create_session(user.id)

    async def create_session(self, user_id):
        session = await self.insert(
            UserSession(user_id=user_id, expires_at=get_current_time() + timedelta(days=365))
        )
        token = encode_session_token(self.context.settings, session)
        user = await self.get_row(User, user_id)
        return SignedInUser(
            id=user_id, session_id=session.id, email=user.email, headers={"Authorization": f"Bearer {token}"}
        )

    async def create_media(self, owner, purpose=MediaPurpose.LISTING, **overrides):
        media = await self.insert(Media(owner_id=owner.id, purpose=purpose, **overrides))
        image = ProcessedImage(full=build_jpeg(), thumbnail=build_jpeg())
        await write_photo_files(self.context.settings.media_directory, media.id, image)
        return media

    async def create_media_url(self, owner, purpose=MediaPurpose.LISTING):
        return build_media_url((await self.create_media(owner, purpose)).id)

    async def create_listing(self, owner, *, title="Reading chair", description="", point=None, **overrides):
        """Create an active swap listing with one photo, at the owner's public point by default."""
        photo = await self.create_media(owner)
        point = point or (await self.get_row(User, owner.id)).public_point
        values = {
            "id": uuid4(),
            "owner_id": owner.id,
            "client_id": uuid4(),
            "title": title,
            "description": description,
            "search_text": build_search_text(f"{title} {description}"),
            "category": Category.HOME_GARDEN,
            "condition": Condition.GOOD,
            "mode": ListingMode.SWAP,
            "status": ListingStatus.ACTIVE,
            "cover_media_id": photo.id,
            "lat": point.lat,
            "lng": point.lng,
            "area_name": "Kadıköy",
        }
        listing = Listing(**values | overrides)
        return await self.insert(listing, ListingPhoto(listing_id=listing.id, position=0, media_id=photo.id))

    async def build_listing_body(self, owner, **overrides):
        return {
            "clientId": str(uuid4()),
            "title": "Reading chair",
            "description": "Firm and comfortable.",
            "category": "home_garden",
            "condition": "good",
            "mode": "swap",
            "photoUrls": [await self.create_media_url(owner)],
        } | overrides

    async def create_block(self, *, blocker, blocked):
        return await self.insert(Block(blocker_id=blocker.id, blocked_id=blocked.id))
