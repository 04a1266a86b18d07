from tempfile import TemporaryDirectory
from urllib.parse import quote

import httpx2
import pytest
from fastapi import FastAPI
from sqlalchemy import text

from dev.app import build_dev_settings
from komshu.app import MAX_BODY_BYTES, create_app
from komshu.core.context import DatabaseSession
from komshu.core.error_handlers import add_error_handlers
from komshu.core.outbox import get_driver_connection
from tests.access.operations import OPENAPI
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


def test_every_route_documents_its_errors_as_json():
    media_types = {
        media_type
        for definitions in OPENAPI["paths"].values()
        for definition in definitions.values()
        for media_type in definition["responses"]["default"]["content"]
    }

    assert media_types == {"application/json"}


async def get_health(database_url, adapters):
    transport = httpx2.ASGITransport(create_app(build_dev_settings(database_url), adapters))
    async with httpx2.AsyncClient(transport=transport, base_url="http://komshu.test") as client:
        return await client.get("/health")


async def test_unreachable_database_is_unavailable(adapters, unused_tcp_port):
    response = await get_health(f"postgresql://komshu@127.0.0.1:{unused_tcp_port}/komshu", adapters)

    assert get_refusal(response) == (503, "SERVICE_UNAVAILABLE")


async def test_missing_database_socket_is_unavailable(adapters):
    with TemporaryDirectory() as socket_directory:
        response = await get_health(
            f"postgresql://komshu@{quote(socket_directory, safe='')}/komshu", adapters
        )

    assert get_refusal(response) == (503, "SERVICE_UNAVAILABLE")


@pytest.mark.parametrize("uses_driver", [False, True], ids=["sqlalchemy", "asyncpg"])
@pytest.mark.parametrize(
    "statement",
    [
        "SELECT pg_terminate_backend(pg_backend_pid())",
        "DO $$ BEGIN RAISE admin_shutdown; END $$",
        "DO $$ BEGIN RAISE crash_shutdown; END $$",
    ],
    ids=["terminated", "admin_shutdown", "crash_shutdown"],
)
async def test_database_shutdown_during_a_request_is_unavailable(context, statement, uses_driver):
    app = FastAPI()
    app.state.context = context
    add_error_handlers(app)

    @app.post("/")
    async def run_statement(db_session: DatabaseSession):
        if uses_driver:
            await (await get_driver_connection(db_session)).execute(statement)
        else:
            await db_session.execute(text(statement))

    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app)) as client:
        assert get_refusal(await client.post("http://komshu.test/")) == (503, "SERVICE_UNAVAILABLE")
