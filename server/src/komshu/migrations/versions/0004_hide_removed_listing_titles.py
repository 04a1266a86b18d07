"""Hide from other users the titles of the listings that moderators have removed."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        UPDATE listings SET approved_title = ''
        FROM moderation_actions
        WHERE listings.id = target_id AND target_type = 'listing' AND kind = 'remove'
    """)


def downgrade() -> None:
    op.execute("UPDATE listings SET approved_title = NULL WHERE approved_title = ''")
