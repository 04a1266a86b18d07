export const savedSearches = {
  title: 'Saved searches',
  save: 'Save this search',
  saved: 'Search saved',
  savedToast: "Saved. We'll tell you when something new fits.",
  everything: 'Everything nearby',
  quotedQuery: '“{{query}}”',
  area: 'Within {{radius}} km of {{areaName}}',
  hint: 'You can save up to 10 searches. Each one alerts you at most once every 4 hours.',
  alertsOff: {
    title: 'Saved, but alerts are off',
    noticeTitle: 'Alerts are off',
    permission: 'Allow notifications to hear when something new fits.',
    toggle: 'Turn on “Matches and saved searches” to hear when something new fits.',
  },
  limit: { title: 'Your list is full', manage: 'See saved searches' },
  delete: {
    label: 'Delete search: {{title}}',
    title: 'Delete this search?',
    message: "You won't get alerts for it anymore.",
  },
  empty: {
    title: 'No saved searches',
    message:
      "Save a search in Discover, and we'll tell you when a neighbor lists something that fits.",
    action: 'Start a search',
  },
};
