"""What the seed's steps work with. They call the API in process, so the demo data obeys every rule."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

import httpx2
import time_machine

from dev.demo_catalog.catalog import DemoCatalog
from dev.fakes.adapters import FakeAdapters
from dev.job_runner import run_queued_jobs
from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.models.enums import Locale, MediaPurpose

Json = dict[str, Any]


@dataclass(frozen=True)
class DemoAccount:
    id: UUID
    locale: Locale
    headers: dict[str, str]


@dataclass
class SeedContext:
    context: AppContext
    adapters: FakeAdapters
    client: httpx2.AsyncClient
    catalog: DemoCatalog
    accounts: dict[str, DemoAccount] = field(default_factory=dict)
    # By the name of the catalog item.
    listing_ids: dict[str, str] = field(default_factory=dict)

    async def request(self, account_name: str, method: str, path: str, body: Json | None = None) -> Json:
        response = await self.client.request(
            method, path, json=body, headers=self.accounts[account_name].headers
        )
        return read_json(response)

    async def create_account(self, account_name: str, profile: Json) -> None:
        session = read_json(await self.client.post("/auth/google", json={"idToken": f"dev:{account_name}"}))
        headers = {"Authorization": f"Bearer {session['token']}"}
        saved_profile = read_json(await self.client.patch("/profile", json=profile, headers=headers))
        self.accounts[account_name] = DemoAccount(
            UUID(saved_profile["id"]), Locale(saved_profile["locale"]), headers
        )

    async def upload_photo(
        self, account_name: str, item_name: str, purpose: MediaPurpose = MediaPurpose.LISTING
    ) -> str:
        response = await self.client.post(
            "/media",
            files={"file": self.catalog.read_photo(item_name)},
            data={"purpose": purpose},
            headers=self.accounts[account_name].headers,
        )
        return str(read_json(response)["url"])

    async def create_listing(
        self,
        account_name: str,
        item_name: str,
        overrides: Json | None = None,
        *,
        extra_photo_names: Sequence[str] = (),
    ) -> Json:
        """List a catalog item in its owner's language, and run moderation on it."""
        item = self.catalog.items[item_name]
        locale = self.accounts[account_name].locale
        body = {
            "clientId": str(uuid4()),
            "title": item.title[locale],
            "description": item.description[locale],
            "category": item.category,
            "condition": "good",
            "mode": "swap",
            "photoUrls": [
                await self.upload_photo(account_name, name) for name in (item_name, *extra_photo_names)
            ],
        }
        listing = await self.request(account_name, "POST", "/listings", body | (overrides or {}))
        self.listing_ids[item_name] = listing["id"]
        await self.run_jobs()
        return listing

    async def run_jobs(self) -> None:
        await run_queued_jobs(self.context)


@contextmanager
def backdate(age: timedelta) -> Iterator[None]:
    """Run the block as if it were `age` ago."""
    with time_machine.travel(get_current_time() - age):
        yield


def read_json(response: httpx2.Response) -> Json:
    if response.is_error:
        raise RuntimeError(f"{response.request.method} {response.url.path} failed with {response.text}")
    return response.json() if response.content else {}
