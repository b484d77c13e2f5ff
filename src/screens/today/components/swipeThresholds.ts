/** A drag that moves this far vertically first is a scroll. */
export const SCROLL_DISTANCE = 10;
export const ACTIVATION_DISTANCE = 16;
export const RETURN_DURATION_MS = 180;
