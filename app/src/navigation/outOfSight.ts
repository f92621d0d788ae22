import type { ViewStyle } from 'react-native';

/** A phone's navigator hides a covered screen itself, and shows it during a swipe back. */
export const outOfSight: ViewStyle = {};
