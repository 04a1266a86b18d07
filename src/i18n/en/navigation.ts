export const navigation = {
  tabs: {
    Discover: 'Discover',
    Offers: 'Offers',
    Chats: 'Chats',
    MyProfile: 'Profile',
  },
  tabWithBadge: '{{label}}, {{count}} new',
  listItem: 'List an item',
};
