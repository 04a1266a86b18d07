from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentUser, limit_rate
from komshu.core.context import DatabaseSession
from komshu.core.rate_limits import HOUR_SECONDS, RateLimit
from komshu.listings.details import get_listing
from komshu.listings.schemas import ListingPublic
from komshu.moderation import admin_router, reports, verdicts
from komshu.moderation.schemas import ReportCreate, ReportPublic

REPORT_RATE_LIMIT = RateLimit(30, HOUR_SECONDS)

router = APIRouter(tags=["moderation"])
router.include_router(admin_router.router)


@router.post("/listings/{listing_id}/appeal")
async def appeal_rejection(listing_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> ListingPublic:
    await verdicts.appeal_rejection(db_session, listing_id=listing_id, owner_id=user.id)
    return await get_listing(db_session, listing_id=listing_id, viewer_id=user.id)


@router.post(
    "/reports", status_code=HTTPStatus.CREATED, dependencies=[limit_rate("report", REPORT_RATE_LIMIT)]
)
async def create_report(body: ReportCreate, user: CurrentUser, db_session: DatabaseSession) -> ReportPublic:
    report = await reports.create_report(db_session, reporter_id=user.id, body=body)
    return ReportPublic.model_validate(report)
