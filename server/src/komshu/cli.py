"""Runs and administers the Komshu server. Settings come from environment variables."""

import argparse
import asyncio
import logging
import sys
from collections.abc import Sequence
from importlib.metadata import version
from typing import TypeVar
from uuid import UUID

import asyncpg
from pydantic import ValidationError
from sqlalchemy import func, select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.app import create_app
from komshu.core.database import Database
from komshu.core.logging import configure_logging
from komshu.core.request_logging import RequestLoggingMiddleware
from komshu.core.settings import DatabaseSettings
from komshu.http_server import run_http_server
from komshu.migrations.runner import upgrade_database
from komshu.models.enums import UserRole, UserStatus
from komshu.models.users import User
from komshu.production import ProductionSettings, create_production_adapters

logger = logging.getLogger(__name__)

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

ROLES_BY_COMMAND = {"grant-moderator": UserRole.MODERATOR, "revoke-moderator": UserRole.USER}


class CommandError(Exception):
    """Its message tells the operator what to change."""


def main(argv: Sequence[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    try:
        if arguments.command == "serve":
            serve_api(load_settings(ProductionSettings))
        elif arguments.command == "migrate":
            upgrade_database(str(load_settings(DatabaseSettings).database_url))
            print("The database is up to date.")
        else:
            role = ROLES_BY_COMMAND[arguments.command]
            asyncio.run(set_role(load_settings(DatabaseSettings), user_reference=arguments.user, role=role))
    except CommandError as error:
        sys.exit(str(error))
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        sys.exit(f"The database at DATABASE_URL failed: {getattr(error, 'orig', error)}")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="komshu", description=__doc__)
    parser.add_argument("--version", action="version", version=version("komshu"))
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("serve", help="serve the API and run its jobs")
    commands.add_parser("migrate", help="apply pending database migrations")
    for command, role in ROLES_BY_COMMAND.items():
        role_parser = commands.add_parser(command, help=f"set a user's role to {role}")
        role_parser.add_argument("user", help="the user's id, or an email address to look the id up")
    return parser


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        # Without the input values, which can be secrets.
        problems = [
            f"{str(problem['loc'][0]).upper()}: {problem['msg']}" if problem["loc"] else problem["msg"]
            for problem in error.errors()
        ]
        raise CommandError("\n  ".join(["Missing or invalid environment variables:", *problems])) from None


def serve_api(settings: ProductionSettings) -> None:
    configure_logging(settings.log_level)
    if settings.smtp_host is None:
        logger.warning("SMTP_HOST is not set, so no mail will be sent")
    app = create_app(settings, create_production_adapters(settings))
    logger.info("Starting version=%s on host=%s port=%d", app.version, settings.host, settings.port)
    run_http_server(RequestLoggingMiddleware(app), host=settings.host, port=settings.port)


async def set_role(settings: DatabaseSettings, *, user_reference: str, role: UserRole) -> None:
    database = Database(settings)
    try:
        async with database.begin_transaction() as db_session:
            user_id = await parse_user_id(db_session, user_reference)
            user = await db_session.scalar(
                update(User)
                .where(User.id == user_id, User.status != UserStatus.DELETED)
                .values(role=role)
                .returning(User)
            )
    finally:
        await database.dispose()
    if user is None:
        raise CommandError(f"No user has id={user_id}.")
    print(f"{describe_user(user)} now has role={role}.")


async def parse_user_id(db_session: AsyncSession, user_reference: str) -> UUID:
    """An address can pass to another Google account, so it only helps the operator to find the id."""
    try:
        return UUID(user_reference)
    except ValueError:
        users = list(
            await db_session.scalars(select(User).where(func.lower(User.email) == user_reference.lower()))
        )
    if not users:
        raise CommandError(f"No user has email={user_reference}. They need to sign in once first.")
    raise CommandError(
        "\n  ".join(["Check the account, then repeat with its id:", *map(describe_user, users)])
    )


def describe_user(user: User) -> str:
    return f"{user.id} ({user.display_name}, {user.email}, joined {user.created_at:%Y-%m-%d})"
