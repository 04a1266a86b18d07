import httpx2
import pytest
from fastapi import FastAPI

from dev.control_routes import create_control_router
from dev.demo_catalog.catalog import DemoCatalog
from komshu.integrations.mail import MailMessage
from komshu.integrations.push import PushMessage
from komshu.integrations.vision import Decision, VisionModelUnavailableError
from komshu.models.enums import Category, Locale


@pytest.fixture
async def control_client(adapters):
    app = FastAPI()
    app.include_router(create_control_router(adapters=adapters, catalog=DemoCatalog()))
    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test") as client:
        yield client


async def request_decision(adapters, title):
    return (await adapters.vision_model.moderate_listing(title=title, description="", photo=b"")).decision


async def test_served_book_photo_is_drafted_as_book(control_client, adapters):
    urls_by_name = {photo["name"]: photo["url"] for photo in (await control_client.get("/dev/photos")).json()}
    photo = (await control_client.get(urls_by_name["book"])).content

    draft = await adapters.vision_model.draft_listing(photos=[photo], locale=Locale.EN)

    assert draft.category == Category.BOOKS


async def test_drafts_can_be_set_to_fail(control_client, adapters):
    await control_client.put("/dev/model/draft", json={"availability": "failing"})

    with pytest.raises(VisionModelUnavailableError):
        await adapters.vision_model.draft_listing(photos=[b""], locale=Locale.EN)


async def test_verdict_for_title_leaves_other_listings_approved(control_client, adapters):
    await control_client.put("/dev/model/moderation", json={"title": "Knife", "decision": "needs_review"})

    assert await request_decision(adapters, "Knife") == Decision.NEEDS_REVIEW
    assert await request_decision(adapters, "Lamp") == Decision.APPROVE


async def test_reset_restores_approval(control_client, adapters):
    await control_client.put("/dev/model/moderation", json={"availability": "failing"})

    await control_client.delete("/dev/model")

    assert await request_decision(adapters, "Lamp") == Decision.APPROVE


async def test_sent_pushes_are_filtered_by_token(control_client, adapters):
    await adapters.push_sender.send_messages([PushMessage(token, "Title", "Body", {}) for token in "ab"])

    response = await control_client.get("/dev/pushes", params={"token": "b"})

    assert [push["token"] for push in response.json()] == ["b"]


async def test_sent_mail_is_listed(control_client, adapters):
    await adapters.mail_sender.send_mail(MailMessage("ayse@example.com", "Subject", "Text", "<p>Text</p>"))

    response = await control_client.get("/dev/mail")

    assert [mail["recipientAddress"] for mail in response.json()] == ["ayse@example.com"]
