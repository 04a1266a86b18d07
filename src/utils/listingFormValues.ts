import * as yup from 'yup';

import type { Translate } from '@/i18n/translate';
import type { Category, Condition, ListingMode } from '@/services/apis/schema.generated';

const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;

export type ListingFormValues = {
  title: string;
  description: string;
  category: Category | null;
  condition: Condition;
  mode: ListingMode;
  desiredCategories: Category[];
};

type ListingFields = ListingFormValues & { category: Category };

export const EMPTY_LISTING_VALUES: ListingFormValues = {
  title: '',
  description: '',
  category: null,
  condition: 'good',
  mode: 'swap',
  desiredCategories: [],
};

/** The inputs enforce the maximum lengths, so the schema needs no message for them. */
export function buildListingSchema(t: Translate): yup.AnyObjectSchema {
  const titleMessage = t('listingForm.errors.title', { count: MIN_TITLE_LENGTH });
  return yup.object({
    title: yup.string().trim().required(titleMessage).min(MIN_TITLE_LENGTH, titleMessage),
    category: yup.string().required(t('listingForm.errors.category')),
  });
}

/** Converts `values` that passed the schema to the fields of a create or update request. */
export function toListingFields(values: ListingFormValues): ListingFields {
  if (values.category === null) {
    throw new Error('toListingFields received category=null; validate the form first');
  }
  return {
    ...values,
    title: values.title.trim(),
    description: values.description.trim(),
    category: values.category,
    desiredCategories: values.mode === 'swap' ? values.desiredCategories : [],
  };
}

export function hasListingText({ title, description }: ListingFormValues): boolean {
  return title.trim() !== '' || description.trim() !== '';
}
