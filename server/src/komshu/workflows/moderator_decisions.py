"""Applies a moderator's decision about an item of the admin queue, and records it in the history."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.errors import NotFoundError
from komshu.core.statements import USER_ID
from komshu.listings.errors import InvalidListingStatusError, ListingNotFoundError
from komshu.listings.service import lock_listing
from komshu.models.listings import Listing
from komshu.models.moderation import ModerationAction, Report, ReportStatus, ReportTargetType
from komshu.models.moderation import ModerationActionKind as Kind
from komshu.moderation.errors import AlreadyModeratedError
from komshu.moderation.reports import resolve_reports, resolve_reports_up_to
from komshu.moderation.schemas import ListingDecision, ListingSanction, ReportDecision, ReportSanction
from komshu.moderation.verdicts import approve_listing, reject_listing
from komshu.notifications.kinds import ListingNotificationKind
from komshu.notifications.service import notify_about_listing
from komshu.workflows.account_groups import erase_unneeded_hashes, lock_accounts
from komshu.workflows.ban import ban_accounts
from komshu.workflows.content_removal import remove_content

SELECT_DECISION_IN_FORCE = select(ModerationAction).where(
    ModerationAction.target_user_id == USER_ID,
    ModerationAction.target_id == bindparam("target_id"),
    ModerationAction.listing_version.is_not_distinct_from(bindparam("listing_version")),
    ModerationAction.report_id.is_not_distinct_from(bindparam("report_id")),
    ModerationAction.lifted_by_id.is_(None),
)


async def decide_listing(
    db_session: AsyncSession, *, listing_id: UUID, moderator_id: UUID, decision: ListingDecision
) -> None:
    listing = await db_session.get(Listing, listing_id)
    if listing is None:
        raise ListingNotFoundError(f"listing_id={listing_id} does not exist")
    accounts = await lock_accounts(db_session, moderator_id=moderator_id, user_id=listing.owner_id)
    action = ModerationAction(
        moderator_id=moderator_id,
        kind=decision.action,
        reason=decision.reason if isinstance(decision, ListingSanction) else None,
        target_type=ReportTargetType.LISTING,
        target_id=listing_id,
        target_user_id=listing.owner_id,
        listing_version=decision.version,
    )
    if not await claim_queue_item(db_session, action):
        return
    await db_session.refresh(listing)
    require_queued_listing(listing, decision)

    if decision.action is Kind.APPROVE:
        await approve_listing(db_session, listing=await lock_listing(db_session, listing_id=listing_id))
        notify_about_listing(
            db_session, ListingNotificationKind.APPROVED, listing_id=listing_id, recipient_id=listing.owner_id
        )
    elif decision.action is Kind.SEND_BACK:
        await lock_listing(db_session, listing_id=listing_id)
        reject_listing(db_session, listing=listing, reason=decision.reason, is_by_moderator=True)
    elif decision.action is Kind.REMOVE:
        await remove_content(
            db_session,
            target_type=ReportTargetType.LISTING,
            target_id=listing_id,
            author_id=listing.owner_id,
            reason=decision.reason,
        )
    else:
        await ban_accounts(db_session, accounts=accounts, reason=decision.reason)


def require_queued_listing(listing: Listing, decision: ListingDecision) -> None:
    if listing.version != decision.version:
        raise AlreadyModeratedError(
            f"listing_id={listing.id} has version={listing.version}; expected version={decision.version}"
        )
    # A listing that can be appealed is one that was rejected automatically.
    if not (listing.is_waiting_for_moderator or listing.can_appeal):
        raise AlreadyModeratedError(f"listing_id={listing.id} has status={listing.status} and is not queued")
    if decision.action is Kind.SEND_BACK and not listing.is_waiting_for_moderator:
        raise InvalidListingStatusError(f"listing_id={listing.id} is already rejected; expected a flag_cause")


async def decide_report(
    db_session: AsyncSession, *, report_id: UUID, moderator_id: UUID, decision: ReportDecision
) -> None:
    """Decide the reports about a target. `report_id` is the last of them that the moderator saw."""
    report = await db_session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    accounts = await lock_accounts(db_session, moderator_id=moderator_id, user_id=report.target_user_id)
    action = ModerationAction(
        moderator_id=moderator_id,
        kind=decision.action,
        reason=decision.reason if isinstance(decision, ReportSanction) else None,
        target_type=report.target_type,
        target_id=report.target_id,
        target_user_id=report.target_user_id,
        report_id=report_id,
    )
    if not await claim_queue_item(db_session, action):
        return
    await db_session.refresh(report)
    if report.status is not ReportStatus.OPEN:
        raise AlreadyModeratedError(f"report_id={report_id} has status={report.status}; expected status=open")

    if decision.action is Kind.DISMISS:
        # A later report may be about different content, so it stays in the queue.
        await resolve_reports_up_to(db_session, report=report)
    else:
        if decision.action is Kind.BAN:
            await ban_accounts(db_session, accounts=accounts, reason=decision.reason)
        # A ban hides the profile, but a listing or message would stay visible in offers and chats.
        if decision.action is Kind.REMOVE or report.target_type is not ReportTargetType.USER:
            await remove_content(
                db_session,
                target_type=report.target_type,
                target_id=report.target_id,
                author_id=report.target_user_id,
                reason=decision.reason,
            )
        else:
            await resolve_reports(db_session, target_id=report.target_id)
    await erase_unneeded_hashes(db_session, accounts=accounts)


async def claim_queue_item(db_session: AsyncSession, action: ModerationAction) -> bool:
    """Record `action` as the only decision about its item. Return False if it is a retry of that decision."""
    earlier_action = await db_session.scalar(
        SELECT_DECISION_IN_FORCE,
        {
            "user_id": action.target_user_id,
            "target_id": action.target_id,
            "listing_version": action.listing_version,
            "report_id": action.report_id,
        },
    )
    if earlier_action is None:
        db_session.add(action)
        return True
    if (earlier_action.moderator_id, earlier_action.kind) == (action.moderator_id, action.kind):
        return False
    raise AlreadyModeratedError(f"target_id={action.target_id} was decided with action={earlier_action.kind}")
