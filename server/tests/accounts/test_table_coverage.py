"""These fail when a new table or user column is added without a decision on its export and deletion."""

from uuid import uuid4

from sqlalchemy.sql.util import find_tables

from komshu.accounts.erasure import DELETE_SESSIONS, ERASE_USER, ROW_ERASURES
from komshu.accounts.export import build_export_queries
from komshu.models.base import Base
from komshu.models.users import User

TABLES_ERASED_SEPARATELY = {"media": "erase_personal_data deletes the rows together with their files"}
RETAINED_TABLES = {
    "offers": "the other participant's history",
    "conversations": "the other participant's history",
    "reviews": "shown as from a deleted user",
    "moderation_actions": "ids and codes only",
}
RETAINED_USER_COLUMNS = {"id", "created_at", "ban_reason", "push_offers", "push_messages", "push_alerts"}

TABLES_REFERRING_TO_USERS = {
    table.name
    for table in Base.metadata.tables.values()
    if any(foreign_key.references(User.__table__) for foreign_key in table.foreign_keys)
}


def test_every_table_that_refers_to_users_is_exported():
    exported_tables = {
        table.name
        for query in build_export_queries(uuid4()).values()
        for column in query.selected_columns
        for table in find_tables(column, check_columns=True)
    }

    assert TABLES_REFERRING_TO_USERS - exported_tables == set()


def test_every_table_that_refers_to_users_is_erased_or_deliberately_retained():
    erased_tables = {statement.table.name for statement in (DELETE_SESSIONS, *ROW_ERASURES)}

    assert TABLES_REFERRING_TO_USERS - erased_tables == set(TABLES_ERASED_SEPARATELY | RETAINED_TABLES)


def test_every_user_column_is_erased_or_deliberately_retained():
    erased_columns = set(ERASE_USER.compile().params)

    assert set(User.__table__.columns.keys()) - erased_columns == RETAINED_USER_COLUMNS
