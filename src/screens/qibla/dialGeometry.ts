// Lengths in the dial's own units. The drawing is scaled from DIAL_SIZE to the available space.

export const DIAL_SIZE = 340;
export const DIAL_CENTER = DIAL_SIZE / 2;
export const DIAL_VIEW_BOX = `0 0 ${DIAL_SIZE} ${DIAL_SIZE}`;
export const RING_RADIUS = 144;
