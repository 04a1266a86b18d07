from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.accounts.erasure import erase_personal_data
from komshu.core.events import EventType, publish_event
from komshu.listings.service import mark_removed
from komshu.moderation.reports import has_open_reports
from komshu.notifications.service import notify_about_deletion
from komshu.offers.closing import close_offers_of_user
from komshu.users.service import lock_users


async def delete_account(db_session: AsyncSession, *, user_id: UUID) -> None:
    user = (await lock_users(db_session, user_id))[user_id]
    if user.is_deleted:
        return

    for listing in await close_offers_of_user(db_session, user_id=user_id):
        await mark_removed(db_session, listing=listing)
    # Read before the erasure, which empties these columns.
    email, locale = user.email, user.locale

    # The hash lets a ban, present or still to be decided, apply to a new account with the same Google id.
    is_hash_needed = user.ban_reason is not None or await has_open_reports(db_session, user_id=user_id)
    await erase_personal_data(
        db_session, user_id=user_id, auth_id_hash=user.auth_id_hash if is_hash_needed else None
    )
    if email:
        notify_about_deletion(db_session, recipient_address=email, locale=locale)
    publish_event(db_session, EventType.USER_DELETED, resource_id=user_id, recipient_ids=[user_id])
