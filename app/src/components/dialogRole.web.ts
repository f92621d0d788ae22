/** react-native-web takes `role` off a covered modal, but leaves `aria-modal`, which needs one. */
export const dialogRole = { accessibilityRole: 'dialog' };
