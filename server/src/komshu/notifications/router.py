from http import HTTPStatus

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentUser
from komshu.core.context import DatabaseSession
from komshu.notifications import devices
from komshu.notifications.schemas import DeviceTokenUpdate

router = APIRouter(tags=["notifications"])


@router.put("/device-tokens", status_code=HTTPStatus.NO_CONTENT)
async def register_device(body: DeviceTokenUpdate, user: CurrentUser, db_session: DatabaseSession) -> None:
    await devices.register_device(db_session, user_id=user.id, session_id=user.session_id, device=body)


@router.delete("/device-tokens", status_code=HTTPStatus.NO_CONTENT)
async def unregister_device(user: CurrentUser, db_session: DatabaseSession) -> None:
    await devices.unregister_device(db_session, session_id=user.session_id)
