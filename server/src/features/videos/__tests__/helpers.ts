/** The input of a call on one video. */
export const on = ({ id }, body?) => ({ params: { id }, body });
