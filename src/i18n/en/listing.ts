export const listing = {
  categories: {
    electronics: 'Electronics',
    clothing: 'Clothing & accessories',
    books: 'Books',
    home_garden: 'Home & garden',
    sports: 'Sports',
    toys: 'Toys',
    tools: 'Tools',
    collectibles: 'Collectibles',
    other: 'Other',
  },
  conditions: { new: 'New', like_new: 'Like new', good: 'Good', fair: 'Fair' },
  modes: { swap: 'Swap', donation: 'Free' },
  statuses: {
    pending_review: 'Under review',
    active: 'Active',
    rejected: 'Not published',
    paused: 'Paused',
    reserved: 'Reserved',
    completed: 'Completed',
    removed: 'Removed',
  },
};
