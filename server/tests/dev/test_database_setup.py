from urllib.parse import urlsplit

import pytest

from dev.database import DatabaseSetupError, create_database_if_missing, get_database_url


def replace_login(database_url, login):
    url = urlsplit(database_url)
    return url._replace(netloc=f"{login}@{url.netloc.rpartition('@')[2]}", path="/komshu_missing").geturl()


async def test_unreachable_server_is_named(unused_tcp_port):
    with pytest.raises(DatabaseSetupError, match=f"does not answer at 127.0.0.1:{unused_tcp_port}"):
        await create_database_if_missing(f"postgresql://postgres@127.0.0.1:{unused_tcp_port}/komshu")


async def test_refused_login_is_named(database_url):
    with pytest.raises(DatabaseSetupError, match="refused the login of role komshu_unknown_role"):
        await create_database_if_missing(replace_login(database_url, "komshu_unknown_role:password"))


def test_malformed_url_is_named(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "localhost:5432")

    with pytest.raises(DatabaseSetupError, match="DATABASE_URL is malformed"):
        get_database_url()
