export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { field: 12, card: 16, sheet: 24, full: 999 } as const;

/** The gap between an icon or badge and its text. */
export const ROW_GAP = 12;
export const TOUCH_TARGET_SIZE = 44;
export const CARD_SHADOW = "0 1px 3px rgba(29, 27, 38, 0.07)";
export const FLOATING_SHADOW = "0 4px 12px rgba(0, 0, 0, 0.25)";

/** Reanimated skips it when the system's reduced-motion setting is on. */
export const SHORT_SPRING = { duration: 280, dampingRatio: 0.8 } as const;

/** The longest time from the start of one tap to the start of the next in a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** The largest text scale for labels inside a grid or another control of fixed width. */
export const MAX_COMPACT_FONT_SCALE = 1.25;

/** The largest magnification of a photo. */
export const MAX_ZOOM_SCALE = 4;
