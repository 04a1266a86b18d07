from datetime import timedelta

import pytest
import time_machine

from komshu.core.clock import get_current_time
from komshu.integrations.mail import MailRejectedError, MailServerUnavailableError
from komshu.integrations.push import DEVICE_NOT_REGISTERED
from komshu.models.enums import Locale
from komshu.models.notifications import MailThrottle
from komshu.notifications.jobs import delete_expired_mail_throttles
from tests.support.notifications import build_push_token, get_mails, register_device
from tests.support.offers import create_accepted_offer, create_offer


@pytest.fixture
def receive_offer(factory, adapters, run_jobs):
    """Let a new user make an offer, and return all of the owner's mail."""

    async def create_offer_and_run_jobs(owner, listing=None):
        sender = await factory.create_user(display_name="Elif")
        await create_offer(factory, sender=sender, owner=owner, listing=listing)
        await run_jobs()
        return get_mails(adapters, owner)

    return create_offer_and_run_jobs


async def test_owner_without_device_gets_mail_in_their_language(receive_offer, factory):
    owner = await factory.create_user(locale=Locale.TR)

    [mail] = await receive_offer(owner, await factory.create_listing(owner, title="Tabure"))

    assert mail.subject == "Tabure: Elif sana bir teklif gönderdi."


async def test_sender_without_device_gets_mail_on_acceptance(factory, adapters, run_jobs, user, neighbor):
    await create_accepted_offer(factory, sender=neighbor, owner=user)
    await run_jobs()

    [mail] = get_mails(adapters, neighbor)
    assert "Deniz accepted your offer." in mail.text_body


async def test_declined_offer_is_not_mailed(client, factory, adapters, run_jobs, user, neighbor):
    offer = await create_offer(factory, sender=neighbor, owner=user)

    await client.post(f"/offers/{offer.id}/decline", headers=user.headers)
    await run_jobs()

    assert get_mails(adapters, neighbor) == []


async def test_owner_with_device_gets_no_mail(receive_offer, client, user):
    await register_device(client, user)

    assert await receive_offer(user) == []


async def test_owner_whose_only_device_is_unregistered_gets_mail(receive_offer, client, adapters, user):
    await register_device(client, user)
    adapters.push_sender.ticket_error_codes_by_token[build_push_token(user)] = DEVICE_NOT_REGISTERED

    assert len(await receive_offer(user)) == 1


async def test_offers_toggle_stops_the_mail(receive_offer, factory):
    assert await receive_offer(await factory.create_user(push_offers=False)) == []


async def test_owner_without_verified_address_gets_no_mail(receive_offer, factory, adapters):
    await receive_offer(await factory.create_user(email=None))

    assert adapters.mail_sender.sent_messages == []


@pytest.mark.parametrize(("delay_minutes", "expected_mail_count"), [(59, 1), (61, 2)])
async def test_listing_causes_one_mail_an_hour(
    receive_offer, factory, user, delay_minutes, expected_mail_count
):
    listing = await factory.create_listing(user)
    await receive_offer(user, listing)

    with time_machine.travel(get_current_time() + timedelta(minutes=delay_minutes)):
        mails = await receive_offer(user, listing)

    assert len(mails) == expected_mail_count


async def test_another_listing_has_its_own_limit(receive_offer, user):
    await receive_offer(user)

    assert len(await receive_offer(user)) == 2


async def test_expired_throttle_is_deleted(receive_offer, context, factory, user):
    await receive_offer(user)

    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        await delete_expired_mail_throttles(context)

    assert await factory.count_rows(MailThrottle) == 0


async def test_title_stays_text_in_both_bodies(receive_offer, factory, user):
    title = "<b>Cups</b> & {name} {{ 1 }}"

    [mail] = await receive_offer(user, await factory.create_listing(user, title=title))

    assert title in mail.text_body
    assert "&lt;b&gt;Cups&lt;/b&gt; &amp; {name} {{ 1 }}" in mail.html_body


async def test_outage_raises_so_that_job_is_retried(receive_offer, adapters, user):
    adapters.mail_sender.error = MailServerUnavailableError()

    with pytest.raises(MailServerUnavailableError):
        await receive_offer(user)


async def test_rejected_mail_is_logged_and_not_retried(receive_offer, adapters, caplog, user):
    adapters.mail_sender.error = MailRejectedError("no such mailbox")

    await receive_offer(user)

    assert "no such mailbox" in caplog.text
