import asyncio
import json
import socket
import sys
from pathlib import Path
from uuid import uuid4

import httpx2
import pytest
from tenacity import retry, stop_after_delay, wait_fixed

from komshu.cli import load_settings, main
from komshu.integrations.smtp_mail import SmtpMailSender
from komshu.models.enums import UserRole
from komshu.models.users import User
from komshu.production import ProductionSettings, create_production_adapters


@pytest.fixture
def environment(monkeypatch, database_url, refusing_port, tmp_path):
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", "s" * 32)
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "web-client, ios-client")
    monkeypatch.setenv("AI_BASE_URL", f"http://127.0.0.1:{refusing_port}/v1")
    monkeypatch.setenv("AI_MODEL", "vision-model")
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))
    return monkeypatch


@pytest.fixture
def refusing_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


async def run_command(*argv):
    """Return the message that the command exits with, or None on success."""

    def run_main():
        try:
            return main(argv)
        except SystemExit as exit_request:
            return exit_request.code

    return await asyncio.to_thread(run_main)


@retry(stop=stop_after_delay(60), wait=wait_fixed(0.1), reraise=True)
async def wait_until_healthy(client):
    (await client.get("/health")).raise_for_status()


@pytest.fixture
async def server(environment, context, unused_tcp_port):
    """A healthy `komshu serve` process and its port."""
    environment.setenv("PORT", str(unused_tcp_port))
    process = await asyncio.create_subprocess_exec(
        Path(sys.executable).with_name("komshu"), "serve", stdout=asyncio.subprocess.PIPE
    )
    try:
        async with httpx2.AsyncClient(
            base_url=f"http://127.0.0.1:{unused_tcp_port}", trust_env=False
        ) as client:
            await wait_until_healthy(client)
        yield process, unused_tcp_port
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "GOOGLE_CLIENT_IDS", "AI_BASE_URL", "AI_MODEL"]
)
async def test_serve_names_the_missing_setting(environment, name):
    environment.delenv(name)

    assert f"{name}: Field required" in await run_command("serve")


@pytest.mark.parametrize(
    ("name", "value"),
    [("GOOGLE_CLIENT_IDS", " , "), ("AI_BASE_URL", "localhost"), ("AI_MODEL", ""), ("SMTP_HOST", "mail")],
)
async def test_serve_names_the_invalid_setting(environment, name, value):
    environment.setenv(name, value)

    assert name in await run_command("serve")


async def test_short_jwt_secret_is_refused_without_being_printed(environment):
    environment.setenv("JWT_SECRET", "s" * 31)

    message = await run_command("serve")

    assert "JWT_SECRET" in message
    assert "s" * 31 not in message


def test_google_client_ids_are_separated_by_commas(environment):
    assert load_settings(ProductionSettings).google_client_ids == ["web-client", "ios-client"]


def test_smtp_settings_enable_mail(environment):
    environment.setenv("SMTP_HOST", "127.0.0.1")
    environment.setenv("MAIL_FROM", "hello@example.com")

    adapters = create_production_adapters(load_settings(ProductionSettings))

    assert isinstance(adapters.mail_sender, SmtpMailSender)


async def test_serve_logs_json_lines(server):
    process, _ = server

    process.terminate()
    output, _ = await process.communicate()

    assert "/health" in [json.loads(line).get("path") for line in output.splitlines()]


async def test_serve_finishes_a_running_request_after_sigterm(server):
    process, port = server
    reader, writer = await asyncio.open_connection("127.0.0.1", port)
    writer.write(
        b"POST /auth/google HTTP/1.1\r\nHost: komshu.test\r\nContent-Type: application/json\r\n"
        b"Content-Length: 2\r\nExpect: 100-continue\r\n\r\n"
    )
    await reader.readuntil(b"100 Continue\r\n\r\n")

    process.terminate()
    await wait_until_not_listening(port)
    writer.write(b"{}")

    assert (await reader.read()).startswith(b"HTTP/1.1 422")
    writer.close()


@retry(stop=stop_after_delay(10), wait=wait_fixed(0.05), reraise=True)
async def wait_until_not_listening(port):
    with socket.socket() as probe:
        assert probe.connect_ex(("127.0.0.1", port)) != 0


async def test_migrate_needs_only_the_database_address(environment):
    environment.delenv("JWT_SECRET")

    assert await run_command("migrate") is None


async def test_migrate_names_an_unreachable_database(environment, refusing_port):
    environment.setenv("DATABASE_URL", f"postgresql://komshu@127.0.0.1:{refusing_port}/komshu")

    assert "DATABASE_URL" in await run_command("migrate")


async def test_grant_moderator_sets_the_role(environment, factory, user):
    await run_command("grant-moderator", str(user.id))

    assert (await factory.get_row(User, user.id)).role is UserRole.MODERATOR


async def test_revoke_moderator_resets_the_role(environment, factory, moderator):
    await run_command("revoke-moderator", str(moderator.id))

    assert (await factory.get_row(User, moderator.id)).role is UserRole.USER


async def test_email_address_only_looks_up_the_id(environment, factory):
    user = await factory.create_user(email="deniz@example.com")

    message = await run_command("grant-moderator", "Deniz@example.com")

    assert str(user.id) in message
    assert (await factory.get_row(User, user.id)).role is UserRole.USER


@pytest.mark.parametrize("user_reference", [str(uuid4()), "nobody@example.com"], ids=["id", "email"])
async def test_unknown_user_is_refused(environment, user_reference):
    assert "No user has" in await run_command("grant-moderator", user_reference)
