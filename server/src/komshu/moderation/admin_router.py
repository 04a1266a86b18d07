from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentModerator
from komshu.core.context import DatabaseSession
from komshu.core.pagination import Page, PageNumber
from komshu.moderation import history
from komshu.moderation.queue import counts, listings, reports
from komshu.moderation.schemas import (
    ListingDecision,
    ModerationActionPublic,
    QueueCounts,
    QueueListing,
    ReportDecision,
    ReportGroup,
)
from komshu.workflows import ban, moderator_decisions

router = APIRouter(prefix="/admin")


@router.get("/counts")
async def count_queue_items(moderator: CurrentModerator, db_session: DatabaseSession) -> QueueCounts:
    return await counts.count_queue_items(db_session, moderator_id=moderator.id)


@router.get("/reports")
async def list_report_groups(
    moderator: CurrentModerator, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[ReportGroup]:
    return await reports.list_report_groups(db_session, moderator_id=moderator.id, page=page)


@router.get("/flagged-listings")
async def list_flagged_listings(
    moderator: CurrentModerator, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[QueueListing]:
    return await listings.list_flagged_listings(db_session, moderator_id=moderator.id, page=page)


@router.get("/rejected-listings")
async def list_rejected_listings(
    moderator: CurrentModerator, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[QueueListing]:
    return await listings.list_rejected_listings(db_session, moderator_id=moderator.id, page=page)


@router.get("/history")
async def list_moderation_actions(
    _: CurrentModerator, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[ModerationActionPublic]:
    return await history.list_actions(db_session, page=page)


@router.post("/listings/{listing_id}/decision", status_code=HTTPStatus.NO_CONTENT)
async def decide_listing(
    listing_id: UUID, body: ListingDecision, moderator: CurrentModerator, db_session: DatabaseSession
) -> None:
    await moderator_decisions.decide_listing(
        db_session, listing_id=listing_id, moderator_id=moderator.id, decision=body
    )


@router.post("/reports/{report_id}/decision", status_code=HTTPStatus.NO_CONTENT)
async def decide_report(
    report_id: UUID, body: ReportDecision, moderator: CurrentModerator, db_session: DatabaseSession
) -> None:
    await moderator_decisions.decide_report(
        db_session, report_id=report_id, moderator_id=moderator.id, decision=body
    )


@router.post("/bans/{action_id}/lift", status_code=HTTPStatus.NO_CONTENT)
async def lift_ban(action_id: UUID, moderator: CurrentModerator, db_session: DatabaseSession) -> None:
    await ban.lift_ban(db_session, action_id=action_id, moderator_id=moderator.id)
