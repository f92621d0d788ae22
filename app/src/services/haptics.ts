import * as Haptics from 'expo-haptics';

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

export const haptics = {
  tap: (): void => void Haptics.selectionAsync(),
  success: (): void => void Haptics.notificationAsync(Success),
  warning: (): void => void Haptics.notificationAsync(Warning),
  error: (): void => void Haptics.notificationAsync(Failure),
};
