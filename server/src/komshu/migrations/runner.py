from alembic import command
from alembic.config import Config


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "komshu:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    """Apply all pending migrations. Alembic starts an event loop, so call this outside of one."""
    command.upgrade(build_alembic_config(database_url), "head")
