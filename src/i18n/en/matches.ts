export const matches = {
  title: 'Matches',
  banner: {
    one: "1 match: you and a neighbor like each other's things",
    other: "{{count}} matches: you and your neighbors like each other's things",
  },
  bannerEmpty: 'Matches: find someone to swap with',
  kinds: {
    mutual_favorites: "You saved each other's items",
    viewer_favorite: '{{name}} would swap for {{category}}',
    neighbor_favorite: '{{name}} saved your item',
  },
  makeOffer: 'Make offer',
  dismiss: {
    label: 'Dismiss match',
    title: 'Dismiss this match?',
    message: "We won't suggest this pair to you again. Your neighbor won't know.",
    confirm: 'Dismiss',
  },
  empty: {
    title: 'No matches yet',
    message:
      "Save things you like and list your own. When a neighbor wants something of yours too, you'll see it here.",
    explore: 'Explore nearby',
    list: 'List an item',
  },
};
