from datetime import datetime
from typing import Any

from pydantic import Field

from komshu.core.schemas import ApiModel
from komshu.users.schemas import ProfilePublic


class AccountExport(ApiModel):
    exported_at: datetime
    profile: ProfilePublic
    records: dict[str, list[dict[str, Any]]] = Field(
        description="The caller's rows by kind, such as `listings` and `messages`."
    )
