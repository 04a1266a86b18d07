from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from komshu.core.schemas import ApiModel, RequestModel, Text
from komshu.users.schemas import UserSummary


class ReviewCreate(RequestModel):
    offer_id: UUID
    stars: Annotated[int, Field(ge=1, le=5, strict=True)]
    comment: Annotated[Text, Field(max_length=300)] | None = None


class ReviewPublic(ApiModel):
    id: UUID
    author: UserSummary
    stars: int
    comment: str | None
    created_at: datetime
