from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.pagination import Page, paginate
from komshu.models.listings import Listing
from komshu.models.moderation import ModerationAction, ModerationActionKind
from komshu.moderation.schemas import ModerationActionPublic
from komshu.users.service import get_user_summaries


async def list_actions(db_session: AsyncSession, *, page: int) -> Page[ModerationActionPublic]:
    statement = (
        select(ModerationAction, Listing.title)
        .outerjoin(Listing, Listing.id == ModerationAction.target_id)
        .order_by(ModerationAction.created_at.desc(), ModerationAction.id)
    )
    rows = (await db_session.execute(paginate(statement, page))).all()
    users = await get_user_summaries(
        db_session,
        [user_id for action, _ in rows for user_id in (action.moderator_id, action.target_user_id)],
    )
    return Page[ModerationActionPublic].from_items(
        [
            ModerationActionPublic(
                id=action.id,
                kind=action.kind,
                reason=action.reason,
                moderator=users[action.moderator_id],
                target_type=action.target_type,
                target_user=users[action.target_user_id],
                listing_title=listing_title or None,
                can_lift_ban=action.kind is ModerationActionKind.BAN and action.lifted_by_id is None,
                created_at=action.created_at,
            )
            for action, listing_title in rows
        ]
    )
