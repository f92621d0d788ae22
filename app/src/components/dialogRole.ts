/** A phone's modal needs no role. */
export const dialogRole = {};
