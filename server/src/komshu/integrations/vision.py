from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol

from komshu.models.enums import Category, Locale, ModerationReason


@dataclass(frozen=True)
class ListingDraft:
    title: str
    description: str
    category: Category


class Decision(StrEnum):
    APPROVE = auto()
    REJECT = auto()
    NEEDS_REVIEW = auto()


@dataclass(frozen=True)
class Verdict:
    """`reason` is set for REJECT, optional for NEEDS_REVIEW and None for APPROVE."""

    decision: Decision
    reason: ModerationReason | None = None


class VisionModelUnavailableError(Exception):
    """The model gave no usable result: it was unreachable or slow, or its reply was invalid."""


class VisionModel(Protocol):
    """Photos are JPEG thumbnails. Both methods raise VisionModelUnavailableError for no result."""

    async def draft_listing(self, *, photos: list[bytes], locale: Locale) -> ListingDraft: ...

    async def moderate_listing(self, *, title: str, description: str, photo: bytes) -> Verdict: ...
