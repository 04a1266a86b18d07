from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from dev.seed.context import Json, SeedContext, backdate


@dataclass(frozen=True)
class DemoOffer:
    sender_name: str
    owner_name: str
    item_name: str
    offered_item_names: Sequence[str]
    message: str
    age: timedelta


@dataclass(frozen=True)
class DemoReview:
    stars: int
    comment: str | None = None


# Each offer with the sender's review and the owner's review.
COMPLETED_OFFERS = [
    (
        DemoOffer("deniz", "elif", "novels", ["picture-books"], "Books for books?", timedelta(days=20)),
        DemoReview(5, "Right on time, and the novels look unread."),
        DemoReview(5, "My niece loves the picture books. Thank you, Deniz!"),
    ),
    (
        DemoOffer(
            "mert", "deniz", "basketball", ["vinyl-records"], "They all play well.", timedelta(days=18)
        ),
        DemoReview(4, "Easy swap by the ferry pier. The ball only needed some air."),
        DemoReview(5, "Mert even brought a bag for the records."),
    ),
    (
        DemoOffer("can", "deniz", "orchid", [], "Annem orkideleri çok sever.", timedelta(days=15)),
        DemoReview(5, "Çok nazik bir komşu. Orkide yeni yerini sevdi."),
        DemoReview(5),
    ),
    (
        DemoOffer("zeynep", "elif", "teddy-bear", [], "Kızım için alabilir miyim?", timedelta(days=12)),
        DemoReview(5, "Tertemizdi, kızım elinden düşürmüyor."),
        DemoReview(5, "Collected it the same evening."),
    ),
    (
        DemoOffer("can", "mert", "hand-tools", ["mouse"], "Hafta sonu Moda'dayım.", timedelta(days=11)),
        DemoReview(4, "Aletler anlatıldığı gibiydi."),
        DemoReview(4, "A little late, but he let me know."),
    ),
    (
        DemoOffer("selin", "elif", "canvas-sneakers", ["jump-rope"], "Just my size!", timedelta(days=9)),
        DemoReview(4),
        DemoReview(5, "Friendly and quick."),
    ),
    (
        DemoOffer("mert", "emre", "charging-cable", [], "Mine broke this morning.", timedelta(days=6)),
        DemoReview(5, "Saved me from buying a new one."),
        DemoReview(5, "Tam saatinde geldi."),
    ),
]
PENDING_OFFERS = [
    DemoOffer("deniz", "can", "twin-lens-camera", ["instant-camera"], "Shall we trade?", timedelta(days=1)),
    DemoOffer("mert", "deniz", "stool", [], "It would be perfect for my workshop.", timedelta(hours=30)),
    DemoOffer("can", "deniz", "stool", [], "Balkonuma çok yakışır. Yarın alabilirim.", timedelta(hours=26)),
    DemoOffer("selin", "deniz", "stool", [], "I need a stand for my plants.", timedelta(hours=20)),
    DemoOffer("emre", "deniz", "stool", [], "Hâlâ duruyorsa akşam uğrayabilirim.", timedelta(hours=9)),
    DemoOffer("anna", "deniz", "stool", [], "Just moved in. I can collect it today.", timedelta(hours=5)),
    DemoOffer("zeynep", "deniz", "stool", [], "Kızımın odasına çok iyi olur.", timedelta(hours=2)),
    DemoOffer("mert", "deniz", "bonsai", ["skateboard"], "The wheels are new.", timedelta(minutes=90)),
]  # fmt: skip
DECLINED_OFFER = DemoOffer("deniz", "mert", "road-bike", ["bonsai"], "A long shot!", timedelta(days=5))
ACCEPTED_OFFER = DemoOffer(
    "deniz", "can", "toolbox", ["tablet"], "Hi! I could meet on Saturday morning.", timedelta(hours=28)
)
HALF_CONFIRMED_OFFER = DemoOffer(
    "deniz", "elif", "pendant-lamp", [], "It would light up our hallway.", timedelta(days=2)
)
AUTO_DECLINED_REQUEST = DemoOffer("deniz", "zeynep", "tulips", [], "I have just the vase.", timedelta(days=4))
CANCELLED_REQUEST = DemoOffer("emre", "zeynep", "tulips", [], "Bugün alabilirim.", timedelta(days=4))
RESPONSE_DELAY = timedelta(hours=1)


async def seed_offers(seed: SeedContext) -> None:
    for demo_offer, sender_review, owner_review in COMPLETED_OFFERS:
        await seed_completed_offer(seed, demo_offer, sender_review, owner_review)
    await send_offer(seed, DECLINED_OFFER, owner_actions=["decline"])
    await seed_item_available_again(seed)
    await send_offer(seed, HALF_CONFIRMED_OFFER, owner_actions=["accept", "complete"])
    await send_offer(seed, ACCEPTED_OFFER, owner_actions=["accept"])
    for demo_offer in PENDING_OFFERS:
        await send_offer(seed, demo_offer)


async def send_offer(seed: SeedContext, demo_offer: DemoOffer, *, owner_actions: Sequence[str] = ()) -> Json:
    body = {
        "clientId": str(uuid4()),
        "listingId": seed.listing_ids[demo_offer.item_name],
        "offeredListingIds": [seed.listing_ids[name] for name in demo_offer.offered_item_names],
        "message": demo_offer.message,
    }
    with backdate(demo_offer.age):
        offer = await seed.request(demo_offer.sender_name, "POST", "/offers", body)
    with backdate(demo_offer.age - RESPONSE_DELAY):
        for action in owner_actions:
            await seed.request(demo_offer.owner_name, "POST", f"/offers/{offer['id']}/{action}")
    return offer


async def seed_completed_offer(
    seed: SeedContext, demo_offer: DemoOffer, sender_review: DemoReview, owner_review: DemoReview
) -> None:
    offer = await send_offer(seed, demo_offer, owner_actions=["accept", "complete"])
    reviews = {demo_offer.sender_name: sender_review, demo_offer.owner_name: owner_review}
    with backdate(demo_offer.age - 2 * RESPONSE_DELAY):
        await seed.request(demo_offer.sender_name, "POST", f"/offers/{offer['id']}/complete")
        for author_name, review in reviews.items():
            body = {"offerId": offer["id"], "stars": review.stars, "comment": review.comment}
            await seed.request(author_name, "POST", "/reviews", body)


async def seed_item_available_again(seed: SeedContext) -> None:
    await send_offer(seed, AUTO_DECLINED_REQUEST)
    offer = await send_offer(seed, CANCELLED_REQUEST, owner_actions=["accept"])
    with backdate(timedelta(days=3)):
        await seed.request(
            CANCELLED_REQUEST.owner_name, "POST", f"/offers/{offer['id']}/cancel", {"reason": "no_show"}
        )
        await seed.run_jobs()
