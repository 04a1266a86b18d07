import asyncio
from types import SimpleNamespace
from uuid import uuid4

import pytest

from komshu.models.chat import Message, MessageKind
from komshu.models.enums import ListingStatus
from komshu.models.moderation import Report
from komshu.moderation.router import REPORT_RATE_LIMIT
from tests.support.moderation import create_report, post_report
from tests.support.offers import create_offer
from tests.support.responses import get_refusal


async def test_report_is_created_open_with_its_reason_and_note(client, neighbor, listing):
    response = await post_report(client, neighbor, "listing", listing, reason="prohibited", note=" A knife. ")

    report = response.json()
    assert response.status_code == 201
    assert (report["status"], report["reason"], report["note"]) == ("open", "prohibited", "A knife.")


async def test_blank_note_is_stored_as_null(client, neighbor, user):
    response = await post_report(client, neighbor, "user", user, note="  ")

    assert response.json()["note"] is None


@pytest.mark.parametrize("overrides", [{"note": "x" * 501}, {"note": "a\x00b"}, {"reason": "boring"}])
async def test_invalid_report_is_refused(client, neighbor, listing, overrides):
    response = await post_report(client, neighbor, "listing", listing, **overrides)

    assert get_refusal(response) == (422, "VALIDATION_FAILED")


async def test_repeated_report_returns_the_first(client, neighbor, listing):
    report_id = await create_report(client, neighbor, "listing", listing)

    assert await create_report(client, neighbor, "listing", listing) == report_id


async def test_parallel_repeats_create_one_report(client, factory, neighbor, listing):
    await asyncio.gather(*(create_report(client, neighbor, "listing", listing) for _ in range(4)))

    assert await factory.count_rows(Report) == 1


async def test_own_content_cannot_be_reported(client, user, listing):
    response = await post_report(client, user, "listing", listing)

    assert get_refusal(response) == (422, "CANNOT_TARGET_SELF")


@pytest.mark.parametrize("target_type", ["listing", "user", "message"])
async def test_unknown_target_is_not_found(client, user, target_type):
    response = await post_report(client, user, target_type, SimpleNamespace(id=uuid4()))

    assert get_refusal(response) == (404, f"{target_type.upper()}_NOT_FOUND")


async def test_removed_listing_is_not_found(client, factory, user, neighbor):
    listing = await factory.create_listing(user, status=ListingStatus.REMOVED)

    response = await post_report(client, neighbor, "listing", listing)

    assert get_refusal(response) == (404, "LISTING_NOT_FOUND")


async def test_block_does_not_prevent_a_report(client, factory, user, neighbor):
    await factory.create_block(blocker=user, blocked=neighbor)

    response = await post_report(client, neighbor, "user", user)

    assert response.status_code == 201


async def test_message_in_another_chat_is_not_found(client, factory, message):
    third_user = await factory.create_user()

    response = await post_report(client, third_user, "message", message)

    assert get_refusal(response) == (404, "MESSAGE_NOT_FOUND")


async def test_system_message_is_not_found(client, factory, user, neighbor):
    await create_offer(factory, sender=user, owner=neighbor)
    [system_message] = await factory.list_rows(Message, Message.kind == MessageKind.SYSTEM)

    response = await post_report(client, neighbor, "message", system_message)

    assert get_refusal(response) == (404, "MESSAGE_NOT_FOUND")


async def test_reports_past_the_rate_limit_are_refused(client, neighbor, listing):
    for _ in range(REPORT_RATE_LIMIT.amount):
        await create_report(client, neighbor, "listing", listing)

    response = await post_report(client, neighbor, "listing", listing)

    assert get_refusal(response) == (429, "RATE_LIMITED")
