export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 64;
/** The part of the center button above the tab bar's top edge. */
export const TAB_BAR_OVERHANG = 16;
