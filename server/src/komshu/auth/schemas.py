from typing import Annotated

from pydantic import Field

from komshu.core.schemas import ApiModel, RequestModel, Text


class SignInRequest(RequestModel):
    id_token: Annotated[Text, Field(min_length=1, max_length=4096)]


class SignInResponse(ApiModel):
    token: str
    is_new: bool
