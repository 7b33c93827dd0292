import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

// Android's view haptics need no VIBRATE permission. A phone with no motor is not an error.
const feel = (android: Haptics.AndroidHaptics, ios: () => Promise<void>) => (): void => {
  if (Platform.OS === 'web') return;
  const felt = Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : ios();
  felt.catch(() => undefined);
};

export const haptics = {
  lift: feel(AndroidHaptics.Long_Press, () => Haptics.impactAsync(ImpactFeedbackStyle.Medium)),
  drop: feel(AndroidHaptics.Context_Click, () => Haptics.impactAsync(ImpactFeedbackStyle.Light)),
  finish: feel(AndroidHaptics.Confirm, () =>
    Haptics.notificationAsync(NotificationFeedbackType.Success),
  ),
};
