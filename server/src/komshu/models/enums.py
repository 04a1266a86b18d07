"""Enumerations that more than one domain uses. The others are defined beside their table."""

from enum import StrEnum, auto


class Locale(StrEnum):
    EN = auto()
    TR = auto()


class Theme(StrEnum):
    LIGHT = auto()
    DARK = auto()
    SYSTEM = auto()


class UserRole(StrEnum):
    USER = auto()
    MODERATOR = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    BANNED = auto()
    DELETED = auto()


class MediaPurpose(StrEnum):
    LISTING = auto()
    AVATAR = auto()
    MESSAGE = auto()


class Category(StrEnum):
    ELECTRONICS = auto()
    CLOTHING = auto()
    BOOKS = auto()
    HOME_GARDEN = auto()
    SPORTS = auto()
    TOYS = auto()
    TOOLS = auto()
    COLLECTIBLES = auto()
    OTHER = auto()


class Condition(StrEnum):
    NEW = auto()
    LIKE_NEW = auto()
    GOOD = auto()
    FAIR = auto()


class ListingMode(StrEnum):
    SWAP = auto()
    DONATION = auto()


class ListingStatus(StrEnum):
    PENDING_REVIEW = auto()
    ACTIVE = auto()
    REJECTED = auto()
    PAUSED = auto()
    RESERVED = auto()
    COMPLETED = auto()
    REMOVED = auto()


class ModerationReason(StrEnum):
    """Why content was rejected or removed, or a user banned. The reader's app translates it."""

    PHONE_NUMBER = auto()
    LINK = auto()
    EMAIL = auto()
    IBAN = auto()
    CONTACT_DETAILS = auto()
    ASKING_FOR_MONEY = auto()
    WEAPONS = auto()
    DRUGS = auto()
    ANIMALS = auto()
    COUNTERFEITS = auto()
    ADULT_CONTENT = auto()
    SCAM = auto()
    OFFENSIVE = auto()
    SPAM = auto()
    MISLEADING = auto()
    OTHER = auto()


class FlagCause(StrEnum):
    """Why a listing waits for a moderator."""

    NEEDS_REVIEW = auto()
    OVERDUE = auto()
    APPEALED = auto()
