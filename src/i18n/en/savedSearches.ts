export const savedSearches = {};
