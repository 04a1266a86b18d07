from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from komshu.auth.errors import SignInUnavailableError
from komshu.auth.schemas import SignInResponse
from komshu.auth.tokens import decode_session_id, encode_session_token, hash_auth_id
from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.core.events import EventType, publish_event
from komshu.core.rows import Rows, fetch_rows
from komshu.core.settings import Settings
from komshu.integrations.identity import (
    Identity,
    IdentityProviderUnavailableError,
    IdentityVerifier,
    InvalidIdTokenError,
)
from komshu.models.enums import Locale, ModerationReason, UserRole, UserStatus
from komshu.models.users import User, UserSession
from komshu.users.errors import UnauthenticatedError, UserBannedError
from komshu.users.service import require_active

SESSION_LIFETIME = timedelta(days=180)

# Built once, because every request runs it.
SELECT_SESSION_USER = (
    select(
        User.id, UserSession.id, UserSession.expires_at, User.role, User.status, User.ban_reason, User.locale
    )
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID
    session_expires_at: datetime
    role: UserRole
    status: UserStatus
    ban_reason: ModerationReason | None
    locale: Locale

    def require_unexpired_session(self) -> None:
        if self.session_expires_at <= get_current_time():
            raise UnauthenticatedError(f"session_id={self.session_id} has expired")

    def require_not_banned(self) -> None:
        if self.status is UserStatus.BANNED:
            raise UserBannedError(self.ban_reason)


async def authenticate_token(context: AppContext, *, token: str) -> AuthenticatedUser:
    """Check the token on a connection of its own, so that the request holds none during slow I/O."""
    session_id = decode_session_id(context.settings.jwt_secret, token)
    rows = await fetch_rows(context.database.read_engine, SELECT_SESSION_USER, {"session_id": session_id})
    return require_session_user(rows, session_id=session_id)


async def authenticate_token_on_connection(
    connection: AsyncConnection, settings: Settings, *, token: str
) -> AuthenticatedUser:
    """For a caller that holds a connection: waiting for a second one could deadlock the pool."""
    session_id = decode_session_id(settings.jwt_secret, token)
    result = await connection.execute(SELECT_SESSION_USER, {"session_id": session_id})
    return require_session_user(result.all(), session_id=session_id)


def require_session_user(rows: Rows, *, session_id: UUID) -> AuthenticatedUser:
    if not rows:
        raise UnauthenticatedError(f"session_id={session_id} has ended")
    user = AuthenticatedUser(*rows[0])
    user.require_unexpired_session()
    return user


async def verify_identity(verifier: IdentityVerifier, *, id_token: str) -> Identity:
    try:
        return await verifier.verify_id_token(id_token)
    except InvalidIdTokenError as error:
        raise UnauthenticatedError("idToken is invalid or expired") from error
    except IdentityProviderUnavailableError as error:
        raise SignInUnavailableError("Google's signing certificates are unreachable") from error


async def sign_in(db_session: AsyncSession, settings: Settings, *, identity: Identity) -> SignInResponse:
    auth_id_hash = hash_auth_id(settings, identity.subject)
    await refuse_banned_identity(db_session, auth_id_hash=auth_id_hash)
    refreshed_values = {"email": identity.verified_email, "auth_id_hash": auth_id_hash}
    result = await db_session.scalars(
        insert(User)
        .values(auth_id=identity.subject, display_name=suggest_name(identity), **refreshed_values)
        .on_conflict_do_update(index_elements=[User.auth_id], set_=refreshed_values)
        .returning(User)
    )
    user = result.one()
    require_active(user)

    session = UserSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db_session.add(session)
    await db_session.flush()
    return SignInResponse(token=encode_session_token(settings, session), user_id=user.id, is_new=user.is_new)


def suggest_name(identity: Identity) -> str | None:
    """Shorten "Deniz Öztürk" to "Deniz Ö.", for Profile setup to prefill."""
    match (identity.name or "").split():
        case [first_name, *_, last_name]:
            return f"{first_name} {last_name[0]}."
        case [first_name]:
            return first_name
        case _:
            return None


async def refuse_banned_identity(db_session: AsyncSession, *, auth_id_hash: str) -> None:
    """Look the ban up by hash, so that deleting the account does not end it."""
    ban_reason = await db_session.scalar(
        select(User.ban_reason).where(User.auth_id_hash == auth_id_hash, User.ban_reason.is_not(None))
    )
    if ban_reason:
        raise UserBannedError(ban_reason)


async def sign_out(db_session: AsyncSession, *, user: AuthenticatedUser) -> None:
    await db_session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    publish_event(db_session, EventType.SESSION_ENDED, resource_id=user.session_id, recipient_ids=[user.id])
