from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from komshu.core.geo import Point
from komshu.models.base import Base, CreationTime, Entity, UserId
from komshu.models.enums import Locale, ModerationReason, Theme, UserRole, UserStatus


class User(Entity):
    """A deleted account keeps its row, emptied, because messages, offers and reviews refer to it."""

    __tablename__ = "users"

    auth_id: Mapped[str | None] = mapped_column(unique=True)
    # A keyed hash of `auth_id`. It outlasts the account's deletion only for a ban or an open report.
    auth_id_hash: Mapped[str | None] = mapped_column(index=True)
    email: Mapped[str | None]
    display_name: Mapped[str | None]
    avatar_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)

    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    # The point near home that the user's listings carry; see users/public_point.py.
    public_lat: Mapped[float | None]
    public_lng: Mapped[float | None]
    area_name: Mapped[str | None]

    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    swap_count: Mapped[int] = mapped_column(default=0)
    # Items given or received in completed offers.
    reused_item_count: Mapped[int] = mapped_column(default=0)

    role: Mapped[UserRole] = mapped_column(default=UserRole.USER)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    ban_reason: Mapped[ModerationReason | None]

    push_offers: Mapped[bool] = mapped_column(default=True)
    push_messages: Mapped[bool] = mapped_column(default=True)
    push_alerts: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]

    @property
    def home(self) -> Point | None:
        if self.home_lat is None or self.home_lng is None:
            return None
        return Point(self.home_lat, self.home_lng)

    @property
    def public_point(self) -> Point | None:
        if self.public_lat is None or self.public_lng is None:
            return None
        return Point(self.public_lat, self.public_lng)

    @property
    def is_new(self) -> bool:
        """Whether Profile setup is still to be saved."""
        return self.home is None

    @property
    def is_deleted(self) -> bool:
        return self.status is UserStatus.DELETED

    @property
    def rating_avg(self) -> float | None:
        if self.rating_count == 0:
            return None
        mean = Decimal(self.rating_sum) / self.rating_count
        return float(mean.quantize(Decimal("0.1"), ROUND_HALF_UP))


class UserSession(Entity):
    __tablename__ = "user_sessions"

    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="different_users"),)

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
