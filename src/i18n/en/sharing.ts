export const sharing = {
  share: 'Share listing',
  messages: {
    swap: 'Up for a swap on Komshu: {{title}}',
    donation: 'Free on Komshu: {{title}}',
  },
  error: "We couldn't open sharing. Try again.",
};
