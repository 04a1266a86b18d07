from collections.abc import Sequence
from typing import Annotated, Generic, Self, TypeVar, TypeVarTuple

from fastapi import Query
from sqlalchemy import Integer, Select, bindparam

from komshu.core.schemas import ApiModel

PAGE_SIZE = 20
MAX_PAGE = 500

ItemT = TypeVar("ItemT")
ColumnsT = TypeVarTuple("ColumnsT")

PageNumber = Annotated[int, Query(ge=1, le=MAX_PAGE)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    has_more: bool

    @classmethod
    def from_items(cls, items: Sequence[ItemT], **subclass_fields: object) -> Self:
        """Build a page from the result of `paginate`, whose extra row only signals a next page."""
        return cls(items=list(items[:PAGE_SIZE]), has_more=len(items) > PAGE_SIZE, **subclass_fields)


def get_page_offset(page: int) -> int:
    return (page - 1) * PAGE_SIZE


def paginate_by_parameter(statement: Select[*ColumnsT]) -> Select[*ColumnsT]:
    """Like `paginate`, for a statement that is built once. Its `offset` parameter takes `get_page_offset`."""
    return statement.offset(bindparam("offset", type_=Integer)).limit(PAGE_SIZE + 1)


def paginate(statement: Select[*ColumnsT], page: int) -> Select[*ColumnsT]:
    return statement.offset(get_page_offset(page)).limit(PAGE_SIZE + 1)
