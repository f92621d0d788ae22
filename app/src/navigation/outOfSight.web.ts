/** Keeps the Tab key out of a covered screen, which holds on to its layout and scroll position. */
export const outOfSight = { visibility: 'hidden' };
