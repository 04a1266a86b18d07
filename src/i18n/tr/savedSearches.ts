import type { savedSearches as english } from '../en/savedSearches';

export const savedSearches: typeof english = {};
