"""Install the PostgreSQL extensions and PgQueuer's tables.

The SQL files are the output of `pgq sql install` and `pgq sql uninstall`.
"""

from pathlib import Path

from alembic import op
from sqlalchemy.util import await_

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    execute_script("0001_install_job_queue.sql")


def downgrade() -> None:
    execute_script("0001_uninstall_job_queue.sql")


def execute_script(file_name: str) -> None:
    # SQLAlchemy prepares each statement, which PostgreSQL refuses for a script.
    driver_connection = op.get_bind().connection.driver_connection
    assert driver_connection is not None
    await_(driver_connection.execute(Path(__file__).with_name(file_name).read_text()))
