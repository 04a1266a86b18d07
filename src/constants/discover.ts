export const RADIUS_OPTIONS_KM = [1, 3, 5, 10, 25, 50];
export const DEFAULT_RADIUS_KM = 10;
export const MAX_SEARCH_TEXT_LENGTH = 100;
