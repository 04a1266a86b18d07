from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from komshu.core.clock import get_current_time
from komshu.models.base import CreationTime, Entity, UserId
from komshu.models.enums import MediaPurpose


class Media(Entity):
    """An uploaded photo. Its random id is also its unguessable file name."""

    __tablename__ = "media"

    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose]
    # Hidden photos are served only to moderators.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    # Maintained by the clean-up job.
    unreferenced_since: Mapped[datetime | None] = mapped_column(default=get_current_time)
    created_at: Mapped[CreationTime]
