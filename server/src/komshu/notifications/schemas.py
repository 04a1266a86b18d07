from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from komshu.core.schemas import ApiModel, RequestModel
from komshu.models.notifications import DevicePlatform


class DeviceTokenUpdate(RequestModel):
    # The push SDK fails a whole request over one token of another form.
    token: Annotated[str, Field(pattern=r"^ExponentPushToken\[[A-Za-z0-9_:.+/=-]{1,200}\]$")]
    platform: DevicePlatform


class ChatPushData(ApiModel):
    screen: Literal["chat"]
    conversation_id: UUID


class ListingPushData(ApiModel):
    screen: Literal["listing"]
    listing_id: UUID


class MatchesPushData(ApiModel):
    screen: Literal["matches"]


class HelpPushData(ApiModel):
    screen: Literal["help"]


class PushData(RootModel[ChatPushData | ListingPushData | MatchesPushData | HelpPushData]):
    """The `data` of a push: the screen that a tap opens."""
