import type { favorites as english } from '../en/favorites';

export const favorites: typeof english = {};
