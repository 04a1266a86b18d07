import type { matches as english } from '../en/matches';

export const matches: typeof english = {};
