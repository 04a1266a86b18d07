import json
import logging

import httpx2
import pytest
from fastapi import FastAPI

from komshu.core.logging import build_json_formatter
from komshu.core.request_logging import RequestLoggingMiddleware


@pytest.fixture
async def logging_client():
    app = FastAPI()

    @app.get("/listings")
    async def list_listings():
        logging.getLogger("komshu.discovery").info("Searching")

    @app.get("/failure")
    async def raise_failure():
        raise RuntimeError("unexpected")

    transport = httpx2.ASGITransport(RequestLoggingMiddleware(app), raise_app_exceptions=False)
    async with httpx2.AsyncClient(transport=transport, base_url="http://komshu.test") as client:
        yield client


@pytest.fixture
def read_log_lines(caplog):
    caplog.set_level(logging.INFO, logger="komshu")
    caplog.handler.setFormatter(build_json_formatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


async def test_request_is_logged_with_method_path_and_status(logging_client, read_log_lines):
    await logging_client.get("/listings")

    line = read_log_lines()[-1]
    assert (line["method"], line["path"], line["status"]) == ("GET", "/listings", 200)


async def test_every_line_of_a_request_has_the_id_of_its_response(logging_client, read_log_lines):
    response = await logging_client.get("/listings")

    assert [line["request_id"] for line in read_log_lines()] == [response.headers["X-Request-ID"]] * 2


async def test_query_string_and_token_are_not_logged(logging_client, read_log_lines):
    await logging_client.get("/listings?q=private", headers={"Authorization": "Bearer private"})

    assert "private" not in str(read_log_lines())


async def test_failed_request_is_logged_with_status_500(logging_client, read_log_lines):
    await logging_client.get("/failure")

    assert read_log_lines()[-1]["status"] == 500


async def test_request_id_of_proxy_is_kept(logging_client):
    response = await logging_client.get("/listings", headers={"X-Request-ID": "proxy-1"})

    assert response.headers["X-Request-ID"] == "proxy-1"


async def test_overlong_request_id_is_replaced(logging_client):
    response = await logging_client.get("/listings", headers={"X-Request-ID": "x" * 65})

    assert len(response.headers["X-Request-ID"]) == 32
