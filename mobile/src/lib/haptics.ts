import * as Haptics from 'expo-haptics';

// Not every device can vibrate, and nothing depends on it.
const feel = (feedback: Promise<void>) => void feedback.catch(() => {});

export const feelTap = () => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
export const feelSuccess = () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
export const feelWarning = () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));
