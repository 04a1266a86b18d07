from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from komshu.models.base import CreationTime, Entity, OfferId, UserId


class Review(Entity):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("offer_id", "author_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_in_range"),
        Index(None, "subject_id", "created_at"),
    )

    offer_id: Mapped[OfferId]
    author_id: Mapped[UserId] = mapped_column(index=True)
    subject_id: Mapped[UserId]
    stars: Mapped[int]
    comment: Mapped[str | None]
    created_at: Mapped[CreationTime]
