import pytest

from tests.support.offers import create_offer


@pytest.fixture
async def offer(factory, user, neighbor):
    """`neighbor`'s offer on `user`'s listing. Its text is the conversation's first message."""
    return await create_offer(factory, sender=neighbor, owner=user, message="Is it available?")
