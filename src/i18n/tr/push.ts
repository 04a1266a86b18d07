import type { push as english } from '../en/push';

export const push: typeof english = {};
