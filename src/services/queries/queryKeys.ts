type QueryParams = Record<string, unknown>;

/**
 * Every query key. A key starts with the key of its group, so invalidating `all` or `lists` reaches
 * everything below it.
 */
export const queryKeys = {
  profile: ['profile'],
  unreadCounts: ['unreadCounts'],
  pushPermission: ['pushPermission'],
  users: {
    all: ['users'],
    detail: (userId: string) => ['users', 'detail', userId] as const,
    reviews: (userId: string) => ['users', 'reviews', userId] as const,
    blocked: ['users', 'blocked'],
  },
  listings: {
    all: ['listings'],
    details: ['listings', 'detail'],
    detail: (listingId: string) => ['listings', 'detail', listingId] as const,
    allDiscover: ['listings', 'list', 'discover'],
    discover: (params: QueryParams) => ['listings', 'list', 'discover', params] as const,
    /** Without `params`, matches every list of the signed-in user's listings. */
    own: (params: QueryParams = {}) => ['listings', 'list', 'own', params] as const,
    allByUser: ['listings', 'list', 'user'],
    byUser: (userId: string) => ['listings', 'list', 'user', userId] as const,
    favorites: ['listings', 'list', 'favorites'],
    map: (params: QueryParams) => ['listings', 'map', params] as const,
    allOfferCandidates: ['listings', 'offerCandidates'],
    offerCandidates: (listingId: string) => ['listings', 'offerCandidates', listingId] as const,
  },
  offers: {
    all: ['offers'],
    lists: ['offers', 'list'],
    list: (params: QueryParams) => ['offers', 'list', params] as const,
    detail: (offerId: string) => ['offers', 'detail', offerId] as const,
    meetup: (offerId: string) => ['offers', 'meetup', offerId] as const,
    awaitingReview: ['offers', 'awaitingReview'],
    counterOfferCandidates: (offerId: string) => ['offers', 'candidates', offerId] as const,
  },
  conversations: {
    all: ['conversations'],
    list: ['conversations', 'list'],
    detail: (conversationId: string) => ['conversations', 'detail', conversationId] as const,
  },
  messages: {
    all: ['messages'],
    list: (conversationId: string) => ['messages', conversationId] as const,
  },
  matches: {
    all: ['matches'],
    list: ['matches', 'list'],
  },
  savedSearches: ['savedSearches'],
  admin: {
    all: ['admin'],
    counts: ['admin', 'counts'],
    queue: (tab: string) => ['admin', 'queue', tab] as const,
    history: ['admin', 'history'],
  },
} as const;
