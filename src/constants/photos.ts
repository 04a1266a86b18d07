export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_PHOTO_BYTES = 2_000_000;
export const MAX_LISTING_PHOTO_COUNT = 6;
