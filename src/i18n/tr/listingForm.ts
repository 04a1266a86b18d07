import type { listingForm as english } from '../en/listingForm';

export const listingForm: typeof english = {};
