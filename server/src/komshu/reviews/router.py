from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from komshu.auth.dependencies import CurrentUser
from komshu.core.context import DatabaseSession
from komshu.core.pagination import Page, PageNumber
from komshu.reviews import service
from komshu.reviews.schemas import ReviewCreate, ReviewPublic

router = APIRouter(tags=["reviews"])


@router.post("/reviews", status_code=HTTPStatus.CREATED)
async def create_review(body: ReviewCreate, user: CurrentUser, db_session: DatabaseSession) -> ReviewPublic:
    return await service.create_review(db_session, author_id=user.id, body=body)


@router.get("/users/{user_id}/reviews")
async def list_reviews(
    user_id: UUID, user: CurrentUser, db_session: DatabaseSession, page: PageNumber = 1
) -> Page[ReviewPublic]:
    return await service.list_reviews(db_session, subject_id=user_id, viewer_id=user.id, page=page)
