"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from komshu.models.base import Cube

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=True),
        sa.Column("auth_id_hash", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column("locale", sa.String(40), nullable=False),
        sa.Column("theme", sa.String(40), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lng", sa.Double(), nullable=True),
        sa.Column("public_lat", sa.Double(), nullable=True),
        sa.Column("public_lng", sa.Double(), nullable=True),
        sa.Column("area_name", sa.Text(), nullable=True),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("swap_count", sa.Integer(), nullable=False),
        sa.Column("reused_item_count", sa.Integer(), nullable=False),
        sa.Column("role", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("ban_reason", sa.String(40), nullable=True),
        sa.Column("push_offers", sa.Boolean(), nullable=False),
        sa.Column("push_messages", sa.Boolean(), nullable=False),
        sa.Column("push_alerts", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(op.f("ix_users_auth_id_hash"), "users", ["auth_id_hash"], unique=False)
    op.create_index(op.f("ix_users_avatar_media_id"), "users", ["avatar_media_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_different_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "mail_throttles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mail_throttles_user_id")),
        sa.PrimaryKeyConstraint("user_id", "topic", name=op.f("pk_mail_throttles")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(40), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("reason", sa.String(40), nullable=True),
        sa.Column("target_type", sa.String(40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_version", sa.Integer(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("lifted_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lifted_by_id"], ["users.id"], name=op.f("fk_moderation_actions_lifted_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderation_actions_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_moderation_actions_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at"), "moderation_actions", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"), "moderation_actions", ["moderator_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_target_user_id"), "moderation_actions", ["target_user_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.String(40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(40), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("snapshot_title", sa.Text(), nullable=True),
        sa.Column("snapshot_text", sa.Text(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'resolved') = (resolved_at IS NOT NULL)", name=op.f("ck_reports_resolution_time")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["target_user_id"], ["users.id"], name=op.f("fk_reports_target_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_target_user_id"), "reports", ["target_user_id"], unique=False)
    op.create_index(
        "uq_reports_open",
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.Column("radius_km", sa.Double(), nullable=False),
        sa.Column("categories", postgresql.ARRAY(sa.String(40)), nullable=False),
        sa.Column("mode", sa.String(40), nullable=True),
        sa.Column("query", sa.Text(), nullable=False),
        sa.Column("origin_ecef", postgresql.ARRAY(sa.Float()), nullable=False),
        sa.Column("radius_chord_m", sa.Double(), nullable=False),
        sa.Column("word_patterns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "bounding_box",
            Cube(),
            sa.Computed("cube_enlarge(cube(origin_ecef), radius_chord_m, 3)", persisted=True),
            nullable=False,
        ),
        sa.Column("last_alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_searches")),
    )
    op.create_index(
        "ix_saved_searches_bounding_box",
        "saved_searches",
        ["bounding_box"],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(op.f("ix_saved_searches_user_id"), "saved_searches", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.String(40), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_device_tokens_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"], unique=False)
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("approved_title", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("condition", sa.String(40), nullable=False),
        sa.Column("mode", sa.String(40), nullable=False),
        sa.Column("desired_categories", postgresql.ARRAY(sa.String(40)), nullable=False),
        sa.Column("cover_media_id", sa.Uuid(), nullable=True),
        sa.Column("ai_filled", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "position_ecef",
            Cube(),
            sa.Computed(
                "cube(ARRAY[6371008.8 * cos(radians(lat)) * cos(radians(lng)), "
                "6371008.8 * cos(radians(lat)) * sin(radians(lng)), "
                "6371008.8 * sin(radians(lat))])",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_paused_after_approval", sa.Boolean(), nullable=False),
        sa.Column("is_paused_by_ban", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("moderation_reason", sa.String(40), nullable=True),
        sa.Column("flag_cause", sa.String(40), nullable=True),
        sa.Column("flagged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_rejected_by_moderator", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_media_id"], ["media.id"], name=op.f("fk_listings_cover_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_listings_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_listings_owner_id_client_id")),
    )
    op.create_index(op.f("ix_listings_cover_media_id"), "listings", ["cover_media_id"], unique=False)
    op.create_index(
        "ix_listings_flagged",
        "listings",
        ["flagged_at"],
        unique=False,
        postgresql_where=sa.text("flag_cause IS NOT NULL"),
    )
    op.create_index(
        "ix_listings_map",
        "listings",
        ["lat", "lng"],
        unique=False,
        postgresql_include=["category", "mode", "owner_id"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_nearest",
        "listings",
        ["position_ecef"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_listings_owner_id_created_at"), "listings", ["owner_id", "created_at"], unique=False
    )
    op.create_index(
        "ix_listings_pending",
        "listings",
        ["submitted_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending_review'"),
    )
    op.create_index(
        "ix_listings_rejected",
        "listings",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("status = 'rejected'"),
    )
    op.create_index(
        "ix_listings_search",
        "listings",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "report_photos",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_report_photos_media_id")),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_report_photos_report_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("report_id", "position", name=op.f("pk_report_photos")),
    )
    op.create_index(op.f("ix_report_photos_media_id"), "report_photos", ["media_id"], unique=False)
    op.create_table(
        "announced_listings",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_announced_listings_listing_id")
        ),
        sa.PrimaryKeyConstraint("listing_id", name=op.f("pk_announced_listings")),
    )
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["listing_id"], ["listings.id"], name=op.f("fk_favorites_listing_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorites_user_id")),
        sa.PrimaryKeyConstraint("user_id", "listing_id", name=op.f("pk_favorites")),
    )
    op.create_index(op.f("ix_favorites_listing_id"), "favorites", ["listing_id"], unique=False)
    op.create_table(
        "listing_photos",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["listing_id"], ["listings.id"], name=op.f("fk_listing_photos_listing_id")),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_listing_photos_media_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("listing_id", "position", name=op.f("pk_listing_photos")),
    )
    op.create_index(op.f("ix_listing_photos_media_id"), "listing_photos", ["media_id"], unique=False)
    op.create_table(
        "match_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("own_listing_id", sa.Uuid(), nullable=False),
        sa.Column("other_listing_id", sa.Uuid(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["other_listing_id"], ["listings.id"], name=op.f("fk_match_records_other_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["own_listing_id"], ["listings.id"], name=op.f("fk_match_records_own_listing_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_match_records_user_id")),
        sa.PrimaryKeyConstraint(
            "user_id", "own_listing_id", "other_listing_id", name=op.f("pk_match_records")
        ),
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("counter_offer_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("completed_by_from", sa.Boolean(), nullable=False),
        sa.Column("completed_by_to", sa.Boolean(), nullable=False),
        sa.Column("close_reason", sa.String(40), nullable=True),
        sa.Column("closed_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_availability_announced", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("from_user_id <> to_user_id", name=op.f("ck_offers_different_users")),
        sa.ForeignKeyConstraint(
            ["closed_by_user_id"], ["users.id"], name=op.f("fk_offers_closed_by_user_id")
        ),
        sa.ForeignKeyConstraint(["counter_offer_id"], ["offers.id"], name=op.f("fk_offers_counter_offer_id")),
        sa.ForeignKeyConstraint(["from_user_id"], ["users.id"], name=op.f("fk_offers_from_user_id")),
        sa.ForeignKeyConstraint(["listing_id"], ["listings.id"], name=op.f("fk_offers_listing_id")),
        sa.ForeignKeyConstraint(["to_user_id"], ["users.id"], name=op.f("fk_offers_to_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint("from_user_id", "client_id", name=op.f("uq_offers_from_user_id_client_id")),
    )
    op.create_index(
        "ix_offers_expiry",
        "offers",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_offers_listing_id"), "offers", ["listing_id"], unique=False)
    op.create_index(
        "ix_offers_reminder",
        "offers",
        ["reminder_due_at"],
        unique=False,
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_offers_to_user_id_created_at"), "offers", ["to_user_id", "created_at"], unique=False
    )
    op.create_index(
        "uq_offers_accepted",
        "offers",
        ["listing_id"],
        unique=True,
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_index(
        "uq_offers_pending",
        "offers",
        ["listing_id", "from_user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "pending_push_receipts",
        sa.Column("ticket_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["token"],
            ["device_tokens.token"],
            name=op.f("fk_pending_push_receipts_token"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("ticket_id", name=op.f("pk_pending_push_receipts")),
    )
    op.create_index(
        op.f("ix_pending_push_receipts_created_at"), "pending_push_receipts", ["created_at"], unique=False
    )
    op.create_index(op.f("ix_pending_push_receipts_token"), "pending_push_receipts", ["token"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["from_user_id"], ["users.id"], name=op.f("fk_conversations_from_user_id")),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_conversations_offer_id")),
        sa.ForeignKeyConstraint(["to_user_id"], ["users.id"], name=op.f("fk_conversations_to_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("offer_id", name=op.f("uq_conversations_offer_id")),
    )
    op.create_index(op.f("ix_conversations_from_user_id"), "conversations", ["from_user_id"], unique=False)
    op.create_index(op.f("ix_conversations_to_user_id"), "conversations", ["to_user_id"], unique=False)
    op.create_table(
        "meetups",
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place_name", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_reminder_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_meetups_offer_id")),
        sa.ForeignKeyConstraint(["proposer_id"], ["users.id"], name=op.f("fk_meetups_proposer_id")),
        sa.PrimaryKeyConstraint("offer_id", name=op.f("pk_meetups")),
    )
    op.create_index(op.f("ix_meetups_proposer_id"), "meetups", ["proposer_id"], unique=False)
    op.create_index(
        "ix_meetups_reminder",
        "meetups",
        ["scheduled_at"],
        unique=False,
        postgresql_where=sa.text("is_reminder_pending"),
    )
    op.create_table(
        "offer_items",
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["listing_id"], ["listings.id"], name=op.f("fk_offer_items_listing_id")),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_offer_items_offer_id")),
        sa.PrimaryKeyConstraint("offer_id", "listing_id", name=op.f("pk_offer_items")),
    )
    op.create_index(op.f("ix_offer_items_listing_id"), "offer_items", ["listing_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_in_range")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_reviews_offer_id")),
        sa.ForeignKeyConstraint(["subject_id"], ["users.id"], name=op.f("fk_reviews_subject_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("offer_id", "author_id", name=op.f("uq_reviews_offer_id_author_id")),
    )
    op.create_index(op.f("ix_reviews_author_id"), "reviews", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_subject_id_created_at"), "reviews", ["subject_id", "created_at"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("system_code", sa.String(40), nullable=True),
        sa.Column(
            "system_parameters", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("mentions_payment", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'system') = (system_code IS NOT NULL)", name=op.f("ck_messages_system_code_matches_kind")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_messages_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_messages_recipient_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_index(op.f("ix_messages_media_id"), "messages", ["media_id"], unique=False)
    op.create_index(
        "ix_messages_removed",
        "messages",
        ["conversation_id"],
        unique=False,
        postgresql_where=sa.text("is_removed"),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["recipient_id", "conversation_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )

    op.create_foreign_key(
        "fk_users_avatar_media_id", "users", "media", ["avatar_media_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint("fk_users_avatar_media_id", "users")
    op.drop_index("ix_messages_unread", table_name="messages", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index("ix_messages_removed", table_name="messages", postgresql_where=sa.text("is_removed"))
    op.drop_index(op.f("ix_messages_media_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_reviews_subject_id_created_at"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_author_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_offer_items_listing_id"), table_name="offer_items")
    op.drop_table("offer_items")
    op.drop_index(
        "ix_meetups_reminder", table_name="meetups", postgresql_where=sa.text("is_reminder_pending")
    )
    op.drop_index(op.f("ix_meetups_proposer_id"), table_name="meetups")
    op.drop_table("meetups")
    op.drop_index(op.f("ix_conversations_to_user_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_from_user_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_pending_push_receipts_token"), table_name="pending_push_receipts")
    op.drop_index(op.f("ix_pending_push_receipts_created_at"), table_name="pending_push_receipts")
    op.drop_table("pending_push_receipts")
    op.drop_index("uq_offers_pending", table_name="offers", postgresql_where=sa.text("status = 'pending'"))
    op.drop_index("uq_offers_accepted", table_name="offers", postgresql_where=sa.text("status = 'accepted'"))
    op.drop_index(op.f("ix_offers_to_user_id_created_at"), table_name="offers")
    op.drop_index(
        "ix_offers_reminder", table_name="offers", postgresql_where=sa.text("reminder_due_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_offers_listing_id"), table_name="offers")
    op.drop_index("ix_offers_expiry", table_name="offers", postgresql_where=sa.text("status = 'pending'"))
    op.drop_table("offers")
    op.drop_table("match_records")
    op.drop_index(op.f("ix_listing_photos_media_id"), table_name="listing_photos")
    op.drop_table("listing_photos")
    op.drop_index(op.f("ix_favorites_listing_id"), table_name="favorites")
    op.drop_table("favorites")
    op.drop_table("announced_listings")
    op.drop_index(op.f("ix_report_photos_media_id"), table_name="report_photos")
    op.drop_table("report_photos")
    op.drop_index(
        "ix_listings_search",
        table_name="listings",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_rejected", table_name="listings", postgresql_where=sa.text("status = 'rejected'")
    )
    op.drop_index(
        "ix_listings_pending", table_name="listings", postgresql_where=sa.text("status = 'pending_review'")
    )
    op.drop_index(op.f("ix_listings_owner_id_created_at"), table_name="listings")
    op.drop_index(
        "ix_listings_nearest",
        table_name="listings",
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_map",
        table_name="listings",
        postgresql_include=["category", "mode", "owner_id"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_flagged", table_name="listings", postgresql_where=sa.text("flag_cause IS NOT NULL")
    )
    op.drop_index(op.f("ix_listings_cover_media_id"), table_name="listings")
    op.drop_table("listings")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_saved_searches_user_id"), table_name="saved_searches")
    op.drop_index("ix_saved_searches_bounding_box", table_name="saved_searches", postgresql_using="gist")
    op.drop_table("saved_searches")
    op.drop_index("uq_reports_open", table_name="reports", postgresql_where=sa.text("status = 'open'"))
    op.drop_index(op.f("ix_reports_target_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_moderation_actions_target_user_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_moderator_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_created_at"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_table("mail_throttles")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_users_avatar_media_id"), table_name="users")
    op.drop_index(op.f("ix_users_auth_id_hash"), table_name="users")
    op.drop_table("users")
