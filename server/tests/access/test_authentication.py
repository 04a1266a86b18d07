import pytest

from komshu.models.enums import UserStatus
from tests.access.operations import OPERATIONS
from tests.support.responses import get_refusal

# The photo routes check the caller themselves for chat photos and hidden photos.
PUBLIC_OPERATIONS = {
    "POST /auth/google",
    "GET /health",
    "GET /media/{media_id}.jpg",
    "GET /media/thumbnails/{media_id}.jpg",
    "GET /share/{listing_id}",
}
OPERATIONS_OPEN_TO_BANNED_USERS = {"GET /profile/export", "DELETE /profile", "POST /auth/sign-out"}

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if str(operation) not in PUBLIC_OPERATIONS]


def test_listed_exceptions_exist():
    assert set(map(str, OPERATIONS)) >= PUBLIC_OPERATIONS | OPERATIONS_OPEN_TO_BANNED_USERS


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
async def test_anonymous_caller_is_refused(client, operation):
    assert get_refusal(await operation.send_request(client)) == (401, "UNAUTHENTICATED")


@pytest.mark.parametrize(
    "operation",
    [operation for operation in PRIVATE_OPERATIONS if str(operation) not in OPERATIONS_OPEN_TO_BANNED_USERS],
    ids=str,
)
async def test_banned_caller_is_refused(client, factory, operation):
    user = await factory.create_user(status=UserStatus.BANNED)

    assert get_refusal(await operation.send_request(client, headers=user.headers)) == (403, "USER_BANNED")


@pytest.mark.parametrize(
    "operation", [operation for operation in OPERATIONS if operation.path.startswith("/admin/")], ids=str
)
async def test_admin_route_refuses_ordinary_user(client, user, operation):
    assert get_refusal(await operation.send_request(client, headers=user.headers)) == (403, "FORBIDDEN")
