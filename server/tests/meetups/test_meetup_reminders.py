import asyncio
from datetime import timedelta

import pytest
import time_machine

from komshu.meetups.jobs import REMINDER_LEAD_TIME, send_meetup_reminders
from tests.support.notifications import get_pushes, register_device


@pytest.fixture(autouse=True)
async def register_devices(client, user, neighbor):
    await register_device(client, user)
    await register_device(client, neighbor)


@pytest.fixture
async def confirmed_meetup(user, neighbor, propose_meetup, confirm_meetup):
    await propose_meetup(user)
    await confirm_meetup(neighbor)


@pytest.fixture
def send_reminders_at(context, run_jobs):
    async def send(current_time, *, process_count=1):
        with time_machine.travel(current_time):
            await asyncio.gather(*(send_meetup_reminders(context) for _ in range(process_count)))
            await run_jobs()

    return send


def count_reminders(adapters, user):
    return sum(push.body.startswith("Your meetup") for push in get_pushes(adapters, user))


async def test_both_are_reminded_two_hours_before(
    adapters, user, neighbor, confirmed_meetup, meetup_time, send_reminders_at
):
    await send_reminders_at(meetup_time - timedelta(hours=2))

    assert count_reminders(adapters, user) == count_reminders(adapters, neighbor) == 1


async def test_nobody_is_reminded_earlier(adapters, user, confirmed_meetup, meetup_time, send_reminders_at):
    await send_reminders_at(meetup_time - REMINDER_LEAD_TIME - timedelta(minutes=1))

    assert count_reminders(adapters, user) == 0


async def test_later_run_does_not_remind_again(
    adapters, user, confirmed_meetup, meetup_time, send_reminders_at
):
    await send_reminders_at(meetup_time - REMINDER_LEAD_TIME)
    await send_reminders_at(meetup_time - timedelta(hours=1))

    assert count_reminders(adapters, user) == 1


async def test_parallel_processes_remind_once(
    adapters, user, confirmed_meetup, meetup_time, send_reminders_at
):
    await send_reminders_at(meetup_time - REMINDER_LEAD_TIME, process_count=3)

    assert count_reminders(adapters, user) == 1


async def test_unconfirmed_proposal_has_no_reminder(
    adapters, user, propose_meetup, meetup_time, send_reminders_at
):
    await propose_meetup(user)

    await send_reminders_at(meetup_time - REMINDER_LEAD_TIME)

    assert count_reminders(adapters, user) == 0


async def test_new_proposal_cancels_the_reminder(
    adapters, user, confirmed_meetup, propose_meetup, meetup_time, send_reminders_at
):
    await propose_meetup(user, placeName="Library")

    await send_reminders_at(meetup_time - REMINDER_LEAD_TIME)

    assert count_reminders(adapters, user) == 0


async def test_rescheduled_meetup_has_its_own_reminder(
    adapters, user, neighbor, confirmed_meetup, propose_meetup, confirm_meetup, meetup_time, send_reminders_at
):
    await send_reminders_at(meetup_time - REMINDER_LEAD_TIME)
    new_time = meetup_time + timedelta(days=1)
    await propose_meetup(user, scheduledAt=new_time.isoformat())
    await confirm_meetup(neighbor, version=2)

    await send_reminders_at(new_time - REMINDER_LEAD_TIME)

    assert count_reminders(adapters, user) == 2


async def test_cancelled_offer_has_no_reminder(
    client, adapters, offer, user, confirmed_meetup, meetup_time, send_reminders_at
):
    await client.post(f"/offers/{offer.id}/cancel", headers=user.headers)

    await send_reminders_at(meetup_time - REMINDER_LEAD_TIME)

    assert count_reminders(adapters, user) == 0


async def test_meetup_that_has_passed_has_no_reminder(
    adapters, user, confirmed_meetup, meetup_time, send_reminders_at
):
    await send_reminders_at(meetup_time + timedelta(minutes=1))

    assert count_reminders(adapters, user) == 0
