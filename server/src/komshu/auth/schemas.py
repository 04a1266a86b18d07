from typing import Annotated
from uuid import UUID

from pydantic import Field

from komshu.core.schemas import ApiModel, RequestModel, Text


class SignInRequest(RequestModel):
    id_token: Annotated[Text, Field(min_length=1, max_length=4096)]


class SignInResponse(ApiModel):
    token: str
    user_id: UUID
    is_new: bool
