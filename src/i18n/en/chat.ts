export const chat = {
  title: 'Chats',
  empty: {
    title: 'No chats yet',
    message: 'A chat opens when you make an offer or a neighbor asks about one of your things.',
    action: "See what's nearby",
  },
  ownPreview: 'You: {{text}}',
  unreadCount: { one: '1 unread message', other: '{{count}} unread messages' },
  draft: 'Draft',
  photo: 'Photo',
  removedMessage: 'Removed by a moderator',
  messageFrom: '{{name}}: {{text}}',
  status: { sending: 'Sending…', failed: 'Not sent', sent: 'Sent', read: 'Read' },
  composer: { placeholder: 'Message', send: 'Send', addPhoto: 'Send a photo' },
  offlineBanner: "No connection. New messages will appear when you're back online.",
  olderMessagesError: "We couldn't load earlier messages.",
  latestMessages: 'Go to the latest messages',
  paymentReminder: "Komshu never involves payment. Don't send money or open links you don't trust.",
  readOnly: {
    user_unavailable: 'You can no longer message this neighbor.',
    listing_removed: 'This listing was removed, so the chat is closed.',
  },
  menu: { viewProfile: 'View profile', reportUser: 'Report this neighbor', block: 'Block' },
  messageMenu: {
    open: 'Message options',
    you: 'You',
    copy: 'Copy text',
    copied: 'Copied',
    copyError: "We couldn't copy the text.",
    report: 'Report message',
  },
  system: {
    swap: {
      offer_created: { own: 'You made an offer', counterpart: '{{name}} made an offer' },
      offer_accepted: {
        own: 'You accepted the offer',
        counterpart: '{{name}} accepted your offer',
      },
      offer_declined: {
        own: 'You declined the offer',
        counterpart: '{{name}} declined your offer',
      },
      offer_withdrawn: {
        own: 'You withdrew your offer',
        counterpart: '{{name}} withdrew the offer',
      },
      offer_cancelled: { own: 'You canceled the swap', counterpart: '{{name}} canceled the swap' },
      completion_confirmed: {
        own: 'You marked the swap complete',
        counterpart: '{{name}} marked the swap complete',
      },
      offer_completed: 'Swap complete!',
      offer_expired: 'The offer expired',
      closedAutomatically: 'The offer was closed',
    },
    donation: {
      offer_created: {
        own: 'You requested this item',
        counterpart: '{{name}} requested this item',
      },
      offer_accepted: {
        own: 'You accepted the request',
        counterpart: '{{name}} accepted your request',
      },
      offer_declined: {
        own: 'You declined the request',
        counterpart: '{{name}} declined your request',
      },
      offer_withdrawn: {
        own: 'You withdrew your request',
        counterpart: '{{name}} withdrew the request',
      },
      offer_cancelled: {
        own: 'You canceled the handover',
        counterpart: '{{name}} canceled the handover',
      },
      completion_confirmed: {
        own: 'You confirmed the handover',
        counterpart: '{{name}} confirmed the handover',
      },
      offer_completed: 'Handed over!',
      offer_expired: 'The request expired',
      closedAutomatically: 'The request was closed',
    },
    countered: {
      own: 'You asked for something else',
      counterpart: '{{name}} asked for something else',
    },
    item_edited: { own: 'You edited your item', counterpart: '{{name}} edited their item' },
    item_available_again: 'This item is available again',
    meetup_proposed: {
      own: 'You proposed a meetup: {{time}}',
      counterpart: '{{name}} proposed a meetup: {{time}}',
    },
    meetup_confirmed: {
      own: 'You confirmed the meetup',
      counterpart: '{{name}} confirmed the meetup',
    },
  },
};
