from datetime import timedelta

MAX_OFFERED_LISTING_COUNT = 5
MAX_OFFER_MESSAGE_LENGTH = 500

OFFER_LIFETIME = timedelta(days=14)
RESPONSE_REMINDER_DELAY = timedelta(hours=48)
HANDOVER_REMINDER_DELAY = timedelta(days=3)
REVIEW_PERIOD = timedelta(days=30)
