export const SCREEN_MARGIN = 20;
/** Text that stands on the background is inset a little further than a field or a button. */
export const TEXT_MARGIN = SCREEN_MARGIN + 4;
export const MIN_TOUCH_TARGET = 48;
export const BUTTON_HEIGHT = 56;
export const BUTTON_GAP = 10;
export const FIELD_RADIUS = 16;
export const PANEL_RADIUS = 32;
export const AVATAR_SIZE = 44;
/** Below this window height, illustrations shrink so that text and buttons stay in view. */
export const COMPACT_WINDOW_HEIGHT = 700;
