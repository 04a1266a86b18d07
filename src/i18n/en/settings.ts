export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: {
    light: 'Light',
    dark: 'Dark',
    system: 'System',
  },
  language: 'Language',
  languages: {
    en: 'English',
    tr: 'Türkçe',
  },
  notifications: {
    title: 'Notifications',
    pushOffers: 'Offers',
    pushMessages: 'Messages',
    pushAlerts: 'Matches and saved searches',
    permissionOff: 'Notifications are off on this phone.',
    turnOn: 'Turn on',
  },
  privacyAndSafety: 'Privacy and safety',
  support: 'Help and information',
  downloadData: 'Download my data',
  blocked: {
    title: 'Blocked people',
    emptyTitle: "You haven't blocked anyone",
    emptyMessage: 'You can block someone from their profile or your chat with them.',
    unblockUser: 'Unblock {{name}}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Drafts on this phone will be deleted. Your listings and chats stay in your account.',
  },
  deletion: {
    title: 'Delete account',
    introduction: 'Deleting your account is permanent. Here is what happens.',
    consequences: {
      profile: {
        title: 'Your details are erased',
        body: 'Your name, email address, photo and locations.',
      },
      listings: {
        title: 'Your listings are removed',
        body: 'Their photos go too, and so do the photos you sent in chats.',
      },
      offers: {
        title: 'Open offers are canceled',
        body: 'Items that neighbors reserved for you become available again.',
      },
      messages: {
        title: 'Messages and reviews stay',
        body: 'Your name on them becomes “Deleted user”.',
      },
      reports: {
        title: 'Reports and suspensions stay',
        body: 'Moderators keep reported content until 30 days after their decision. A suspension still applies if you sign in again.',
      },
    },
    keepCopy: 'Want a copy first?',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      "Your profile, listings and photos will be erased and your open offers canceled. This can't be undone.",
    confirmAction: 'Delete permanently',
    success: 'Your account has been deleted',
  },
  banned: {
    title: 'Your account is suspended',
    message:
      "A moderator found that this account broke our rules. If you think that's a mistake, write to us.",
    reason: 'Reason: {{reason}}',
    backToSignIn: 'Back to sign-in',
  },
};
