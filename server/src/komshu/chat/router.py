from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from komshu.auth.dependencies import CurrentUser
from komshu.chat import queries
from komshu.chat.schemas import MAX_SEQUENCE, ConversationPublic, MessagePublic
from komshu.core.context import DatabaseSession
from komshu.core.pagination import Page, PageNumber
from komshu.users import unread_counts
from komshu.users.unread_counts import UnreadCounts

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    user: CurrentUser, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[ConversationPublic]:
    """The caller's conversations, latest message first, without those that a block hides."""
    return await queries.list_conversations(db_session, user_id=user.id, page=page)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, user: CurrentUser, db_session: DatabaseSession
) -> ConversationPublic:
    return await queries.get_conversation(db_session, conversation_id=conversation_id, user_id=user.id)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    user: CurrentUser,
    db_session: DatabaseSession,
    before_sequence: Annotated[int | None, Query(alias="beforeSequence", ge=0, le=MAX_SEQUENCE)] = None,
    after_sequence: Annotated[int | None, Query(alias="afterSequence", ge=0, le=MAX_SEQUENCE)] = None,
) -> Page[MessagePublic]:
    """Up to 50 messages in ascending order: the first after `afterSequence` if given, else the latest.

    `hasMore` refers to that direction.
    """
    return await queries.list_messages(
        db_session,
        conversation_id=conversation_id,
        user_id=user.id,
        before_sequence=before_sequence,
        after_sequence=after_sequence,
    )


@router.get("/profile/unread-counts")
async def get_unread_counts(user: CurrentUser, db_session: DatabaseSession) -> UnreadCounts:
    return await unread_counts.get_unread_counts(db_session, user_id=user.id)
