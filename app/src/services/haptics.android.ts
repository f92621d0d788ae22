import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

const feedback = (kind: AndroidHaptics) => (): void => void performAndroidHapticsAsync(kind);

/**
 * The system's own touch feedback: the calls used on iOS would drive the motor directly here.
 * `Confirm` and `Reject` are left alone, since they fail before Android 11.
 */
export const haptics = {
  tap: feedback(AndroidHaptics.Clock_Tick),
  success: feedback(AndroidHaptics.Context_Click),
  warning: feedback(AndroidHaptics.Long_Press),
  error: feedback(AndroidHaptics.Long_Press),
};
