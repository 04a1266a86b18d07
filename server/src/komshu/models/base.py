from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import Computed, DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedColumn, mapped_column
from sqlalchemy.types import UserDefinedType

from komshu.core.clock import get_current_time
from komshu.core.geo import EARTH_RADIUS_M

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
ListingId = Annotated[UUID, mapped_column(ForeignKey("listings.id"))]
OfferId = Annotated[UUID, mapped_column(ForeignKey("offers.id"))]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def build_enum_type(*enum_classes: type[StrEnum]) -> Enum:
    """Store members by value as text, so that a new member needs no migration."""
    return Enum(
        *enum_classes,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: build_enum_type(StrEnum),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class Cube(UserDefinedType[Any]):
    """The type of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **_: object) -> str:
        return "cube"


def build_position_column() -> MappedColumn[Any]:
    """Return a column that holds the row's `lat` and `lng` as an Earth-centered point, in meters."""
    expression = (
        f"cube(ARRAY[{EARTH_RADIUS_M} * cos(radians(lat)) * cos(radians(lng)), "
        f"{EARTH_RADIUS_M} * cos(radians(lat)) * sin(radians(lng)), "
        f"{EARTH_RADIUS_M} * sin(radians(lat))])"
    )
    return mapped_column(Cube, Computed(expression, persisted=True), deferred=True, deferred_raiseload=True)
