import asyncio
from dataclasses import dataclass
from typing import Literal

from dev.demo_catalog.catalog import DemoCatalog
from komshu.integrations.vision import Decision, ListingDraft, Verdict, VisionModelUnavailableError
from komshu.models.enums import Category, Locale

# Longer than the app waits for a draft.
HANG_SECONDS = 30
UNRECOGNIZED_PHOTO_DRAFTS = {
    Locale.EN: ListingDraft("Household item", "Used, clean and ready for a new home.", Category.OTHER),
    Locale.TR: ListingDraft("Ev eşyası", "Kullanılmış, temiz ve yeni evine hazır.", Category.OTHER),
}

Availability = Literal["available", "failing", "hanging"]


@dataclass(frozen=True)
class ModerationRequest:
    title: str
    description: str
    photo: bytes


class FakeVisionModel:
    """Drafts the demo item that the first photo shows, and approves every listing, unless told otherwise.

    The `..._by_title` settings affect only listings with that exact title, so that tests can share a server.
    """

    def __init__(self, catalog: DemoCatalog, *, delay_seconds: float = 0) -> None:
        self._catalog = catalog
        self._delay_seconds = delay_seconds
        self.reset()

    def reset(self) -> None:
        self.draft_availability: Availability = "available"
        self.moderation_availability: Availability = "available"
        self.moderation_availabilities_by_title: dict[str, Availability] = {}
        self.verdict = Verdict(Decision.APPROVE)
        self.verdicts_by_title: dict[str, Verdict] = {}
        self.moderation_requests: list[ModerationRequest] = []

    async def draft_listing(self, *, photos: list[bytes], locale: Locale) -> ListingDraft:
        await self._simulate_request(self.draft_availability)
        item = await asyncio.to_thread(self._catalog.find_item_by_photo, photos[0])
        if item is None:
            return UNRECOGNIZED_PHOTO_DRAFTS[locale]
        return ListingDraft(item.title[locale], item.description[locale], item.category)

    async def moderate_listing(self, *, title: str, description: str, photo: bytes) -> Verdict:
        self.moderation_requests.append(ModerationRequest(title, description, photo))
        await self._simulate_request(
            self.moderation_availabilities_by_title.get(title, self.moderation_availability)
        )
        return self.verdicts_by_title.get(title, self.verdict)

    async def _simulate_request(self, availability: Availability) -> None:
        await asyncio.sleep(HANG_SECONDS if availability == "hanging" else self._delay_seconds)
        if availability != "available":
            raise VisionModelUnavailableError(f"FakeVisionModel has availability={availability}")
