import type { offers as english } from '../en/offers';

export const offers: typeof english = {};
