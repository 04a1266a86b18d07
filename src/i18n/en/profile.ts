export const profile = {
  title: 'Profile',
  joined: 'Joined {{date}}',
  edit: 'Edit profile',
  saved: 'Profile saved',
  listingsMove: 'If you change your area, your open listings move with you.',
  stats: {
    noRating: 'New',
    noReviews: 'no reviews',
    reviews: {
      one: '1 review',
      other: '{{count}} reviews',
    },
    swaps: {
      one: 'swap',
      other: 'swaps',
    },
    reusedItems: {
      one: 'item reused',
      other: 'items reused',
    },
  },
  sections: {
    label: 'Profile sections',
    listings: 'Listings',
    reviews: 'Reviews',
  },
  pendingOffers: {
    swap: {
      one: '1 offer',
      other: '{{count}} offers',
    },
    donation: {
      one: '1 request',
      other: '{{count}} requests',
    },
  },
  own: {
    nameRemoved: 'A moderator removed your name. Choose a new one.',
    noListingsTitle: 'Nothing listed yet',
    noListingsMessage: 'Something you no longer use could be just what a neighbor needs.',
    noListingsWithStatus: 'No listings with this status',
    showAll: 'Show all',
    noReviewsMessage: 'Neighbors can review you after each handover.',
  },
  noReviewsTitle: 'No reviews yet',
  neighbor: {
    noListingsTitle: 'Nothing listed right now',
    noListingsMessage: 'New listings from this neighbor will show up here.',
    noReviewsMessage: 'Reviews appear here after a completed handover.',
    report: 'Report',
    blockedTitle: 'You blocked this neighbor',
    blockedMessage: "You don't see each other's listings, and no messages pass between you.",
    unavailableTitle: "This profile isn't available",
    unavailableMessage: 'The account may have been closed.',
    goBack: 'Go back',
  },
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    message:
      "You won't see each other's listings or messages, and open offers between you will be canceled.",
    success: '{{name}} is blocked',
  },
  unblock: {
    action: 'Unblock',
    title: 'Unblock {{name}}?',
    message:
      "You'll see each other's listings and be able to message again. Canceled offers stay canceled.",
    success: '{{name}} is unblocked',
  },
};
