from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from komshu.core.schemas import ApiModel, RequestModel, SingleLineText
from komshu.models.meetups import MeetupStatus

PlaceName = Annotated[SingleLineText, Field(min_length=2, max_length=100)]


class MeetupProposal(RequestModel):
    scheduled_at: AwareDatetime = Field(description="With a UTC offset, and within the next 60 days.")
    place_name: PlaceName


class MeetupConfirmation(RequestModel):
    version: int = Field(description="The version of the proposal that the caller saw.")


class MeetupPublic(ApiModel):
    offer_id: UUID
    proposer_id: UUID
    scheduled_at: datetime
    place_name: str
    status: MeetupStatus
    version: int
