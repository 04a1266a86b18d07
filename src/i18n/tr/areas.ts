import type { areas as english } from '../en/areas';

export const areas: typeof english = {};
