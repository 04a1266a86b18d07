"""Creates and drops development and test databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from urllib.parse import unquote, urlsplit

import asyncpg

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/komshu"


class DatabaseSetupError(Exception):
    """Its message is one line that names the cause and the fix."""


def get_database_url(*, suffix: str = "") -> str:
    url = urlsplit(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    if url.scheme not in ("postgresql", "postgres") or not url.path.strip("/"):
        raise DatabaseSetupError(
            "DATABASE_URL is malformed: use postgresql://user:password@host:5432/database."
        )
    return url._replace(path=url.path + suffix).geturl()


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


@asynccontextmanager
async def connect(
    database_url: str, *, database: str | None = None
) -> AsyncIterator["asyncpg.Connection[Any]"]:
    url = urlsplit(database_url)
    try:
        connection = await asyncpg.connect(database_url, database=database, timeout=5)
    except OSError as error:
        raise DatabaseSetupError(
            f"PostgreSQL does not answer at {url.hostname}:{url.port or 5432}: "
            "start it, or set DATABASE_URL to your server."
        ) from error
    except (asyncpg.InvalidAuthorizationSpecificationError, asyncpg.ClientConfigurationError) as error:
        raise DatabaseSetupError(
            f"PostgreSQL refused the login of role {url.username}: "
            "set DATABASE_URL=postgresql://user:password@host:5432/komshu."
        ) from error
    try:
        yield connection
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        async with connect(database_url):
            return
    except asyncpg.InvalidCatalogNameError:
        await create_database(database_url)


async def create_database(database_url: str) -> None:
    name = get_database_name(database_url)
    async with connect(database_url, database="postgres") as connection:
        try:
            await connection.execute(
                f"CREATE DATABASE {quote_identifier(name)} TEMPLATE template0 ENCODING 'UTF8'"
            )
        except asyncpg.InsufficientPrivilegeError as error:
            role = await connection.fetchval("SELECT current_user")
            raise DatabaseSetupError(
                f"Role {role} may not create database {name}: "
                f"run `ALTER ROLE {quote_identifier(role)} CREATEDB` as a superuser."
            ) from error


async def drop_database(database_url: str) -> None:
    name = quote_identifier(get_database_name(database_url))
    async with connect(database_url, database="postgres") as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
