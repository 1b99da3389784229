import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptic } from '@/lib/device/system';

import { bestEffort } from './tasks';

const FEEDBACK: Record<Haptic, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  alert: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const vibrate = (haptic: Haptic): void => void bestEffort(FEEDBACK[haptic]);
