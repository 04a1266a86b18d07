from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from dev.database import DatabaseSetupError, connect, create_database_if_missing, get_database_url


def replace_login(database_url, login):
    url = urlsplit(database_url)
    return url._replace(netloc=f"{login}@{url.netloc.rpartition('@')[2]}", path="/komshu_missing").geturl()


@pytest.fixture
async def role_without_createdb(database_url):
    role = f"komshu_test_{uuid4().hex}"
    async with connect(database_url) as connection:
        if not await connection.fetchval("SELECT rolsuper FROM pg_roles WHERE rolname = current_user"):
            pytest.skip("The role in DATABASE_URL is not a superuser")
        await connection.execute(f"CREATE ROLE {role} LOGIN PASSWORD 'password'")
        yield role
        await connection.execute(f"DROP ROLE {role}")


async def test_unreachable_server_is_named(unused_tcp_port):
    with pytest.raises(DatabaseSetupError, match=f"does not answer at 127.0.0.1:{unused_tcp_port}"):
        await create_database_if_missing(f"postgresql://postgres@127.0.0.1:{unused_tcp_port}/komshu")


async def test_refused_login_is_named(database_url):
    with pytest.raises(DatabaseSetupError, match="refused the login of role komshu_unknown_role"):
        await create_database_if_missing(replace_login(database_url, "komshu_unknown_role:password"))


async def test_role_that_cannot_create_databases_gets_the_fix(database_url, role_without_createdb):
    with pytest.raises(DatabaseSetupError, match=f'ALTER ROLE "{role_without_createdb}" CREATEDB'):
        await create_database_if_missing(replace_login(database_url, f"{role_without_createdb}:password"))


def test_malformed_url_is_named(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "localhost:5432")

    with pytest.raises(DatabaseSetupError, match="DATABASE_URL is malformed"):
        get_database_url()
