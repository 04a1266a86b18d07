"""Rewrites Schemathesis cases so that they reach past validation and 404 into the services."""

from datetime import timedelta
from functools import partial
from urllib.parse import quote
from uuid import UUID

import requests
from pydantic.alias_generators import to_snake

from komshu.core.clock import get_current_time
from komshu.media.urls import build_media_url
from komshu.models.chat import Message
from komshu.models.enums import ListingMode, ListingStatus
from komshu.models.moderation import ModerationAction, Report
from tests.support.factory import build_jpeg
from tests.support.moderation import ban_user, create_flagged_listing, create_rejected_listing
from tests.support.offers import create_completed_offer

# PostgreSQL stores neither NUL nor a lone surrogate, and random text seldom has them.
UNSTORABLE_SUFFIXES = ["\x00", "\ud800", "\udfff"]
UNSTORABLE_TEXT_PROBABILITY = 0.15
KNOWN_VALUE_PROBABILITY = 0.9


async def create_known_values(client, factory, account, moderator):
    """Return real values by the name of the parameter or field that takes them."""
    own_listings = [
        account.listing,
        account.pending_offer.listing,
        await create_flagged_listing(factory, account.user),
        await create_rejected_listing(factory, account.user),
        await factory.create_listing(account.user, status=ListingStatus.PAUSED),
    ]
    unreviewed_offer = await create_completed_offer(factory, sender=account.partner, owner=account.user)
    partner_listings = [await factory.create_listing(account.partner, mode=mode) for mode in ListingMode]
    await ban_user(client, moderator, await factory.create_user())

    async def list_ids(model, order):
        return [row.id for row in sorted(await factory.list_rows(model), key=lambda row: getattr(row, order))]

    offers = [account.accepted_offer, account.pending_offer, unreviewed_offer]
    listing_ids = [listing.id for listing in own_listings + partner_listings]
    user_ids = [account.partner.id, account.user.id, moderator.id]
    return {
        "user_id": user_ids,
        "listing_id": listing_ids,
        "own_listing_id": listing_ids,
        "other_listing_id": listing_ids,
        "offered_listing_ids": [account.listing.id],
        "offer_id": [offer.id for offer in offers],
        "conversation_id": [offer.conversation_id for offer in offers],
        "media_id": [account.listing.cover_media_id],
        "saved_search_id": [account.saved_search_id],
        "report_id": await list_ids(Report, "created_at"),
        "action_id": await list_ids(ModerationAction, "created_at"),
        "target_id": user_ids + listing_ids[-3:] + (await list_ids(Message, "sent_at"))[-3:],
        "photo_urls": [build_media_url(account.listing.cover_media_id)],
        "avatar_url": [account.avatar_url],
        "scheduled_at": [(get_current_time() + timedelta(days=2)).isoformat()],
        "version": [1],
        "file": [build_jpeg()],
    }


def rewrite_value(value, name="", *, random, known_values, encode_text):
    """Mostly replace a generated id with a real one, and sometimes make a string unstorable."""
    rewrite = partial(rewrite_value, random=random, known_values=known_values, encode_text=encode_text)
    if isinstance(value, dict):
        return {key: rewrite(item, key) for key, item in value.items()}
    if isinstance(value, list):
        return [rewrite(item, name) for item in value]
    if (candidates := known_values.get(to_snake(name))) and random.random() < KNOWN_VALUE_PROBABILITY:
        candidate = random.choice(candidates)
        return str(candidate) if isinstance(candidate, UUID) else candidate
    if isinstance(value, str) and random.random() < UNSTORABLE_TEXT_PROBABILITY:
        return encode_text(value + random.choice(UNSTORABLE_SUFFIXES))
    return value


def encode_bytes(text):
    return text.encode(errors="surrogatepass")


def is_flat_form(body):
    """Schemathesis serializes a nested form value as JSON, which cannot hold bytes."""
    return isinstance(body, dict) and not any(isinstance(value, dict | list) for value in body.values())


def prepare_request(case, *, random, known_values):
    rewrite = partial(rewrite_value, random=random, known_values=known_values)
    body = case.body
    if case.media_type == "application/json":
        # JSON escapes a surrogate by itself.
        body = rewrite(body, encode_text=str)
    elif is_flat_form(body):
        body = rewrite(body, encode_text=encode_bytes)
    rewritten_case = case.operation.Case(
        path_parameters=rewrite(case.path_parameters, encode_text=partial(quote, errors="surrogatepass")),
        query=rewrite(case.query, encode_text=encode_bytes),
        body=body,
        media_type=case.media_type,
    )
    return requests.Request(**rewritten_case.as_transport_kwargs(base_url="http://komshu.test")).prepare()
