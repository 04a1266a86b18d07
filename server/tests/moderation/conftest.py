import pytest

from komshu.models.enums import MediaPurpose
from tests.support.chat import send_content, send_text
from tests.support.offers import create_offer


@pytest.fixture
async def second_moderator(factory):
    return await factory.create_user(display_name="Second moderator", role="moderator")


@pytest.fixture
async def listing(factory, user):
    return await factory.create_listing(user, title="Tent", description="Sleeps two.")


@pytest.fixture
async def offer(factory, user, neighbor):
    return await create_offer(factory, sender=user, owner=neighbor)


@pytest.fixture
async def message(factory, offer, user):
    return await send_text(factory, offer, user, "Send a deposit first.")


@pytest.fixture
async def photo_message(factory, offer, user):
    image_url = await factory.create_media_url(user, MediaPurpose.MESSAGE)
    return await send_content(factory, offer, user, image_url=image_url)
