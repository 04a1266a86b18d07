import type { meetups as english } from '../en/meetups';

export const meetups: typeof english = {};
