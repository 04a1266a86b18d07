"""Index active listings by category."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index(
        "ix_listings_category",
        "listings",
        ["category", "mode", "lat", "lng"],
        postgresql_where=sa.text("status = 'active'"),
    )


def downgrade() -> None:
    op.drop_index("ix_listings_category", table_name="listings")
