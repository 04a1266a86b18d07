from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from komshu.chat.service import post_system_message
from komshu.core.clock import get_current_time
from komshu.core.errors import ForbiddenError, NotFoundError
from komshu.meetups.errors import InvalidMeetupTimeError, MeetupChangedError
from komshu.meetups.schemas import MeetupProposal, MeetupPublic
from komshu.models.chat import SystemMessageCode
from komshu.models.meetups import Meetup, MeetupStatus
from komshu.models.offers import Offer, OfferStatus
from komshu.notifications.kinds import OfferNotificationKind
from komshu.notifications.service import notify_about_offer
from komshu.offers.locking import lock_participant_offer
from komshu.offers.queries import get_participant_offer
from komshu.offers.states import require_status

MAX_LEAD_TIME = timedelta(days=60)

ANNOUNCEMENTS = {
    MeetupStatus.PROPOSED: (SystemMessageCode.MEETUP_PROPOSED, OfferNotificationKind.MEETUP_PROPOSED),
    MeetupStatus.CONFIRMED: (SystemMessageCode.MEETUP_CONFIRMED, OfferNotificationKind.MEETUP_CONFIRMED),
}


async def find_meetup(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> MeetupPublic | None:
    await get_participant_offer(db_session, offer_id=offer_id, user_id=user_id)
    meetup = await db_session.get(Meetup, offer_id)
    return MeetupPublic.model_validate(meetup) if meetup else None


async def propose_meetup(
    db_session: AsyncSession, *, offer_id: UUID, user_id: UUID, proposal: MeetupProposal
) -> MeetupPublic:
    """Replace the offer's meetup, even a confirmed one. Repeating one's own proposal changes nothing."""
    offer = await lock_accepted_offer(db_session, offer_id=offer_id, user_id=user_id)
    require_upcoming_time(proposal.scheduled_at)
    meetup = await db_session.get(Meetup, offer_id)
    if meetup is None:
        meetup = Meetup(offer_id=offer_id, version=0)
    elif is_repeated_proposal(meetup, proposal, user_id=user_id):
        return MeetupPublic.model_validate(meetup)

    meetup.proposer_id = user_id
    meetup.scheduled_at = proposal.scheduled_at.astimezone(UTC)
    meetup.place_name = proposal.place_name
    meetup.status = MeetupStatus.PROPOSED
    meetup.version += 1
    meetup.is_reminder_pending = False
    db_session.add(meetup)
    await announce_meetup(db_session, meetup, offer=offer, actor_id=user_id)
    return MeetupPublic.model_validate(meetup)


async def confirm_meetup(
    db_session: AsyncSession, *, offer_id: UUID, user_id: UUID, version: int
) -> MeetupPublic:
    offer = await lock_accepted_offer(db_session, offer_id=offer_id, user_id=user_id)
    meetup = await db_session.get(Meetup, offer_id)
    if meetup is None:
        raise NotFoundError(f"offer_id={offer_id} has no meetup")
    if meetup.version != version:
        raise MeetupChangedError(
            f"The meetup has version={meetup.version}; the caller sent version={version}"
        )
    if meetup.proposer_id == user_id:
        raise ForbiddenError(f"user_id={user_id} proposed the meetup; only the other participant can confirm")

    if meetup.status is MeetupStatus.PROPOSED:
        require_upcoming_time(meetup.scheduled_at)
        meetup.status = MeetupStatus.CONFIRMED
        meetup.is_reminder_pending = True
        await announce_meetup(db_session, meetup, offer=offer, actor_id=user_id)
    return MeetupPublic.model_validate(meetup)


async def lock_accepted_offer(db_session: AsyncSession, *, offer_id: UUID, user_id: UUID) -> Offer:
    """The offer's lock also guards its meetup. A block, ban or deletion has cancelled the offer by then."""
    offer = await lock_participant_offer(db_session, offer_id=offer_id, user_id=user_id)
    require_status(offer, OfferStatus.ACCEPTED)
    return offer


def require_upcoming_time(scheduled_at: datetime) -> None:
    current_time = get_current_time()
    if not current_time < scheduled_at <= current_time + MAX_LEAD_TIME:
        raise InvalidMeetupTimeError(
            f"scheduledAt={scheduled_at.isoformat()} is not within the next {MAX_LEAD_TIME.days} days"
        )


def is_repeated_proposal(meetup: Meetup, proposal: MeetupProposal, *, user_id: UUID) -> bool:
    return (
        meetup.proposer_id == user_id
        and meetup.scheduled_at == proposal.scheduled_at
        and meetup.place_name == proposal.place_name
    )


async def announce_meetup(db_session: AsyncSession, meetup: Meetup, *, offer: Offer, actor_id: UUID) -> None:
    message_code, notification_kind = ANNOUNCEMENTS[meetup.status]
    await post_system_message(
        db_session, message_code, offer_id=offer.id, actor_id=actor_id, meetup_time=meetup.scheduled_at
    )
    notify_about_offer(
        db_session, notification_kind, offer_id=offer.id, recipient_id=offer.get_counterpart_id(actor_id)
    )
