"""Who may read and write a conversation, as parts of statements that take the parameter `user_id`."""

from sqlalchemy import case, or_, select

from komshu.chat.schemas import ReadOnlyReason
from komshu.core.statements import USER_ID
from komshu.models.chat import Conversation
from komshu.models.enums import ListingStatus, UserStatus
from komshu.models.listings import Listing
from komshu.models.offers import Offer
from komshu.models.users import User
from komshu.users.blocks import is_not_blocked

IS_PARTICIPANT = or_(Conversation.from_user_id == USER_ID, Conversation.to_user_id == USER_ID)
COUNTERPART_ID = case(
    (Conversation.from_user_id == USER_ID, Conversation.to_user_id), else_=Conversation.from_user_id
)
# In this statement and in the two expressions below, `User` is the counterpart.
OWN_CONVERSATIONS = (
    select(Conversation)
    .join(Offer, Offer.id == Conversation.offer_id)
    .join(Listing, Listing.id == Offer.listing_id)
    .join(User, User.id == COUNTERPART_ID)
    .where(IS_PARTICIPANT)
)
IS_NOT_BLOCKED = is_not_blocked(User.id, viewer_id=USER_ID)
# NULL while the user can write.
READ_ONLY_REASON = case(
    (or_(User.status != UserStatus.ACTIVE, ~IS_NOT_BLOCKED), ReadOnlyReason.USER_UNAVAILABLE.value),
    (Listing.status == ListingStatus.REMOVED, ReadOnlyReason.LISTING_REMOVED.value),
)
