export const matches = {
  title: 'Matches',
  banner: {
    one: '1 match: you and a neighbor each have something the other wants',
    other: '{{count}} matches: neighbors want something of yours, and have something for you',
  },
  bannerEmpty: 'Matches: see who wants something of yours',
  kinds: {
    mutual_favorites: "You saved each other's items",
    viewer_favorite: 'They want: {{category}}',
    neighbor_favorite: 'They saved your item',
  },
  youGive: 'You give',
  youGet: 'You get',
  makeOffer: 'Make offer',
  dismiss: {
    label: 'Dismiss match',
    title: 'Dismiss this match?',
    message: "We won't suggest this pair to you again. Your neighbor isn't told.",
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
