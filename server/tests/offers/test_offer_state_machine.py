"""Drives offers, listings and users through random sequences of requests, and checks the invariants."""

import asyncio
from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from komshu.core.clock import get_current_time
from komshu.models.listings import Listing
from komshu.models.offers import Offer, OfferItem
from komshu.models.users import Block, User
from komshu.offers.jobs import expire_offers
from komshu.offers.schemas import CancelReason
from tests.support.moderation import ban_user
from tests.support.offers import build_offer_body

USER_COUNT = 3
LISTING_MODES = ["swap", "swap", "swap", "donation"]
OPEN_STATUSES = ("pending", "accepted")
MACHINE_SETTINGS = settings(
    max_examples=20, stateful_step_count=15, deadline=None, database=None, suppress_health_check=HealthCheck
)

# Rules pick by index, because ids differ between runs and Hypothesis must be able to replay a run.
indexes = st.sampled_from(range(12))
# Several offers at a time, each as the indexes of its listing, its sender and its offered items.
offer_choices = st.lists(
    st.tuples(indexes, indexes, st.sets(st.integers(0, 2), min_size=1, max_size=2)),
    min_size=4,
    max_size=6,
    unique_by=lambda choice: choice[:2],
)


def pick_value(values, index):
    return values[index % len(values)]


@dataclass
class Snapshot:
    users: list[User]
    blocks: list[Block]
    listings: dict
    offers: list[Offer]
    items: list[OfferItem]

    def get_offers(self, *statuses):
        return [offer for offer in self.offers if offer.status in statuses]

    def get_item_ids(self, offer):
        return [offer.listing_id, *(item.listing_id for item in self.items if item.offer_id == offer.id)]

    def count_item_ids(self, offer_status):
        return Counter(
            item_id for offer in self.get_offers(offer_status) for item_id in self.get_item_ids(offer)
        )

    def count_listing_ids(self, status):
        return Counter(listing.id for listing in self.listings.values() if listing.status == status)


class OfferMachine(RuleBasedStateMachine):
    def __init__(self, *, client, factory, loop):
        super().__init__()
        self.client, self.factory, self.loop = client, factory, loop
        self.users = {}
        self.listings = []

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def send(self, user_id, method, path, body=None):
        response = self.run(self.client.request(method, path, json=body, headers=self.users[user_id].headers))
        assert response.status_code < 500, response.text
        self.snapshot = self.run(self.load_snapshot())

    async def load_snapshot(self):
        user_ids, listing_ids = list(self.users), [listing.id for listing in self.listings]
        offers = await self.factory.list_rows(Offer, Offer.listing_id.in_(listing_ids))
        return Snapshot(
            users=await self.factory.list_rows(User, User.id.in_(user_ids)),
            blocks=await self.factory.list_rows(Block, Block.blocker_id.in_(user_ids)),
            listings={
                row.id: row for row in await self.factory.list_rows(Listing, Listing.id.in_(listing_ids))
            },
            offers=sorted(offers, key=lambda offer: offer.created_at),
            items=await self.factory.list_rows(OfferItem, OfferItem.listing_id.in_(listing_ids)),
        )

    def pick_offer(self, index, *statuses):
        return pick_value(self.snapshot.get_offers(*statuses), index)

    @initialize(choices=offer_choices)
    def create_neighborhood(self, choices):
        for _ in range(USER_COUNT):
            user = self.run(self.factory.create_user())
            self.users[user.id] = user
            self.listings += [
                self.run(self.factory.create_listing(user, mode=mode)) for mode in LISTING_MODES
            ]
        self.make_offers(choices)

    @rule(choices=offer_choices)
    def make_offers(self, choices):
        for listing_index, sender_index, item_indexes in choices:
            listing = pick_value(self.listings, listing_index)
            sender_id = pick_value(
                [user_id for user_id in self.users if user_id != listing.owner_id], sender_index
            )
            own_listings = [item for item in self.listings if item.owner_id == sender_id]
            items = [own_listings[index] for index in sorted(item_indexes)] if listing.mode == "swap" else []
            self.send(sender_id, "POST", "/offers", build_offer_body(listing, items))

    @precondition(lambda self: self.snapshot.get_offers("pending"))
    @rule(index=indexes, confirmation_count=st.integers(0, 2))
    def accept_offer(self, index, confirmation_count):
        offer = self.pick_offer(index, "pending")
        self.send(offer.to_user_id, "POST", f"/offers/{offer.id}/accept")
        for user_id in offer.participant_ids[:confirmation_count]:
            self.send(user_id, "POST", f"/offers/{offer.id}/complete")

    @precondition(lambda self: self.snapshot.get_offers("accepted"))
    @rule(index=indexes, party_index=indexes)
    def confirm_completion(self, index, party_index):
        offer = self.pick_offer(index, "accepted")
        self.send(pick_value(offer.participant_ids, party_index), "POST", f"/offers/{offer.id}/complete")

    @precondition(lambda self: self.snapshot.get_offers("accepted"))
    @rule(index=indexes, party_index=indexes, reason=st.sampled_from(CancelReason))
    def cancel_offer(self, index, party_index, reason):
        offer = self.pick_offer(index, "accepted")
        self.send(
            pick_value(offer.participant_ids, party_index),
            "POST",
            f"/offers/{offer.id}/cancel",
            {"reason": reason},
        )

    @precondition(lambda self: self.snapshot.offers)
    @rule(
        index=indexes,
        party_index=indexes,
        action=st.sampled_from(["accept", "decline", "withdraw", "cancel", "complete"]),
    )
    def act_on_any_offer(self, index, party_index, action):
        offer = pick_value(self.snapshot.offers, index)
        self.send(pick_value(offer.participant_ids, party_index), "POST", f"/offers/{offer.id}/{action}")

    @precondition(lambda self: self.snapshot.get_offers("pending"))
    @rule(index=indexes, listing_index=indexes)
    def make_counter_offer(self, index, listing_index):
        offer = self.pick_offer(index, "pending")
        offered_ids = self.snapshot.get_item_ids(offer)
        sender_listings = [item for item in self.listings if item.owner_id == offer.from_user_id]
        listing = pick_value([item for item in sender_listings if item.id not in offered_ids], listing_index)
        body = {"clientId": str(uuid4()), "listingId": str(listing.id)}
        self.send(offer.to_user_id, "POST", f"/offers/{offer.id}/counter-offer", body)

    @precondition(lambda self: self.snapshot.get_offers(*OPEN_STATUSES))
    @rule(index=indexes)
    def expire_offer(self, index):
        offer = self.pick_offer(index, *OPEN_STATUSES)
        self.run(self.factory.update_row(Offer, offer.id, created_at=get_current_time() - timedelta(days=14)))
        self.run(expire_offers(self.factory.context))
        self.snapshot = self.run(self.load_snapshot())

    @rule(
        index=indexes,
        request=st.sampled_from([("POST", "/pause"), ("POST", "/resume"), ("DELETE", ""), ("PATCH", "")]),
    )
    def change_listing(self, index, request):
        listing, (method, suffix) = pick_value(self.listings, index), request
        body = {"mode": "donation"} if method == "PATCH" else None
        self.send(listing.owner_id, method, f"/listings/{listing.id}{suffix}", body)

    @precondition(lambda self: self.snapshot.get_offers("accepted"))
    @rule(index=indexes, is_deletion=st.booleans())
    def block_or_delete_participant(self, index, is_deletion):
        offer = self.pick_offer(index, "accepted")
        if is_deletion:
            self.send(offer.from_user_id, "DELETE", "/profile")
        else:
            self.send(offer.from_user_id, "PUT", f"/users/{offer.to_user_id}/block")

    @precondition(lambda self: self.snapshot.get_offers("accepted"))
    @rule(index=indexes)
    def ban_owner(self, index):
        owner = self.users[self.pick_offer(index, "accepted").to_user_id]
        moderator = self.run(self.factory.create_user(role="moderator"))
        self.run(ban_user(self.client, moderator, owner))
        self.snapshot = self.run(self.load_snapshot())

    @invariant()
    def check_each_reserved_listing_has_exactly_one_accepted_offer(self):
        assert self.snapshot.count_item_ids("accepted") == self.snapshot.count_listing_ids("reserved")

    @invariant()
    def check_no_item_is_handed_over_twice(self):
        assert set(self.snapshot.count_item_ids("completed").values()) <= {1}

    @invariant()
    def check_pending_offers_have_only_available_items(self):
        for item_id in self.snapshot.count_item_ids("pending"):
            assert self.snapshot.listings[item_id].status in ("active", "paused")

    @invariant()
    def check_open_offers_match_the_modes_of_their_items(self):
        for offer in self.snapshot.get_offers(*OPEN_STATUSES):
            modes = [self.snapshot.listings[item_id].mode for item_id in self.snapshot.get_item_ids(offer)]
            assert modes == ["donation"] or (len(modes) > 1 and set(modes) == {"swap"})

    @invariant()
    def check_open_offers_are_between_users_who_can_reach_each_other(self):
        inactive_user_ids = {user.id for user in self.snapshot.users if user.status != "active"}
        blocked_pairs = [{block.blocker_id, block.blocked_id} for block in self.snapshot.blocks]
        for offer in self.snapshot.get_offers(*OPEN_STATUSES):
            assert inactive_user_ids.isdisjoint(offer.participant_ids)
            assert set(offer.participant_ids) not in blocked_pairs

    @invariant()
    def check_offer_completes_exactly_when_both_confirm(self):
        for offer in self.snapshot.offers:
            assert (offer.status == "completed") == (offer.completed_by_from and offer.completed_by_to)

    @invariant()
    def check_closed_offers_have_a_reason(self):
        for offer in self.snapshot.offers:
            assert (offer.close_reason is None) == (offer.status in (*OPEN_STATUSES, "completed"))

    @invariant()
    def check_swap_counts_equal_completed_offers(self):
        completed_offers = self.snapshot.get_offers("completed")
        expected_counts = Counter(user_id for offer in completed_offers for user_id in offer.participant_ids)
        for user in self.snapshot.users:
            assert user.is_deleted or user.swap_count == expected_counts[user.id]


async def test_invariants_hold_after_any_sequence_of_requests(client, factory):
    loop = asyncio.get_running_loop()

    @seed(1)
    def create_machine():
        return OfferMachine(client=client, factory=factory, loop=loop)

    # Hypothesis is synchronous, so it runs in a thread and sends its requests to this event loop.
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
