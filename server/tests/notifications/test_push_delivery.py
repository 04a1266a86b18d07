from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.integrations.push import (
    DEVICE_NOT_REGISTERED,
    MESSAGE_RATE_EXCEEDED,
    PushRequestRejectedError,
    PushServiceUnavailableError,
    PushTicket,
)
from komshu.models.notifications import DeviceToken, PendingPushReceipt
from komshu.notifications import push_receipts
from komshu.notifications.push_content import Push, PushContent
from komshu.notifications.push_delivery import deliver_push, deliver_pushes
from komshu.notifications.push_receipts import DeviceTicket, check_receipts, record_tickets
from komshu.notifications.schemas import MatchesPushData, PushData
from tests.support.notifications import build_push_token, get_pushes, register_device

CONTENT = PushContent("Title", "Body", PushData(MatchesPushData(screen="matches")))


@pytest.fixture
async def phone(client, user):
    await register_device(client, user)
    return user


@pytest.fixture
async def tablet(client, factory, user):
    session = await factory.create_session(user.id)
    await register_device(client, session)
    return session


async def list_tokens(factory):
    return [device.token for device in await factory.list_rows(DeviceToken)]


async def check_receipts_after(context, delay):
    with time_machine.travel(get_current_time() + delay):
        await check_receipts(context)


async def test_every_device_gets_the_push(context, adapters, phone, tablet):
    await deliver_push(context, CONTENT, recipient_id=phone.id)

    assert len(get_pushes(adapters, phone)) == len(get_pushes(adapters, tablet)) == 1


async def test_token_that_ticket_reports_as_unregistered_is_deleted(
    context, adapters, factory, phone, tablet
):
    adapters.push_sender.ticket_error_codes_by_token[build_push_token(phone)] = DEVICE_NOT_REGISTERED

    await deliver_push(context, CONTENT, recipient_id=phone.id)

    assert await list_tokens(factory) == [build_push_token(tablet)]
    assert len(get_pushes(adapters, tablet)) == 1


async def test_token_that_receipt_reports_as_unregistered_is_deleted(
    context, adapters, factory, phone, tablet
):
    adapters.push_sender.receipt_error_codes_by_token[build_push_token(phone)] = DEVICE_NOT_REGISTERED
    await deliver_push(context, CONTENT, recipient_id=phone.id)

    await check_receipts_after(context, timedelta(minutes=15))

    assert await list_tokens(factory) == [build_push_token(tablet)]


async def test_token_survives_other_errors(context, adapters, factory, phone):
    adapters.push_sender.ticket_error_codes_by_token[build_push_token(phone)] = "InvalidCredentials"

    await deliver_push(context, CONTENT, recipient_id=phone.id)

    assert await list_tokens(factory) == [build_push_token(phone)]


@pytest.mark.parametrize(("delay_minutes", "expected_pending_count"), [(14, 1), (15, 0)])
async def test_receipt_is_checked_after_15_minutes(
    context, factory, phone, delay_minutes, expected_pending_count
):
    await deliver_push(context, CONTENT, recipient_id=phone.id)

    await check_receipts_after(context, timedelta(minutes=delay_minutes))

    assert await factory.count_rows(PendingPushReceipt) == expected_pending_count


@pytest.mark.parametrize(("delay_hours", "expected_pending_count"), [(23, 1), (25, 0)])
async def test_missing_receipt_is_awaited_for_a_day(
    context, factory, phone, delay_hours, expected_pending_count
):
    await factory.insert(PendingPushReceipt(ticket_id="no-receipt", token=build_push_token(phone)))

    await check_receipts_after(context, timedelta(hours=delay_hours))

    assert await factory.count_rows(PendingPushReceipt) == expected_pending_count


async def test_receipts_beyond_one_batch_are_checked(context, factory, monkeypatch, phone, tablet):
    monkeypatch.setattr(push_receipts, "RECEIPT_BATCH_SIZE", 1)
    await deliver_push(context, CONTENT, recipient_id=phone.id)

    await check_receipts_after(context, timedelta(minutes=15))

    assert await factory.count_rows(PendingPushReceipt) == 0


async def test_outage_raises_so_that_job_is_retried(context, adapters, phone):
    adapters.push_sender.error = PushServiceUnavailableError()

    with pytest.raises(PushServiceUnavailableError):
        await deliver_push(context, CONTENT, recipient_id=phone.id)


async def test_exceeded_rate_raises_so_that_job_is_retried(context, adapters, phone):
    adapters.push_sender.ticket_error_codes_by_token[build_push_token(phone)] = MESSAGE_RATE_EXCEEDED

    with pytest.raises(PushServiceUnavailableError):
        await deliver_push(context, CONTENT, recipient_id=phone.id)


async def test_rejected_request_is_not_retried(context, adapters, phone):
    adapters.push_sender.error = PushRequestRejectedError()

    assert await deliver_push(context, CONTENT, recipient_id=phone.id) is False


async def test_sign_out_during_a_push_leaves_no_pending_receipt(client, context, factory, phone):
    await client.post("/auth/sign-out", headers=phone.headers)

    await record_tickets(context, [DeviceTicket(build_push_token(phone), PushTicket(id="ticket"))])

    assert await factory.count_rows(PendingPushReceipt) == 0


async def test_two_pushes_to_one_user_in_a_batch_both_await_a_receipt(context, factory, phone):
    await deliver_pushes(context, [Push(phone.id, CONTENT), Push(phone.id, CONTENT)])

    assert await factory.count_rows(PendingPushReceipt) == 2


async def test_each_push_of_a_batch_gets_the_tickets_of_its_own_devices(context, neighbor, phone, tablet):
    tickets_by_push = await deliver_pushes(context, [Push(neighbor.id, CONTENT), Push(phone.id, CONTENT)])

    assert [len(tickets) for tickets in tickets_by_push] == [0, 2]
