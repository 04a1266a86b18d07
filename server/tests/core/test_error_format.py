import httpx2
import pytest

from dev.app import build_dev_settings
from komshu.app import MAX_BODY_BYTES, create_app
from tests.support.responses import get_refusal


@pytest.fixture
def post_sign_in(client):
    return lambda content: client.post(
        "/auth/google", content=content, headers={"Content-Type": "application/json"}
    )


async def test_unknown_route_is_not_found(client):
    assert get_refusal(await client.get("/nothing")) == (404, "NOT_FOUND")


async def test_unsupported_method_is_not_allowed(client):
    assert get_refusal(await client.put("/health")) == (405, "METHOD_NOT_ALLOWED")


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"[]",
        b"\xff\xfe\x00",
        rb'{"idToken": "a\u0000"}',
        rb'{"idToken": "\ud800"}',
        rb'{"\ud800": 1}',
        b"[" * 5000,
    ],
    ids=["truncated", "array", "binary", "nul", "lone_surrogate", "lone_surrogate_key", "deep_nesting"],
)
async def test_malformed_body_fails_validation(post_sign_in, content):
    response = await post_sign_in(content)

    assert (response.is_client_error, response.json()["code"]) == (True, "VALIDATION_FAILED")


async def test_body_over_the_limit_is_too_large(post_sign_in):
    assert get_refusal(await post_sign_in(bytes(MAX_BODY_BYTES + 1))) == (413, "BODY_TOO_LARGE")


async def test_chunked_body_over_the_limit_is_too_large(post_sign_in):
    async def stream_chunks():
        for _ in range(3):
            yield bytes(MAX_BODY_BYTES // 2)

    assert get_refusal(await post_sign_in(stream_chunks())) == (413, "BODY_TOO_LARGE")


async def test_unreachable_database_is_unavailable(adapters, unused_tcp_port):
    app = create_app(build_dev_settings(f"postgresql://komshu@127.0.0.1:{unused_tcp_port}/komshu"), adapters)

    async with httpx2.AsyncClient(
        transport=httpx2.ASGITransport(app), base_url="http://komshu.test"
    ) as client:
        assert get_refusal(await client.get("/health")) == (503, "SERVICE_UNAVAILABLE")
