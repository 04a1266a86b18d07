import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  tabs: {
    Discover: 'Keşfet',
    Offers: 'Teklifler',
    Chats: 'Sohbetler',
    MyProfile: 'Profil',
  },
  tabWithBadge: '{{label}}, {{count}} yeni',
  listItem: 'İlan ver',
};
