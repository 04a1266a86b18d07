export const reports = {
  titles: { listing: 'Report listing', user: 'Report neighbor', message: 'Report message' },
  question: "What's wrong?",
  reasons: {
    prohibited: 'Not allowed',
    scam: 'Scam',
    offensive: 'Offensive',
    other: 'Something else',
  },
  reasonDescriptions: {
    prohibited: 'Weapons, drugs, animals, fakes or adult content',
    scam: 'Asks for money or tries to deceive',
    offensive: 'Insults, threats or harassment',
    other: 'Tell us about it in the note',
  },
  reasonRequired: 'Choose a reason.',
  noteLabel: 'Note (optional)',
  notePlaceholder: 'Anything that helps us understand',
  privacy: "Only moderators see your report. We won't tell your neighbor who sent it.",
  offline: "You're offline. Reconnect to send your report.",
  submit: 'Send report',
  success: 'Thank you. A moderator will take a look.',
};
