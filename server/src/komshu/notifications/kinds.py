from enum import StrEnum, auto


class OfferNotificationKind(StrEnum):
    RECEIVED = auto()
    COUNTERED = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()
    CANCELLED = auto()
    AVAILABLE_AGAIN = auto()
    COMPLETION_REQUESTED = auto()
    COMPLETED = auto()
    RESPONSE_REMINDER = auto()
    HANDOVER_REMINDER = auto()
    MEETUP_PROPOSED = auto()
    MEETUP_CONFIRMED = auto()
    MEETUP_REMINDER = auto()


class ListingNotificationKind(StrEnum):
    # Only after a moderator's approval, which can take days.
    APPROVED = auto()
    REJECTED = auto()
    REMOVED = auto()
    SEARCH_ALERT = auto()
    MATCH = auto()


class ModerationNotificationKind(StrEnum):
    LISTING_REMOVED = auto()
    MESSAGE_REMOVED = auto()
    PROFILE_REMOVED = auto()
    BANNED = auto()
