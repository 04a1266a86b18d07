from http import HTTPStatus

from fastapi import APIRouter

from komshu.auth import service
from komshu.auth.dependencies import SignedInUser
from komshu.auth.schemas import SignInRequest, SignInResponse
from komshu.core.context import Context, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/google")
async def sign_in_with_google(
    body: SignInRequest, context: Context, db_session: DatabaseSession
) -> SignInResponse:
    identity = await service.verify_identity(context.adapters.identity_verifier, id_token=body.id_token)
    return await service.sign_in(db_session, context.settings, identity=identity)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(user: SignedInUser, db_session: DatabaseSession) -> None:
    await service.sign_out(db_session, user=user)
