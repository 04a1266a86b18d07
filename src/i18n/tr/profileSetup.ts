import type { profileSetup as english } from '../en/profileSetup';

export const profileSetup: typeof english = {};
