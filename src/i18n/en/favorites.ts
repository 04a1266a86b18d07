export const favorites = {
  title: 'Favorites',
  add: 'Add to favorites',
  remove: 'Remove from favorites',
  explanation: {
    title: 'Added to your favorites',
    message:
      "The owner may see this as a swap suggestion. If they like something of yours too, it's a match.",
    confirm: 'Got it',
  },
  unavailable: {
    hidden: { badge: 'Hidden for now', title: 'It may come back' },
    gone: { badge: 'Gone', title: 'No longer listed' },
  },
  empty: {
    title: 'No favorites yet',
    message: 'Tap the heart on anything you like to keep it here.',
    action: 'Explore nearby',
  },
};
