from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from komshu.core.context import DatabaseSession
from komshu.core.schemas import ApiModel

router = APIRouter(tags=["operations"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(db_session: DatabaseSession) -> Health:
    await db_session.execute(select(1))
    return Health(status="ok")
