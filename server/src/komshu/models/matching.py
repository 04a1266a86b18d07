from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import Base, CreationTime, ListingId, UserId


class Favorite(Base):
    __tablename__ = "favorites"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    listing_id: Mapped[ListingId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
