from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.offers import jobs
from komshu.offers.jobs import expire_offers, send_offer_reminders
from tests.support.offers import get_offer_outcome, post_offer_action


async def test_pending_offer_expires_after_14_days(run_after, factory, pending_offer):
    await run_after(expire_offers, days=14)

    assert await get_offer_outcome(factory, pending_offer) == ("expired", "expired")


async def test_younger_offer_stays_pending(run_after, factory, pending_offer):
    await run_after(expire_offers, days=13, hours=23)

    assert await get_offer_outcome(factory, pending_offer) == ("pending", None)


async def test_accepted_offer_does_not_expire(run_after, factory, accepted_offer):
    await run_after(expire_offers, days=15)

    assert await get_offer_outcome(factory, accepted_offer) == ("accepted", None)


async def test_expiry_continues_past_the_first_batch(
    run_after, monkeypatch, factory, pending_offer, rival_offer
):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 1)

    await run_after(expire_offers, days=14)

    outcomes = [await get_offer_outcome(factory, offer) for offer in (pending_offer, rival_offer)]
    assert outcomes == [("expired", "expired")] * 2


async def test_expiry_notifies_the_sender(run_after, neighbor, pending_offer, get_notified_kinds):
    await run_after(expire_offers, days=14)

    assert await get_notified_kinds(neighbor) == ["expired"]


async def test_owner_is_reminded_once_after_48_hours(run_after, user, pending_offer, get_notified_kinds):
    await run_after(send_offer_reminders, hours=48)
    await run_after(send_offer_reminders, hours=96)

    assert await get_notified_kinds(user) == ["received", "response_reminder"]


async def test_owner_is_not_reminded_before_48_hours(run_after, user, pending_offer, get_notified_kinds):
    await run_after(send_offer_reminders, hours=47)

    assert await get_notified_kinds(user) == ["received"]


async def test_closed_offer_has_no_reminder(run_after, client, user, pending_offer, get_notified_kinds):
    await post_offer_action(client, pending_offer, "decline", user)

    await run_after(send_offer_reminders, days=5)

    assert await get_notified_kinds(user) == ["received"]


@pytest.mark.parametrize("role", ["owner", "sender"])
async def test_each_side_is_reminded_once_3_days_after_acceptance(
    run_after, accepted_offer, get_notified_kinds, role
):
    await run_after(send_offer_reminders, days=3)
    await run_after(send_offer_reminders, days=6)

    assert (await get_notified_kinds(getattr(accepted_offer, role))).count("handover_reminder") == 1


async def test_accepted_offer_has_no_reminder_before_3_days(
    run_after, user, accepted_offer, get_notified_kinds
):
    await run_after(send_offer_reminders, hours=71)

    assert await get_notified_kinds(user) == ["received"]


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(71, False), (72, True)])
async def test_handover_is_overdue_after_3_days(client, user, accepted_offer, elapsed_hours, expected):
    with time_machine.travel(get_current_time() + timedelta(hours=elapsed_hours)):
        response = await client.get(f"/offers/{accepted_offer.id}", headers=user.headers)

    assert response.json()["isHandoverOverdue"] is expected
