import asyncio
from datetime import datetime, timedelta, timezone

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.models.chat import Message, SystemMessageCode
from tests.support.notifications import get_pushes, register_device
from tests.support.offers import create_offer
from tests.support.responses import get_refusal


async def get_meetup(client, offer, participant):
    return await client.get(f"/offers/{offer.id}/meetup", headers=participant.headers)


async def count_system_messages(factory, code):
    return await factory.count_rows(Message, Message.system_code == code)


async def test_offer_has_no_meetup_at_first(client, offer, user):
    response = await get_meetup(client, offer, user)

    assert (response.status_code, response.json()) == (200, None)


async def test_other_side_sees_the_proposal(client, offer, user, neighbor, propose_meetup):
    await propose_meetup(neighbor)

    meetup = (await get_meetup(client, offer, user)).json()
    assert (meetup["status"], meetup["placeName"]) == ("proposed", "Ferry pier")


async def test_time_with_an_offset_is_returned_as_the_same_instant_in_utc(user, meetup_time, propose_meetup):
    istanbul_time = meetup_time.astimezone(timezone(timedelta(hours=3)))

    response = await propose_meetup(user, scheduledAt=istanbul_time.isoformat())

    assert response.json()["scheduledAt"] == meetup_time.strftime("%Y-%m-%dT%H:%M:%SZ")


async def test_time_without_an_offset_is_refused(user, meetup_time, propose_meetup):
    response = await propose_meetup(user, scheduledAt=meetup_time.replace(tzinfo=None).isoformat())

    assert get_refusal(response) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize("lead_time", [timedelta(minutes=-1), timedelta(days=61)])
async def test_time_outside_the_next_60_days_is_refused(user, propose_meetup, lead_time):
    response = await propose_meetup(user, scheduledAt=(get_current_time() + lead_time).isoformat())

    assert get_refusal(response) == (422, "INVALID_MEETUP_TIME")


async def test_time_at_the_end_of_the_calendar_is_refused(user, propose_meetup):
    latest_time = datetime.max.replace(tzinfo=timezone(timedelta(hours=-12)))

    response = await propose_meetup(user, scheduledAt=latest_time.isoformat())

    assert get_refusal(response) == (422, "INVALID_MEETUP_TIME")


@pytest.mark.parametrize("place_name", ["", "   ", "a" * 101, "pier\x00"])
async def test_invalid_place_name_is_refused(user, propose_meetup, place_name):
    assert get_refusal(await propose_meetup(user, placeName=place_name)) == (422, "VALIDATION_FAILED")


async def test_pending_offer_can_have_no_meetup(client, factory, user, neighbor, meetup_time):
    pending_offer = await create_offer(factory, sender=neighbor, owner=user)
    body = {"scheduledAt": meetup_time.isoformat(), "placeName": "Ferry pier"}

    response = await client.put(f"/offers/{pending_offer.id}/meetup", json=body, headers=user.headers)

    assert get_refusal(response) == (409, "INVALID_OFFER_STATUS")


async def test_third_user_cannot_read_the_meetup(client, factory, offer):
    response = await get_meetup(client, offer, await factory.create_user())

    assert get_refusal(response) == (404, "OFFER_NOT_FOUND")


async def test_third_user_cannot_propose(factory, propose_meetup):
    assert get_refusal(await propose_meetup(await factory.create_user())) == (404, "OFFER_NOT_FOUND")


async def test_third_user_cannot_confirm(factory, user, propose_meetup, confirm_meetup):
    await propose_meetup(user)

    assert get_refusal(await confirm_meetup(await factory.create_user())) == (404, "OFFER_NOT_FOUND")


async def test_other_side_confirms(user, neighbor, propose_meetup, confirm_meetup):
    await propose_meetup(user)

    assert (await confirm_meetup(neighbor)).json()["status"] == "confirmed"


async def test_proposer_cannot_confirm(user, propose_meetup, confirm_meetup):
    await propose_meetup(user)

    assert get_refusal(await confirm_meetup(user)) == (403, "FORBIDDEN")


async def test_missing_meetup_cannot_be_confirmed(user, confirm_meetup):
    assert get_refusal(await confirm_meetup(user)) == (404, "NOT_FOUND")


async def test_replaced_proposal_cannot_be_confirmed(user, neighbor, propose_meetup, confirm_meetup):
    await propose_meetup(user)
    await propose_meetup(user, placeName="Library")

    assert get_refusal(await confirm_meetup(neighbor, version=1)) == (409, "MEETUP_CHANGED")


async def test_proposal_whose_time_has_passed_cannot_be_confirmed(
    user, neighbor, meetup_time, propose_meetup, confirm_meetup
):
    await propose_meetup(user)

    with time_machine.travel(meetup_time + timedelta(minutes=1)):
        response = await confirm_meetup(neighbor)

    assert get_refusal(response) == (422, "INVALID_MEETUP_TIME")


async def test_proposal_of_a_cancelled_offer_cannot_be_confirmed(
    client, offer, user, neighbor, propose_meetup, confirm_meetup
):
    await propose_meetup(user)
    await client.post(f"/offers/{offer.id}/cancel", headers=user.headers)

    assert get_refusal(await confirm_meetup(neighbor)) == (409, "INVALID_OFFER_STATUS")


async def test_first_proposer_can_confirm_the_other_sides_proposal(
    user, neighbor, propose_meetup, confirm_meetup
):
    await propose_meetup(user)
    await propose_meetup(neighbor, placeName="Library")

    meetup = (await confirm_meetup(user, version=2)).json()

    assert (meetup["status"], meetup["placeName"]) == ("confirmed", "Library")


async def test_changing_a_confirmed_meetup_needs_a_new_confirmation(
    user, neighbor, propose_meetup, confirm_meetup
):
    await propose_meetup(user)
    await confirm_meetup(neighbor)

    assert (await propose_meetup(user, placeName="Library")).json()["status"] == "proposed"


async def test_parallel_proposals_get_different_versions(user, neighbor, propose_meetup):
    responses = await asyncio.gather(propose_meetup(user), propose_meetup(neighbor))

    assert {response.json()["version"] for response in responses} == {1, 2}


async def test_repeated_proposal_posts_one_chat_message(factory, user, propose_meetup):
    await propose_meetup(user)
    await propose_meetup(user)

    assert await count_system_messages(factory, SystemMessageCode.MEETUP_PROPOSED) == 1


async def test_repeated_confirmation_posts_one_chat_message(
    factory, user, neighbor, propose_meetup, confirm_meetup
):
    await propose_meetup(user)

    await confirm_meetup(neighbor)
    await confirm_meetup(neighbor)

    assert await count_system_messages(factory, SystemMessageCode.MEETUP_CONFIRMED) == 1


async def test_proposal_notifies_the_other_side(client, adapters, user, neighbor, propose_meetup, run_jobs):
    await register_device(client, neighbor)

    await propose_meetup(user)
    await run_jobs()

    assert len(get_pushes(adapters, neighbor)) == 1


async def test_confirmation_notifies_the_proposer(
    client, adapters, user, neighbor, propose_meetup, confirm_meetup, run_jobs
):
    await register_device(client, user)
    await propose_meetup(user)

    await confirm_meetup(neighbor)
    await run_jobs()

    assert [push.body for push in get_pushes(adapters, user)] == ["Elif confirmed the meetup."]
